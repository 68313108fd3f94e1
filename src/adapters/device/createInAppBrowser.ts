import { Linking } from 'react-native';
import { InAppBrowser as NativeBrowser } from 'react-native-inappbrowser-reborn';
import type { InAppBrowser } from '../../services/deviceServices';

const TOOLBAR_COLOR = '#16120E';

export function createInAppBrowser(): InAppBrowser {
  // The library never settles a second open() while one is pending, so a second call joins the first.
  let pendingSession: Promise<void> | null = null;

  async function startSession(url: string): Promise<void> {
    if (await NativeBrowser.isAvailable()) {
      await NativeBrowser.open(url, {
        toolbarColor: TOOLBAR_COLOR,
        showTitle: true,
        showInRecents: true,
      });
    } else {
      await Linking.openURL(url);
    }
  }

  return {
    openUrl(url) {
      pendingSession ??= startSession(url).finally(() => {
        pendingSession = null;
      });
      return pendingSession;
    },
  };
}
