import globeIcon from '@iconify-icons/lucide/globe';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { putRecentRecord } from '../../features/storage/recentRecords';
import { useCollection } from '../../features/storage/storageHooks';
import { WIKI_ORIGIN } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import type { WebViewHandle, WebViewProps } from '../../services/WebView';
import { Fill } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Covered } from './Covered';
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

interface WikiBrowserProps {
  visitId: string;
  /** Must be allowed by the URL policy. */
  startUrl: string;
}

export function WikiBrowser({ visitId, startUrl }: WikiBrowserProps): ReactNode {
  const { density } = useToolHost();
  const [session, updateSession] = useWikiSession(visitId, startUrl);
  const { url, earlierUrls, query, navigationCounts } = session;
  const recentPages = useCollection(recentWikiPagesCollection);
  const openExternalUrl = useOpenExternalUrl();
  const webViewRef = useRef<WebViewHandle>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const clearCanGoBack = useCallback(() => setCanGoBack(false), []);
  // When the other host continues the visit, `WebPage` remounts and loads `url` once it is shown.
  const otherHostNavigationCount = navigationCounts[density === 'regular' ? 'compact' : 'regular'];
  const isSearching = query !== null;
  const isWikiPage = url.startsWith(WIKI_ORIGIN);

  /** Changing the number of earlier URLs remounts `WebPage`, which then loads `nextUrl`. */
  function loadPage(nextUrl: string, nextEarlierUrls: string[]): void {
    updateSession({ url: nextUrl, earlierUrls: nextEarlierUrls, query: null });
  }
  const openPage = (nextUrl: string): void => loadPage(nextUrl, [...earlierUrls, url]);

  function goBack(): void {
    const earlierUrl = earlierUrls.at(-1);
    if (isSearching) updateSession({ query: null });
    else if (canGoBack) webViewRef.current?.goBack();
    else if (earlierUrl !== undefined) loadPage(earlierUrl, earlierUrls.slice(0, -1));
  }
  const hasHistory = isSearching || canGoBack || earlierUrls.length > 0;

  const handlePageChange: WebViewProps['onPageChange'] = (page) => {
    setCanGoBack(page.canGoBack);
    if (page.url !== url) {
      const navigationCount = navigationCounts[density] + 1;
      updateSession({
        url: page.url,
        navigationCounts: { ...navigationCounts, [density]: navigationCount },
      });
    }
    const title = getWikiPageTitle(page.url);
    if (title !== null) putRecentRecord(recentPages, title, title, MAX_RECENT_PAGE_COUNT);
  };

  useToolHeader({
    title: isWikiPage ? undefined : 'News',
    onBack: hasHistory ? goBack : undefined,
    action: {
      icon: globeIcon,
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
        <Covered isCovered={isSearching}>
          <WebPage
            key={`${earlierUrls.length}:${otherHostNavigationCount}`}
            url={url}
            webViewRef={webViewRef}
            onPageChange={handlePageChange}
            onHistoryLost={clearCanGoBack}
          />
        </Covered>
        {isSearching && <SearchPanel query={query.trim()} onOpen={openPage} />}
      </Fill>
    </Screen>
  );
}
