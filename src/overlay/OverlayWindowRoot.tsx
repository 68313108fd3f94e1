import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppProviders } from '../features/AppProviders';
import { settingsDocument } from '../features/settings/settings';
import { useDocument } from '../features/storage/storageHooks';
import type { Runtime } from '../services/runtime';
import { THEMES, ThemeContext } from '../ui/theme';
import { getOverlayStore } from './overlayStore';
import { WindowHost } from './WindowHost';

/** In percent. */
const MIN_OPACITY_FOR_MUTED_TEXT = 70;

function WindowThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ overlayOpacity }] = useDocument(settingsDocument);
  const theme = overlayOpacity < MIN_OPACITY_FOR_MUTED_TEXT ? THEMES.faintWindow : THEMES.window;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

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
      <WindowThemeProvider>
        <WindowHost floatingWindow={floatingWindow} displayArea={displayArea} />
      </WindowThemeProvider>
    </AppProviders>
  );
}
