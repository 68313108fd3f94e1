import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactNode } from 'react';
import { useDataAgeLabel } from '../../features/query/useDataAgeLabel';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import { useToolHost } from '../../host/ToolHost';
import type { NewsArticle } from '../../services/NewsApi';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { ArticleCard } from './ArticleCard';
import { useReadArticles } from './readArticles';
import { useHasFeaturedArticle } from './useHasFeaturedArticle';

interface ArticleListProps {
  articles: NewsArticle[];
  query: UseQueryResult;
}

export function ArticleList({ articles, query }: ArticleListProps): ReactNode {
  const { openUrl } = useToolHost();
  const styles = useStyles();
  const isStacked = useHasStackedLayout();
  const { readUrls, markAsRead } = useReadArticles();
  const ageLabel = useDataAgeLabel(query);
  const refreshProps = usePullToRefresh(query.refetch);
  const unreadUrls = articles.map(({ url }) => url).filter((url) => !readUrls.has(url));
  const hasFeaturedArticle = useHasFeaturedArticle();

  const openArticle = useCallback(
    (url: string) => {
      markAsRead(url);
      openUrl(url);
    },
    [markAsRead, openUrl],
  );

  const header = (
    <Row style={[styles.header, isStacked && styles.stackedHeader]}>
      <Text variant="small" color="textMuted" style={styles.status}>
        {unreadUrls.length > 0 ? `${unreadUrls.length} unread · ${ageLabel}` : ageLabel}
      </Text>
      {unreadUrls.length > 0 && (
        <Button
          variant="text"
          label="Mark all read"
          onPress={() => unreadUrls.forEach(markAsRead)}
          style={isStacked && styles.stackedButton}
        />
      )}
    </Row>
  );
  return (
    <ListBody
      data={articles}
      keyExtractor={({ url }) => url}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ArticleCard
          article={item}
          isUnread={!readUrls.has(item.url)}
          isFeatured={hasFeaturedArticle && index === 0}
          onOpen={openArticle}
        />
      )}
      {...refreshProps}
    />
  );
}

const useStyles = createStylesHook(({ gutter, touchSize }) => ({
  header: { minHeight: touchSize, paddingLeft: gutter + 2, marginBottom: -SPACING.xs },
  stackedHeader: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: 0,
    paddingRight: gutter,
  },
  // Cancels the button's padding, so that its label aligns with the status.
  stackedButton: { marginLeft: -SPACING.lg },
  status: { flexGrow: 1, flexShrink: 1 },
}));
