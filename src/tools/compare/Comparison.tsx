import filterIcon from '@iconify-icons/lucide/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatShortCombatLevel } from '../../features/player/formatLevels';
import type { Player } from '../../features/player/player';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { GAME_MODE_NAMES, type GameMode } from '../../game/gameModes';
import { MISSING_VALUE } from '../../game/quantity';
import { useToolHeader } from '../../host/useToolHeader';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { ComparedRowView } from './ComparedRowView';
import type { Side } from './compareRows';
import { ComparisonFilters } from './ComparisonFilters';
import { EmptyComparison } from './EmptyComparison';
import { LookupNotice } from './LookupNotice';
import { PlayerSlot, SLOT_TEXT_PROPS } from './PlayerSlot';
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
  if (winCounts === null)
    return (
      <Text color="textMuted" {...SLOT_TEXT_PROPS}>
        vs
      </Text>
    );
  const { left, right } = winCounts;
  return (
    <View accessible aria-label={`Wins: ${left} to ${right}`}>
      <Text
        variant="figure"
        color="accent"
        align="center"
        {...SLOT_TEXT_PROPS}
      >{`${left}–${right}`}</Text>
      <Text variant="caption" color="textMuted" align="center" {...SLOT_TEXT_PROPS}>
        wins
      </Text>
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
  const { mode } = players.left;
  // A window hides the mode picker among its filters.
  useToolHeader({
    title: isCompact && mode !== 'normal' ? `Compare · ${GAME_MODE_NAMES[mode]}` : undefined,
  });

  function renderSlot(side: Side): ReactNode {
    const hiscores = view.queries[side].data;
    return (
      <PlayerSlot
        side={side}
        name={players[side].name}
        detail={`Combat ${hiscores ? formatShortCombatLevel(hiscores) : MISSING_VALUE}`}
        onPress={() => onChangePlayer(side)}
      />
    );
  }

  const filters = (!isCompact || areFiltersOpen) && (
    <ComparisonFilters view={view} mode={mode} onChangeMode={onChangeMode} />
  );
  const listHeader = (
    <View style={styles.inset}>
      {filters}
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
      {view.hasSharedFailure ? (
        // A list's empty component has no free space to centre itself in.
        <ScrollBody contentContainerStyle={styles.failure}>
          {filters}
          <EmptyComparison view={view} />
        </ScrollBody>
      ) : (
        <ListBody
          // The filters are at the top of the list, so opening them resets its scroll position.
          scrollResetKey={String(areFiltersOpen)}
          data={view.rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ComparedRowView row={item} />}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<EmptyComparison view={view} />}
          {...refreshProps}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  failure: { paddingTop: 0, gap: 0 },
  inset: {
    paddingHorizontal: gutter,
    paddingTop: isCompact ? 2 : 0,
    paddingBottom: isCompact ? 2 : SPACING.sm,
    gap: isCompact ? SPACING.xs : SPACING.sm,
  },
}));
