import { requireOptionalNativeModule } from 'expo';
import type { OverlayService } from '../../services/OverlayService';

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
  return requireOptionalNativeModule<OverlayService>('Overlay') ?? UNSUPPORTED_OVERLAY;
}
