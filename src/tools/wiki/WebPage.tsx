import cloudAlertIcon from '@iconify-icons/lucide/cloud-alert';
import wifiOffIcon from '@iconify-icons/lucide/wifi-off';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../features/query/useDataAgeLabel';
import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';
import type { WebViewHandle, WebViewProps } from '../../services/WebView';
import { EmptyState } from '../../ui/EmptyState';
import { Fill } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { ScrollBody } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { createPageScript, parseFocusMessage } from './pageScript';
import { getUrlDecision } from './urlPolicy';
import { useOpenExternalUrl } from './useOpenExternalUrl';

const BLANK_PAGE_URL = 'about:blank';

interface WebPageProps extends Pick<WebViewProps, 'onPageChange'> {
  /** Must be allowed by the URL policy. Each mount of the WebView starts at its latest value. */
  url: string;
  webViewRef: Ref<WebViewHandle>;
}

/** Counts the destructions of the app's Activity, each of which destroys every WebView. */
function useActivityDestroyedCount(): number {
  const { overlay } = useServices();
  const [count, setCount] = useState(0);
  useEffect(() => {
    const subscription = overlay.addListener('onActivityDestroyed', () =>
      setCount((previousCount) => previousCount + 1),
    );
    return () => subscription.remove();
  }, [overlay]);
  return count;
}

/** Returns the handler of a page's messages, which may only move key focus into a visible window. */
function usePageFocus(url: string): (message: string) => void {
  const { setKeyboardFocus, isVisible } = useToolHost();
  const [focusedUrl, setFocusedUrl] = useState<string | null>(null);
  const hasFocus = isVisible && focusedUrl === url;
  useEffect(() => {
    if (!hasFocus) return undefined;
    setKeyboardFocus(true);
    return () => {
      setKeyboardFocus(false);
      setFocusedUrl(null);
    };
  }, [hasFocus, setKeyboardFocus]);

  return (message) => {
    const isFocused = parseFocusMessage(message);
    if (isFocused !== null && isVisible) setFocusedUrl(isFocused ? url : null);
  };
}

/** A WebView under the URL policy, with its loading, offline and error states. */
export function WebPage({ url, webViewRef, onPageChange }: WebPageProps): ReactNode {
  const { WebView } = useServices();
  const { colors, colorScheme } = useTheme();
  const isOnline = useIsOnline();
  const activityDestroyedCount = useActivityDestroyedCount();
  const handleMessage = usePageFocus(url);
  const openExternalUrl = useOpenExternalUrl();
  const [status, setStatus] = useState<'starting' | 'shown' | 'failed'>('starting');
  const [progress, setProgress] = useState(0);

  function shouldLoadUrl(nextUrl: string): boolean {
    const decision = getUrlDecision(nextUrl);
    if (decision === 'external') openExternalUrl(nextUrl);
    return decision === 'embed';
  }

  function handleFailure(): void {
    // Offline, the page starts again by itself when the connection returns.
    setStatus(isOnline ? 'failed' : 'starting');
    onPageChange({ url, canGoBack: false });
  }

  const handlePageChange: WebViewProps['onPageChange'] = (page) => {
    if (page.url === BLANK_PAGE_URL) return;
    // Android skips `shouldLoadUrl` for a form post, and when the answer takes over 250 ms.
    if (getUrlDecision(page.url) !== 'embed') return handleFailure();
    setStatus((previousStatus) => (previousStatus === 'failed' ? 'failed' : 'shown'));
    onPageChange(page);
  };

  if (!isOnline && status !== 'shown') {
    return (
      <ScrollBody>
        <EmptyState
          icon={wifiOffIcon}
          title="You’re offline"
          message="This page loads as soon as you’re back online."
        />
      </ScrollBody>
    );
  }
  if (status === 'failed') {
    return (
      <ScrollBody>
        <EmptyState
          icon={cloudAlertIcon}
          title="Couldn’t load the page"
          message="The site didn’t answer. Check your connection and try again."
          action={{ label: 'Try again', onPress: () => setStatus('starting') }}
        />
      </ScrollBody>
    );
  }
  return (
    <Fill>
      <WebView
        key={`${activityDestroyedCount}:${colorScheme}`}
        ref={webViewRef}
        initialUrl={url}
        backgroundColor={colors.background}
        injectedScript={createPageScript(colorScheme)}
        shouldLoadUrl={shouldLoadUrl}
        onPageChange={handlePageChange}
        onProgress={setProgress}
        onFailure={handleFailure}
        onMessage={handleMessage}
      />
      {progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar label="Loading the page" fraction={progress} height={2} />
        </View>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({ progress: { position: 'absolute', top: 0, left: 0, right: 0 } });
