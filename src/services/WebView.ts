import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  goBack: () => void;
  reload: () => void;
}

export interface WebViewProps {
  /** Read once. A new `key` loads another URL. */
  initialUrl: string;
  /** Shown until a page paints. */
  backgroundColor: string;
  /** Runs in each page, possibly twice. */
  injectedScript: string;
  /** Decides each navigation after the first. */
  shouldLoadUrl: (url: string) => boolean;
  onPageChange: (page: { url: string; canGoBack: boolean }) => void;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  /** A network error, or status 429 or 5xx. `onPageChange` reports `url` too, before or after. */
  onFailure: (url: string) => void;
  /** The page's process has ended, and this WebView can no longer be used. */
  onCrash: () => void;
  /** The untrusted argument of the page's `ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  ref?: Ref<WebViewHandle>;
}

export type WebViewComponent = ComponentType<WebViewProps>;
