import externalLinkIcon from '@iconify-icons/lucide/globe';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { putRecentRecord } from '../../features/storage/recentRecords';
import { useCollection } from '../../features/storage/storageHooks';
import { WIKI_ORIGIN } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import type { WebViewHandle, WebViewProps } from '../../services/WebView';
import { Fill } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { getWikiPageTitle } from './getWikiPageTitle';
import { SavedPageList } from './SavedPageList';
import { MAX_RECENT_PAGE_COUNT, recentWikiPagesCollection } from './savedPages';
import { SuggestionList } from './SuggestionList';
import { useOpenExternalUrl } from './useOpenExternalUrl';
import { useWikiSession } from './useWikiSession';
import { WebPage } from './WebPage';
import { WikiToolbar } from './WikiToolbar';

function SearchPanel({
  query,
  onOpen,
}: {
  query: string;
  onOpen: (url: string) => void;
}): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      {query === '' ? (
        <SavedPageList onOpen={onOpen} />
      ) : (
        <SuggestionList query={query} onOpen={onOpen} />
      )}
    </View>
  );
}

/** `routeUrl` must be allowed by the URL policy. Without it, the browser opens on the main page. */
export function WikiBrowser({ routeUrl }: { routeUrl: string | undefined }): ReactNode {
  const { navigateBack } = useToolHost();
  const { session, updateSession, endSession } = useWikiSession(routeUrl);
  const { url, earlierUrls, query } = session;
  const recentPages = useCollection(recentWikiPagesCollection);
  const openExternalUrl = useOpenExternalUrl();
  const webViewRef = useRef<WebViewHandle>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const isSearching = query !== null;
  const isWikiPage = url.startsWith(WIKI_ORIGIN);

  /** Changing the number of earlier URLs remounts `WebPage`, which then loads `nextUrl`. */
  function loadPage(nextUrl: string, nextEarlierUrls: string[]): void {
    setCanGoBack(false);
    updateSession({ url: nextUrl, earlierUrls: nextEarlierUrls, query: null });
  }
  const openPage = (nextUrl: string): void => loadPage(nextUrl, [...earlierUrls, url]);

  function getBackHandler(): (() => void) | undefined {
    if (isSearching) return () => updateSession({ query: null });
    if (canGoBack) return () => webViewRef.current?.goBack();
    const earlierUrl = earlierUrls.at(-1);
    if (earlierUrl !== undefined) return () => loadPage(earlierUrl, earlierUrls.slice(0, -1));
    if (routeUrl === undefined) return undefined;
    return () => {
      endSession();
      navigateBack();
    };
  }

  const handlePageChange: WebViewProps['onPageChange'] = (page) => {
    setCanGoBack(page.canGoBack);
    updateSession({ url: page.url });
    const title = getWikiPageTitle(page.url);
    if (title !== null) putRecentRecord(recentPages, title, title, MAX_RECENT_PAGE_COUNT);
  };

  useToolHeader({
    title: isWikiPage ? undefined : 'News',
    onBack: getBackHandler(),
    action: {
      icon: externalLinkIcon,
      label: 'Open in browser',
      onPress: () => openExternalUrl(url),
    },
  });

  return (
    <Screen>
      {(isWikiPage || isSearching) && (
        <WikiToolbar
          query={query}
          pageTitle={getWikiPageTitle(url)}
          onChangeQuery={(nextQuery) => updateSession({ query: nextQuery })}
          onOpen={openPage}
        />
      )}
      <Fill>
        <Fill aria-hidden={isSearching} style={isSearching && styles.coveredPage}>
          <WebPage
            key={earlierUrls.length}
            url={url}
            webViewRef={webViewRef}
            onPageChange={handlePageChange}
          />
        </Fill>
        {isSearching && <SearchPanel query={query.trim()} onOpen={openPage} />}
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({ coveredPage: { opacity: 0, pointerEvents: 'none' } });
