import { render } from '@testing-library/react-native';
import { useStore } from 'zustand';
import type { ToolRoute } from '../../src/host/toolRoutes';
import { openWindows } from '../../src/overlay/openWindows';
import { OverlayWindowRoot } from '../../src/overlay/OverlayWindowRoot';
import type { Runtime } from '../../src/services/runtime';
import { startRuntime } from '../../src/startRuntime';
import { createTestServices, type TestServices } from './createTestRuntime';

/** Renders the window root for each window of the fake module, as the native side does. */
export function FakeNativeWindows({ runtime }: { runtime: Runtime }) {
  const { overlay } = runtime.services as TestServices;
  const windows = useStore(overlay.store, (state) => state.windows);
  return windows.map(({ id }) => <OverlayWindowRoot key={id} runtime={runtime} windowId={id} />);
}

export interface RenderOptions {
  services?: TestServices;
  /** Runs before the first render, to store data. */
  arrange?: (runtime: Runtime) => void;
}

/** Starts the app without its main root, and shows `route` in a floating window. */
export async function renderWindow(
  route: ToolRoute,
  { services = createTestServices(), arrange }: RenderOptions = {},
) {
  const runtime = startRuntime(services);
  arrange?.(runtime);
  await openWindows(runtime, route);
  await render(<FakeNativeWindows runtime={runtime} />);
  return { runtime, services };
}
