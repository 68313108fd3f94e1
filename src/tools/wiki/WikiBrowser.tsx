import globeIcon from '@iconify-icons/lucide/globe';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { putRecentRecord } from '../../features/storage/recentRecords';
import { useCollection } from '../../features/storage/storageHooks';
import { WIKI_ORIGIN } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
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

/** `params.url` must be allowed by the URL policy. Without it, the browser opens on the main page. */
export function WikiBrowser({ params }: ToolProps<'wiki'>): ReactNode {
  const { navigateBack } = useToolHost();
  const { session, updateSession, endSession } = useWikiSession(params);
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

  function goBack(): void {
    const earlierUrl = earlierUrls.at(-1);
    if (isSearching) updateSession({ query: null });
    else if (canGoBack) webViewRef.current?.goBack();
    else if (earlierUrl !== undefined) loadPage(earlierUrl, earlierUrls.slice(0, -1));
    else {
      endSession();
      navigateBack();
    }
  }
  const hasHistory = isSearching || canGoBack || earlierUrls.length > 0;

  const handlePageChange: WebViewProps['onPageChange'] = (page) => {
    setCanGoBack(page.canGoBack);
    updateSession({ url: page.url });
    const title = getWikiPageTitle(page.url);
    if (title !== null) putRecentRecord(recentPages, title, title, MAX_RECENT_PAGE_COUNT);
  };

  useToolHeader({
    title: isWikiPage ? undefined : 'News',
    onBack: hasHistory || params.url !== undefined ? goBack : undefined,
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
            key={earlierUrls.length}
            url={url}
            webViewRef={webViewRef}
            onPageChange={handlePageChange}
          />
        </Covered>
        {isSearching && <SearchPanel query={query.trim()} onOpen={openPage} />}
      </Fill>
    </Screen>
  );
}
