import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  goBack: () => void;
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
  /** A network error, status 429 or 5xx, or the end of the page's process. */
  onFailure: () => void;
  /** The untrusted argument of the page's `ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  ref?: Ref<WebViewHandle>;
}

export type WebViewComponent = ComponentType<WebViewProps>;
