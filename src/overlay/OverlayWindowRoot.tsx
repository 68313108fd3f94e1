import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppProviders } from '../features/AppProviders';
import type { Runtime } from '../services/runtime';
import { THEMES, ThemeContext } from '../ui/theme';
import { getOverlayStore } from './overlayStore';
import { WindowHost } from './WindowHost';

/** The root of one native window. It renders nothing for a window that has been closed. */
export function OverlayWindowRoot({
  runtime,
  windowId,
}: {
  runtime: Runtime;
  windowId: string;
}): ReactNode {
  const store = getOverlayStore(runtime);
  const floatingWindow = useStore(store, ({ windows }) =>
    windows.find(({ id }) => id === windowId),
  );
  const displayArea = useStore(store, (state) => state.displayArea);
  if (floatingWindow === undefined || displayArea === null) return null;

  return (
    <AppProviders runtime={runtime}>
      <ThemeContext value={THEMES.window}>
        <WindowHost floatingWindow={floatingWindow} displayArea={displayArea} />
      </ThemeContext>
    </AppProviders>
  );
}
