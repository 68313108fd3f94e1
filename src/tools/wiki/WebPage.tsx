import { useEffect, useEffectEvent, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../features/query/useDataAgeLabel';
import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';
import type { WebViewHandle, WebViewProps } from '../../services/WebView';
import { Fill } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { useTheme } from '../../ui/theme';
import { Covered } from './Covered';
import { PageNotice } from './PageNotice';
import { createPageScript } from './pageScript';
import { getUrlDecision } from './urlPolicy';
import { useOpenExternalUrl } from './useOpenExternalUrl';
import { usePageFocus } from './usePageFocus';

const BLANK_PAGE_URL = 'about:blank';

interface WebPageProps extends Pick<WebViewProps, 'onPageChange'> {
  /** Must be allowed by the URL policy. Each mount of the WebView starts at its latest value. */
  url: string;
  webViewRef: RefObject<WebViewHandle | null>;
  /** Called when the WebView unmounts, and its history of links with it. Must be stable. */
  onHistoryLost: () => void;
}

function GuardedWebView({
  url,
  webViewRef,
  onPageChange,
  onHistoryLost,
  onRemount,
}: WebPageProps & { onRemount: () => void }): ReactNode {
  const { WebView } = useServices();
  const { colors, colorScheme } = useTheme();
  const { isVisible } = useToolHost();
  const isOnline = useIsOnline();
  const handleMessage = usePageFocus(url);
  const openExternalUrl = useOpenExternalUrl();
  const [hasPage, setHasPage] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);
  useEffect(() => onHistoryLost, [onHistoryLost]);

  function reloadPage(): void {
    setFailedUrl(null);
    webViewRef.current?.reload();
  }

  function shouldLoadUrl(nextUrl: string): boolean {
    const decision = getUrlDecision(nextUrl);
    if (decision === 'external') openExternalUrl(nextUrl);
    return decision === 'embed';
  }

  const handlePageChange: WebViewProps['onPageChange'] = (page) => {
    if (page.url === BLANK_PAGE_URL) return;
    // Android skips `shouldLoadUrl` for a form post, and when the answer takes over 250 ms.
    if (getUrlDecision(page.url) !== 'embed') return onRemount();
    setHasPage(true);
    setFailedUrl((previousUrl) => (previousUrl === page.url ? previousUrl : null));
    onPageChange(page);
  };

  // A covered or collapsed screen loads nothing until it is shown.
  if (!isVisible && !hasPage) return null;
  if (!isOnline && !hasPage) return <PageNotice />;
  return (
    <Fill>
      <Covered isCovered={failedUrl !== null}>
        <WebView
          ref={webViewRef}
          initialUrl={url}
          backgroundColor={colors.background}
          injectedScript={createPageScript(colorScheme)}
          shouldLoadUrl={shouldLoadUrl}
          onPageChange={handlePageChange}
          onProgress={setProgress}
          onFailure={setFailedUrl}
          onCrash={onRemount}
          onMessage={handleMessage}
        />
        {progress < 1 && (
          <View style={styles.progress}>
            <ProgressBar label="Loading the page" fraction={progress} height={2} />
          </View>
        )}
      </Covered>
      {failedUrl !== null && <PageNotice onRetry={reloadPage} />}
    </Fill>
  );
}

/** A WebView under the URL policy, with its loading, offline and error states. */
export function WebPage(props: WebPageProps): ReactNode {
  const { overlay } = useServices();
  const { colorScheme } = useTheme();
  const [mountCount, setMountCount] = useState(0);

  function remount(): void {
    setMountCount((count) => count + 1);
  }

  // Android destroys every WebView together with the app's Activity.
  const handleActivityDestroyed = useEffectEvent(remount);
  useEffect(() => {
    const subscription = overlay.addListener('onActivityDestroyed', () =>
      handleActivityDestroyed(),
    );
    return () => subscription.remove();
  }, [overlay]);

  return <GuardedWebView key={`${mountCount}:${colorScheme}`} {...props} onRemount={remount} />;
}

const styles = StyleSheet.create({ progress: { position: 'absolute', top: 0, left: 0, right: 0 } });
