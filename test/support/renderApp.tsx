import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppProviders } from '../../src/features/AppProviders';
import { startRuntime } from '../../src/startRuntime';
import { createTestServices } from './createTestRuntime';
import { FakeNativeWindows, type RenderOptions } from './renderWindow';

/** Starts the app at `url`, such as `/tools/prices?itemId=4151`. It enables Jest's fake timers. */
export async function renderApp(
  url = '/',
  { services = createTestServices(), arrange }: RenderOptions = {},
) {
  const runtime = startRuntime(services);
  arrange?.(runtime);

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <>
        <AppProviders runtime={runtime}>{children}</AppProviders>
        <FakeNativeWindows runtime={runtime} />
      </>
    );
  }
  await renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
  return { runtime, services };
}
