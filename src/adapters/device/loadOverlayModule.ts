import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import { OVERLAY_TASK_KEY, type OverlayService } from '../../services/OverlayService';

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new Error('The Overlay module exists only on Android'));
}

const UNSUPPORTED_OVERLAY: OverlayService = {
  getPermissionStatus: () => 'unsupported',
  openPermissionSettings: rejectAsUnsupported,
  getDisplayArea: rejectAsUnsupported,
  setWindows: rejectAsUnsupported,
  setWindowFocusable: rejectAsUnsupported,
  openApp: rejectAsUnsupported,
  addListener: () => ({ remove: () => undefined }),
};

export function loadOverlayModule(): OverlayService {
  const overlayModule = requireOptionalNativeModule<OverlayService>('Overlay');
  if (overlayModule === null) return UNSUPPORTED_OVERLAY;
  // JS timers run in the background while this task is pending. The native side finishes it.
  AppRegistry.registerHeadlessTask(
    OVERLAY_TASK_KEY,
    () => () => new Promise<void>(() => undefined),
  );
  return overlayModule;
}
