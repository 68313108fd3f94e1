import type { InAppBrowser } from '../../src/services/deviceServices';

const CLOSED_POLL_INTERVAL_MS = 250;

/** Opens a pop-up in place of the in-app browser, and resolves when it is closed. */
export function createPreviewBrowser(openedUrls: string[]): InAppBrowser {
  return {
    async openUrl(url) {
      openedUrls.push(url);
      const popup = window.open(url, 'in-app-browser', 'width=412,height=860');
      while (popup !== null && !popup.closed) {
        await new Promise((resolve) => setTimeout(resolve, CLOSED_POLL_INTERVAL_MS));
      }
    },
  };
}
