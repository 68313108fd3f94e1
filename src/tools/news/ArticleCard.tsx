import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { NewsArticle } from '../../services/NewsApi';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ArticleImage } from './ArticleImage';
import { formatArticleDate } from './formatArticleDate';

interface ArticleCardProps {
  article: NewsArticle;
  isUnread: boolean;
  /** Puts a full-width picture above the text. */
  isFeatured: boolean;
  onOpen: (url: string) => void;
}

export const ArticleCard = memo(function ArticleCard({
  article: { url, title, summary, category, publishedAtMs, imageUrl },
  isUnread,
  isFeatured,
  onOpen,
}: ArticleCardProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const isStacked = useHasStackedLayout();
  const date = publishedAtMs === null ? '' : formatArticleDate(publishedAtMs);
  const byline = [category, date].filter((part) => part !== '').join(' · ');

  return (
    <Touchable
      role="link"
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}. ${byline}. ${summary}`}
      onPress={() => onOpen(url)}
      style={styles.card}
    >
      {isFeatured && <ArticleImage url={imageUrl} style={styles.featuredImage} />}
      <View style={styles.content}>
        <Row gap={isCompact ? SPACING.sm : SPACING.md}>
          {!isFeatured && !isStacked && <ArticleImage url={imageUrl} style={styles.thumbnail} />}
          <Fill>
            <Row gap={6}>
              {isUnread && <View style={styles.unreadMark} />}
              <Fill>
                <Text variant="caption" color={isUnread ? 'accent' : 'textMuted'}>
                  {byline}
                </Text>
              </Fill>
            </Row>
            <Text
              variant={isFeatured ? 'title' : 'strong'}
              numberOfLines={isCompact ? 3 : undefined}
            >
              {title}
            </Text>
          </Fill>
        </Row>
        {summary !== '' && (
          <Text variant="small" color="textMuted" numberOfLines={isCompact ? 2 : 4}>
            {summary}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, cardColor, gutter, isCompact }) => ({
  card: {
    marginHorizontal: gutter,
    marginTop: SPACING.xs,
    marginBottom: isCompact ? 0 : SPACING.xs,
    borderRadius: isCompact ? RADIUS.small : RADIUS.card,
    borderWidth: isCompact ? 0 : 1,
    borderColor: colors.border,
    backgroundColor: cardColor,
  },
  content: { padding: isCompact ? 6 : SPACING.md, gap: isCompact ? SPACING.xs : SPACING.sm },
  featuredImage: { width: '100%', aspectRatio: 2 },
  thumbnail: { width: isCompact ? 56 : 88, aspectRatio: 1.5, borderRadius: RADIUS.small },
  unreadMark: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
