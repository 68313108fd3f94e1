import equalIcon from '@iconify-icons/lucide/equal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../features/query/QueryFallback';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { useTheme } from '../../ui/theme';
import type { ComparisonView } from './useComparison';

const SKELETON_ROW_COUNT = 8;

/** The loading, offline, unavailable or all-tied state of a comparison without rows. */
export function EmptyComparison({ view }: { view: ComparisonView }): ReactNode {
  const { gutter } = useTheme();
  const nameColumnWidth = useHasTwoPanes() ? '28%' : '56%';
  const { left, right } = view.queries;
  if (view.winCounts !== null) {
    const showAllRows = (): void => view.setFilter({ isDifferencesOnly: false });
    return (
      <EmptyState
        icon={equalIcon}
        title="No differences here"
        action={{ label: 'Show everything', onPress: showAllRows }}
      />
    );
  }

  const skeleton = (
    <View style={{ paddingHorizontal: gutter }}>
      <Skeleton>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Row key={index} style={{ justifyContent: 'space-between' }}>
            <SkeletonBlock width={40} height={16} />
            <View style={{ width: nameColumnWidth }}>
              <SkeletonRows rowCount={1} />
            </View>
            <SkeletonBlock width={40} height={16} />
          </Row>
        ))}
      </Skeleton>
    </View>
  );
  if (!view.hasSharedFailure) return left.isFetching || right.isFetching ? skeleton : null;
  const query = { ...left, refetch: () => Promise.race([left.refetch(), right.refetch()]) };
  return <QueryFallback query={query} errorTitle="Hiscores unavailable" skeleton={skeleton} />;
}
