import { proStatusDocument } from '../features/entitlement/proStatus';
import { readDocument } from '../features/storage/document';
import type { ToolRoute } from '../host/toolRoutes';
import type { Runtime } from '../services/runtime';
import { createNativeWindows } from './nativeWindows';
import {
  getOverlayStore,
  updateWindow,
  type FloatingWindow,
  type SavedWindow,
  type WindowRequest,
} from './overlayStore';
import { findSavedWindow, overlayLayoutDocument, saveLayout } from './savedLayout';
import { showRoute } from './windowNavigation';

export const FREE_WINDOW_LIMIT = 3;

export type OpenResult = 'opened' | 'permissionRequired' | 'limitReached' | 'failed';

function findFreeSlotIndex(windows: readonly FloatingWindow[], preferredIndex: number): number {
  const usedIndexes = new Set(windows.map(({ slotIndex }) => slotIndex));
  if (!usedIndexes.has(preferredIndex)) return preferredIndex;
  let slotIndex = 0;
  while (usedIndexes.has(slotIndex)) slotIndex += 1;
  return slotIndex;
}

/** The only function that adds a window, and so the only check of the free limit. */
function addWindow(runtime: Runtime, savedWindow: SavedWindow): boolean {
  const store = getOverlayStore(runtime);
  const { windows } = store.getState();
  const { isPro } = readDocument(runtime, proStatusDocument);
  if (!isPro && windows.length >= FREE_WINDOW_LIMIT) return false;

  const floatingWindow: FloatingWindow = {
    ...savedWindow,
    slotIndex: findFreeSlotIndex(windows, savedWindow.slotIndex),
    id: runtime.services.device.createUuid(),
    openedAtMs: Date.now(),
    isSwitcherOpen: savedWindow.toolId === null,
    sizeOverride: {},
    hasCountdown: false,
  };
  store.setState({ windows: [...windows, floatingWindow] });
  return true;
}

const BLANK_WINDOW: SavedWindow = {
  toolId: null,
  isCollapsed: false,
  slotIndex: 0,
  placements: {},
};

function openToolWindow(runtime: Runtime, route: ToolRoute): boolean {
  const { toolId } = route;
  const openWindow = getOverlayStore(runtime)
    .getState()
    .windows.find((candidate) => candidate.toolId === toolId);
  if (openWindow) {
    updateWindow(runtime, openWindow.id, { isCollapsed: false, isSwitcherOpen: false });
  } else {
    const savedWindow = findSavedWindow(runtime, toolId) ?? BLANK_WINDOW;
    if (!addWindow(runtime, { ...savedWindow, toolId, isCollapsed: false })) return false;
  }
  showRoute(runtime, route);
  return true;
}

function restoreLayout(runtime: Runtime): boolean {
  if (getOverlayStore(runtime).getState().windows.length > 0) return true;
  const { windows } = readDocument(runtime, overlayLayoutDocument);
  return (windows.length > 0 ? windows : [BLANK_WINDOW]).every((savedWindow) =>
    addWindow(runtime, savedWindow),
  );
}

/** Android 13 and later hide the persistent notification, and its stop action, until this is granted. */
async function requestNotificationPermission({ services }: Runtime): Promise<void> {
  if (
    services.isAppActive.get() &&
    (await services.notificationPermission.getStatus()) === 'undetermined'
  ) {
    await services.notificationPermission.request();
  }
}

/** Opens a tool's window, or expands it when it is open already; or restores the saved layout. */
export async function openWindows(runtime: Runtime, request: WindowRequest): Promise<OpenResult> {
  const { overlay } = runtime.services;
  if (overlay.getPermissionStatus() !== 'granted') return 'permissionRequired';

  const store = getOverlayStore(runtime);
  const nativeWindows = runtime.getSingleton(createNativeWindows);
  if (store.getState().windows.length === 0) {
    await requestNotificationPermission(runtime);
    store.setState({ displayArea: await overlay.getDisplayArea() });
  }

  const isWithinLimit =
    request === 'restore' ? restoreLayout(runtime) : openToolWindow(runtime, request);
  if (!(await nativeWindows.waitUntilApplied())) return 'failed';
  saveLayout(runtime);
  return isWithinLimit ? 'opened' : 'limitReached';
}
