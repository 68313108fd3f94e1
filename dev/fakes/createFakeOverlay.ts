import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  DisplayArea,
  NotificationLabels,
  OverlayEvents,
  OverlayPermissionStatus,
  OverlayService,
  WindowSpec,
} from '../../src/services/OverlayService';
import type { FakeFlag } from './createFakeFlag';

interface FakeOverlayState {
  permissionStatus: OverlayPermissionStatus;
  isPermissionPageOpen: boolean;
  displayArea: DisplayArea;
  windows: WindowSpec[];
  /** The persistent notification. */
  notification: NotificationLabels | null;
  focusedWindowId: string | null;
}

export interface FakeOverlay extends OverlayService {
  store: StoreApi<FakeOverlayState>;
  emit: <Name extends keyof OverlayEvents>(
    eventName: Name,
    ...event: Parameters<OverlayEvents[Name]>
  ) => void;
  /** Leaves the system's permission page and returns to the app. */
  closePermissionPage: (isGranted: boolean) => void;
  setDisplaySize: (width: number, height: number) => void;
  /** Ends the overlay from the native side. */
  stop: (reason: Parameters<OverlayEvents['onOverlayStopped']>[0]['reason']) => void;
}

/** Follows the contract of `modules/overlay`, including its refusals. */
export function createFakeOverlay(isAppActive: FakeFlag): FakeOverlay {
  const store = createStore<FakeOverlayState>(() => ({
    permissionStatus: 'granted',
    isPermissionPageOpen: false,
    displayArea: { width: 412, height: 860, orientation: 'portrait' },
    windows: [],
    notification: null,
    focusedWindowId: null,
  }));
  const listeners = new Set<{ eventName: string; listener: (event: never) => void }>();

  function closeWindows(): void {
    store.setState({ windows: [], notification: null, focusedWindowId: null });
  }

  function getRefusalCode(): string | null {
    const { permissionStatus, windows } = store.getState();
    if (permissionStatus === 'unsupported') return 'ERR_OVERLAY_UNSUPPORTED';
    if (permissionStatus === 'denied') return 'ERR_OVERLAY_PERMISSION';
    return windows.length === 0 && !isAppActive.get() ? 'ERR_APP_NOT_FOREGROUND' : null;
  }

  const overlay: FakeOverlay = {
    store,
    getPermissionStatus: () => store.getState().permissionStatus,
    getDisplayArea: () => Promise.resolve(store.getState().displayArea),
    openApp: () => Promise.resolve(isAppActive.set(true)),
    openPermissionSettings() {
      store.setState({ isPermissionPageOpen: true });
      return Promise.resolve(isAppActive.set(false));
    },
    setWindows(windows, labels) {
      const code = windows.length === 0 ? null : getRefusalCode();
      if (windows.length === 0 || code !== null) closeWindows();
      else store.setState({ windows, notification: labels });
      return code === null
        ? Promise.resolve()
        : Promise.reject(Object.assign(new Error(code), { code }));
    },
    setWindowFocusable(windowId, isFocusable) {
      if (isFocusable) store.setState({ focusedWindowId: windowId });
      else if (store.getState().focusedWindowId === windowId)
        store.setState({ focusedWindowId: null });
      return Promise.resolve();
    },
    addListener(eventName, listener) {
      const entry = { eventName, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit(eventName, ...[event]) {
      for (const entry of listeners)
        if (entry.eventName === eventName) entry.listener(event as never);
    },
    closePermissionPage(isGranted) {
      store.setState({
        isPermissionPageOpen: false,
        permissionStatus: isGranted ? 'granted' : 'denied',
      });
      isAppActive.set(true);
    },
    setDisplaySize(width, height) {
      const displayArea: DisplayArea = {
        width,
        height,
        orientation: width > height ? 'landscape' : 'portrait',
      };
      store.setState({ displayArea });
      overlay.emit('onDisplayAreaChanged', displayArea);
    },
    stop(reason) {
      if (reason === 'permissionRevoked') store.setState({ permissionStatus: 'denied' });
      closeWindows();
      overlay.emit('onOverlayStopped', { reason });
    },
  };
  return overlay;
}
