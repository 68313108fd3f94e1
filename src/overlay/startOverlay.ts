import { focusManager } from '@tanstack/react-query';
import type { Runtime } from '../services/runtime';
import { openWindows } from './openWindows';
import { getOverlayStore } from './overlayStore';
import { recordWindowBounds, stopOverlay } from './windowActions';

/** Connects the overlay store to native events for the life of the process. */
export function startOverlay(runtime: Runtime): void {
  const { overlay, isAppActive } = runtime.services;
  const store = getOverlayStore(runtime);

  overlay.addListener('onDisplayAreaChanged', (displayArea) => store.setState({ displayArea }));
  overlay.addListener('onWindowBoundsChanged', ({ windowId, ...bounds }) =>
    recordWindowBounds(runtime, windowId, bounds),
  );
  overlay.addListener('onOverlayStopped', () => stopOverlay(runtime));

  // The system's permission page returns no result, so the request runs again on return to the app.
  isAppActive.subscribe(() => {
    const { pendingRequest } = store.getState();
    if (!isAppActive.get() || pendingRequest === null) return;
    store.setState({ pendingRequest: null });
    void openWindows(runtime, pendingRequest);
  });

  // TanStack Query suspends refetches while unfocused, and the app is inactive during play.
  function updateQueryFocus(): void {
    const hasExpandedWindow = store.getState().windows.some(({ isCollapsed }) => !isCollapsed);
    focusManager.setFocused(isAppActive.get() || hasExpandedWindow);
  }
  isAppActive.subscribe(updateQueryFocus);
  store.subscribe(updateQueryFocus);
  updateQueryFocus();
}
