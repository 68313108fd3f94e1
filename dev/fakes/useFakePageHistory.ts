import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { WebViewProps } from '../../src/services/WebView';

/** The navigation of a WebView whose pages load at once. */
export function useFakePageHistory({
  initialUrl,
  shouldLoadUrl,
  onPageChange,
  onProgress,
  ref,
}: WebViewProps): { url: string; followLink: (url: string) => void } {
  const [urls, setUrls] = useState([initialUrl]);
  const url = urls.at(-1) ?? initialUrl;
  useImperativeHandle(
    ref,
    () => ({ goBack: () => setUrls(urls.slice(0, -1)), reload: () => setUrls([...urls]) }),
    [urls],
  );

  const reportPage = useEffectEvent(() => {
    onPageChange({ url, canGoBack: urls.length > 1 });
    onProgress(1);
  });
  useEffect(() => reportPage(), [urls]);

  return {
    url,
    followLink(nextUrl) {
      if (shouldLoadUrl(nextUrl)) setUrls([...urls, nextUrl]);
    },
  };
}
