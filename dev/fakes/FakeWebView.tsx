import { createElement, type ReactNode } from 'react';
import type { WebViewProps } from '../../src/services/WebView';
import { useFakePageHistory } from './useFakePageHistory';

/**
 * Renders a host element with the test id `web-view`, on which a test fires the page's events. It
 * imports nothing from React Native, because Node tests load the fakes too.
 */
export function FakeWebView(props: WebViewProps): ReactNode {
  const { url, followLink } = useFakePageHistory(props);
  const { injectedScript, onMessage, onFailure, onCrash, onPageChange } = props;
  return createElement('WebView', {
    testID: 'web-view',
    url,
    injectedScript,
    onFollowLink: followLink,
    onMessage,
    onFailure,
    onCrash,
    onPageChange,
  });
}
