import type { ReactNode } from 'react';
import { Card, Fill, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { useHasFeaturedArticle } from './useHasFeaturedArticle';

const CARD_COUNT = 4;
const FEATURED_IMAGE_HEIGHT = 170;
const THUMBNAIL_SIZES = { regular: { width: 88, height: 58 }, compact: { width: 56, height: 37 } };

function ArticleCardSkeleton({ isFeatured }: { isFeatured: boolean }): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {isFeatured && <SkeletonBlock height={FEATURED_IMAGE_HEIGHT} />}
      <Row gap={isCompact ? SPACING.sm : SPACING.md}>
        {!isFeatured && <SkeletonBlock {...THUMBNAIL_SIZES[isCompact ? 'compact' : 'regular']} />}
        <Fill style={styles.heading}>
          <SkeletonBlock width="45%" height={10} />
          <SkeletonBlock width="85%" height={14} />
        </Fill>
      </Row>
      <SkeletonBlock height={10} />
      <SkeletonBlock width="70%" height={10} />
    </Card>
  );
}

/** The shape of `ArticleList`. */
export function NewsSkeleton(): ReactNode {
  const hasFeaturedArticle = useHasFeaturedArticle();
  const styles = useStyles();
  return (
    <Skeleton>
      <Row style={styles.status}>
        <SkeletonBlock width={160} height={10} />
      </Row>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <ArticleCardSkeleton key={index} isFeatured={hasFeaturedArticle && index === 0} />
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  status: { height: 32 },
  card: { padding: isCompact ? 6 : SPACING.md, gap: SPACING.sm },
  heading: { gap: SPACING.sm },
}));
