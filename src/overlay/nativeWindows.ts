import type { NotificationLabels } from '../services/OverlayService';
import type { Runtime } from '../services/runtime';
import { getOverlayStore } from './overlayStore';
import { stopOverlay } from './windowActions';
import { getWindowSpecs } from './windowSpecs';

const NOTIFICATION_LABELS: NotificationLabels = {
  channelName: 'Floating windows',
  title: 'Runeside is floating over your game',
  body: 'Tap to open the app',
  stopAction: 'Stop overlay',
};

interface NativeWindows {
  /** Resolves to whether the native module accepted the latest window list. */
  waitUntilApplied: () => Promise<boolean>;
}

/** Sends the complete window list to the native module after each change, never from a timer. */
export function createNativeWindows(runtime: Runtime): NativeWindows {
  let latestResult = Promise.resolve(true);

  getOverlayStore(runtime).subscribe(({ windows, displayArea }, previousState) => {
    const hasChanged =
      windows !== previousState.windows || displayArea !== previousState.displayArea;
    const hasWindows = windows.length > 0 || previousState.windows.length > 0;
    if (!hasChanged || !hasWindows || displayArea === null) return;

    const specs = getWindowSpecs(windows, displayArea);
    latestResult = runtime.services.overlay.setWindows(specs, NOTIFICATION_LABELS).then(
      () => true,
      () => {
        // A rejection leaves no native window open.
        stopOverlay(runtime);
        return false;
      },
    );
  });

  return { waitUntilApplied: () => latestResult };
}
