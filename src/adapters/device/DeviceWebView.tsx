import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../../services/WebView';

/** The library hands a URL outside this list to another app, without asking `shouldLoadUrl`. */
const ALL_ORIGINS = ['*'];

export function DeviceWebView({
  initialUrl,
  backgroundColor,
  injectedScript,
  shouldLoadUrl,
  onPageChange,
  onProgress,
  onFailure,
  onCrash,
  onMessage,
  ref,
}: WebViewProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  const [source] = useState({ uri: initialUrl });
  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current?.goBack(),
      reload: () => webViewRef.current?.reload(),
    }),
    [],
  );

  return (
    // The default of the library's type parameter makes every prop `never`.
    <WebView<object>
      ref={webViewRef}
      source={source}
      style={{ backgroundColor }}
      originWhitelist={ALL_ORIGINS}
      // Only iOS asks about frames; Android leaves `isTopFrame` unset.
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        isTopFrame !== false && shouldLoadUrl(url)
      }
      // Android does not reliably run the script before the content loads.
      injectedJavaScriptBeforeContentLoaded={injectedScript}
      injectedJavaScript={injectedScript}
      onNavigationStateChange={({ url, canGoBack }) => onPageChange({ url, canGoBack })}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent }) => onFailure(nativeEvent.url)}
      onHttpError={({ nativeEvent: { statusCode, url } }) => {
        // The wiki's own page for a missing article has status 404, and offers a search.
        if (statusCode === 429 || statusCode >= 500) onFailure(url);
      }}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      // A second window and full-screen video need an Activity, which a floating window lacks.
      setSupportMultipleWindows={false}
      allowsFullscreenVideo={false}
      allowFileAccess={false}
      geolocationEnabled={false}
      thirdPartyCookiesEnabled={false}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
    />
  );
}
