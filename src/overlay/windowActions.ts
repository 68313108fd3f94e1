import type { AppDestination, ToolRoute } from '../host/toolRoutes';
import type { WindowBounds } from '../services/OverlayService';
import type { Runtime } from '../services/runtime';
import { findWindow, getOverlayStore, updateWindow } from './overlayStore';
import { saveLayout } from './savedLayout';
import { snapBubble } from './windowGeometry';
import { showRoute } from './windowNavigation';
import { getPlacement, getSizeOverride } from './windowSpecs';

export function closeWindow(runtime: Runtime, windowId: string): void {
  getOverlayStore(runtime).setState(({ windows }) => ({
    windows: windows.filter(({ id }) => id !== windowId),
  }));
  saveLayout(runtime);
}

/** Closes every window and keeps the saved layout. */
export function stopOverlay(runtime: Runtime): void {
  getOverlayStore(runtime).setState({ windows: [] });
}

export function setWindowCollapsed(runtime: Runtime, windowId: string, isCollapsed: boolean): void {
  updateWindow(runtime, windowId, { isCollapsed });
  saveLayout(runtime);
}

/** Shows `route` in this window. Another window that has that tool takes this one's in exchange. */
export function switchWindowTool(runtime: Runtime, windowId: string, route: ToolRoute): void {
  const previousToolId = findWindow(runtime, windowId)?.toolId ?? null;
  showRoute(runtime, route);
  getOverlayStore(runtime).setState(({ windows }) => ({
    windows: windows.map((floatingWindow) => {
      if (floatingWindow.id === windowId)
        return { ...floatingWindow, toolId: route.toolId, isSwitcherOpen: false };
      if (floatingWindow.toolId !== route.toolId) return floatingWindow;
      return { ...floatingWindow, toolId: previousToolId, isSwitcherOpen: previousToolId === null };
    }),
  }));
  saveLayout(runtime);
}

/** Records the end of a native drag or resize. */
export function recordWindowBounds(
  runtime: Runtime,
  windowId: string,
  draggedBounds: WindowBounds,
): void {
  const floatingWindow = findWindow(runtime, windowId);
  const area = getOverlayStore(runtime).getState().displayArea;
  if (floatingWindow === undefined || area === null) return;

  const placement = { ...getPlacement(floatingWindow, area) };
  const sizeOverride = { ...floatingWindow.sizeOverride };
  if (floatingWindow.isCollapsed) {
    placement.bubble = snapBubble(draggedBounds, area);
  } else {
    placement.bounds = { ...placement.bounds, x: draggedBounds.x, y: draggedBounds.y };
    for (const dimension of ['width', 'height'] as const) {
      // An overridden dimension lasts only while its screen is in front, so it is not saved.
      const isOverridden = getSizeOverride(floatingWindow)[dimension] !== undefined;
      const size = isOverridden ? sizeOverride : placement.bounds;
      size[dimension] = draggedBounds[dimension];
    }
  }
  const placements = { ...floatingWindow.placements, [area.orientation]: placement };
  updateWindow(runtime, windowId, { placements, sizeOverride });
  saveLayout(runtime);
}

/** Brings the app to the front at `destination`; the window collapses so as not to cover it. */
export function openAppFromWindow(
  runtime: Runtime,
  windowId: string,
  destination: AppDestination,
): void {
  getOverlayStore(runtime).setState({ pendingDestination: destination });
  setWindowCollapsed(runtime, windowId, true);
  void runtime.services.overlay.openApp();
}
