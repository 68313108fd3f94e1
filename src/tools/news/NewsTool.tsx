import scrollUnfurledIcon from '@iconify-icons/game-icons/scroll-unfurled';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PERSISTED_QUERY_META } from '../../features/query/persistQueryCache';
import { QueryFallback } from '../../features/query/QueryFallback';
import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScrollBody } from '../../ui/Screen';
import { ArticleList } from './ArticleList';
import { NewsSkeleton } from './NewsSkeleton';

const NEWS_STALE_TIME_MS = 15 * 60_000;

export function NewsTool(): ReactNode {
  const { newsApi } = useServices();
  const { isVisible } = useToolHost();
  const query = useQuery({
    queryKey: ['news'],
    queryFn: () => newsApi.getArticles(),
    enabled: isVisible,
    staleTime: NEWS_STALE_TIME_MS,
    meta: PERSISTED_QUERY_META,
  });

  if (query.data?.length) {
    return (
      <Screen>
        <ArticleList articles={query.data} query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollBody>
        {query.data ? (
          <EmptyState
            icon={scrollUnfurledIcon}
            title="No news right now"
            message="The official feed has no articles."
            action={{ label: 'Check again', onPress: () => void query.refetch() }}
          />
        ) : (
          <QueryFallback query={query} errorTitle="News unavailable" skeleton={<NewsSkeleton />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
