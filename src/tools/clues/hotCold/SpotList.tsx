import spadeIcon from '@iconify-icons/game-icons/spade';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HotColdTier } from '../../../game/hotCold';
import { formatCount } from '../../../game/quantity';
import { EmptyState } from '../../../ui/EmptyState';
import { Badge } from '../../../ui/figures';
import { Icon } from '../../../ui/Icon';
import { IconPlate } from '../../../ui/IconPlate';
import { Fill, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Picker } from '../../../ui/Picker';
import { ListBody } from '../../../ui/ListBody';
import { Text } from '../../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../../ui/theme';
import { CLUE_TYPE_ICONS } from '../clueTypeIcons';
import { useClueNavigation } from '../useClueNavigation';
import type { Solver } from './useSolver';

const TIER_OPTIONS: { value: HotColdTier; label: string }[] = [
  { value: 'beginner', label: 'Beginner' },
  { value: 'master', label: 'Master' },
];

function SolverSummary({ solver, hasMap }: SpotListProps): ReactNode {
  const styles = useStyles();
  const { spots, readings, tier, setTier } = solver;
  const count = formatCount(spots.length, 'spot');
  if (readings.length === 0) {
    return (
      <View style={styles.summary}>
        <Row>
          <Fill>
            <Text variant="figure">{count}</Text>
          </Fill>
          <Picker label="Tier" options={TIER_OPTIONS} selectedValue={tier} onSelect={setTier} />
        </Row>
        <Text variant="small" color="textMuted">
          Feel the strange device, then {hasMap ? 'zoom in and tap' : 'choose'} where you stand.
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.summary} aria-live="polite">
      <Text variant="figure">{count} left</Text>
      <Text variant="small" color="textMuted">
        {readings.map(({ temperature, name }) => `${temperature} at ${name}`).join(' · ')}
      </Text>
    </View>
  );
}

interface SpotListProps {
  solver: Solver;
  hasMap: boolean;
}

export function SpotList({ solver, hasMap }: SpotListProps): ReactNode {
  const { isCompact } = useTheme();
  const { openClue } = useClueNavigation();
  return (
    <ListBody
      scrollResetKey={`${solver.tier} ${solver.readings.length}`}
      data={solver.spots}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        solver.spots.length > 0 ? <SolverSummary solver={solver} hasMap={hasMap} /> : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={CLUE_TYPE_ICONS.hotCold}
          title="No spot fits"
          message="A position or a temperature was off."
          action={{ label: 'Undo last reading', onPress: solver.undo }}
        />
      }
      renderItem={({ item }) => (
        <ListRow
          title={item.location?.name}
          subtitle={[item.region, item.location?.detail].filter(Boolean).join(' · ')}
          leading={
            !isCompact && (
              <IconPlate>
                <Icon icon={spadeIcon} size={24} color="text" />
              </IconPlate>
            )
          }
          trailing={
            !isCompact &&
            item.wildernessLevel !== undefined && (
              <Badge label={`Level ${item.wildernessLevel}`} color="negative" />
            )
          }
          lineCount={isCompact ? 2 : 0}
          onPress={() => openClue(item)}
        />
      )}
    />
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  summary: {
    gap: isCompact ? 2 : SPACING.xs,
    paddingHorizontal: gutter,
    paddingVertical: SPACING.xs,
  },
}));
