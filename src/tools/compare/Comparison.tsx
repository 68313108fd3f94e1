import equalIcon from '@iconify-icons/lucide/equal';
import filterIcon from '@iconify-icons/lucide/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCombatLevel } from '../../features/player/formatLevels';
import type { Player } from '../../features/player/player';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import type { GameMode } from '../../game/gameModes';
import { MISSING_VALUE } from '../../game/quantity';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { ComparedRowView } from './ComparedRowView';
import type { Side } from './compareRows';
import { ComparisonFilters } from './ComparisonFilters';
import { LookupNotice } from './LookupNotice';
import { PlayerSlot } from './PlayerSlot';
import { useComparison, type ComparisonView } from './useComparison';

const SIDES: Side[] = ['left', 'right'];

/** A window shows the filters on request, so that the rows come first. */
const windowState = defineToolState({ areFiltersOpen: false });

interface ComparisonProps {
  players: Record<Side, Player>;
  onChangePlayer: (side: Side) => void;
  onChangeMode: (mode: GameMode) => void;
}

function WinCount({ winCounts }: Pick<ComparisonView, 'winCounts'>): ReactNode {
  if (winCounts === null) return <Text color="textMuted">vs</Text>;
  const { left, right } = winCounts;
  return (
    <View accessible aria-label={`Wins: ${left} to ${right}`}>
      <Text variant="figure" color="accent" align="center">{`${left}–${right}`}</Text>
      <Text variant="caption" color="textMuted" align="center">
        wins
      </Text>
    </View>
  );
}

function EmptyComparison({ view }: { view: ComparisonView }): ReactNode {
  const styles = useStyles();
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
  if (!SIDES.some((side) => view.queries[side].isFetching)) return null;
  return (
    <View style={styles.inset}>
      <Skeleton>
        <SkeletonRows rowCount={8} />
      </Skeleton>
    </View>
  );
}

export function Comparison({ players, onChangePlayer, onChangeMode }: ComparisonProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const view = useComparison(players);
  const [{ areFiltersOpen }, setWindowState] = useToolState(windowState);
  const refreshProps = usePullToRefresh(() =>
    Promise.all(SIDES.map((side) => view.queries[side].refetch())),
  );

  function renderSlot(side: Side): ReactNode {
    const hiscores = view.queries[side].data;
    return (
      <PlayerSlot
        side={side}
        name={players[side].name}
        detail={`Combat ${hiscores ? formatCombatLevel(hiscores) : MISSING_VALUE}`}
        onPress={() => onChangePlayer(side)}
      />
    );
  }

  const listHeader = (
    <View style={styles.inset}>
      {(!isCompact || areFiltersOpen) && (
        <ComparisonFilters view={view} mode={players.left.mode} onChangeMode={onChangeMode} />
      )}
      {SIDES.map((side) => (
        <LookupNotice
          key={side}
          player={players[side]}
          query={view.queries[side]}
          onTryNormalMode={() => onChangeMode('normal')}
          onChangePlayer={() => onChangePlayer(side)}
        />
      ))}
    </View>
  );

  return (
    <Screen>
      <Row gap={isCompact ? 0 : SPACING.sm} style={!isCompact && styles.inset}>
        {renderSlot('left')}
        <WinCount winCounts={view.winCounts} />
        {renderSlot('right')}
        {isCompact && (
          <IconButton
            icon={filterIcon}
            label="Filters"
            aria-expanded={areFiltersOpen}
            color={areFiltersOpen || view.isDifferencesOnly ? 'accent' : undefined}
            onPress={() => setWindowState({ areFiltersOpen: !areFiltersOpen })}
          />
        )}
      </Row>
      <ListBody
        // The filters are at the top of the list, so opening them resets its scroll position.
        key={String(areFiltersOpen)}
        data={view.rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ComparedRowView row={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyComparison view={view} />}
        {...refreshProps}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  inset: {
    paddingHorizontal: gutter,
    paddingBottom: isCompact ? 0 : SPACING.sm,
    gap: isCompact ? SPACING.xs : SPACING.sm,
  },
}));
