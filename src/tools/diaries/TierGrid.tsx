import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIARY_DIFFICULTY_NAMES } from '../../features/diaries/diaries';
import type { TierEvaluation } from '../../features/diaries/evaluateTier';
import type { Account } from '../../game/evaluateRequirement';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { MAX_CELL_FONT_SCALE, TierCell } from './TierCell';

/** One row per region and one column per difficulty. */
export function TierGrid({
  evaluations,
  account,
}: {
  evaluations: readonly TierEvaluation[];
  account: Account;
}): ReactNode {
  const hasStackedLayout = useHasStackedLayout();
  const { isCompact } = useTheme();
  const regionNames = [...new Set(evaluations.map(({ tier }) => tier.regionName))];
  const rowStyle = hasStackedLayout && styles.wrappedRow;
  const nameStyle = hasStackedLayout ? styles.nameAboveCells : styles.nameBesideCells;
  const headingProps = {
    variant: 'caption',
    color: 'textMuted',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: isCompact ? 1 : MAX_CELL_FONT_SCALE,
  } as const;
  return (
    <View style={styles.grid}>
      <Row aria-hidden gap={SPACING.xs} style={rowStyle}>
        <View style={nameStyle}>
          <Text {...headingProps}>Still needed</Text>
        </View>
        {Object.values(DIARY_DIFFICULTY_NAMES).map((name) => (
          <Fill key={name}>
            <Text {...headingProps} align="center">
              {name}
            </Text>
          </Fill>
        ))}
      </Row>
      {regionNames.map((regionName) => (
        <Row key={regionName} gap={SPACING.xs} style={rowStyle}>
          <View style={nameStyle}>
            <Text variant="smallStrong">{regionName}</Text>
          </View>
          {evaluations
            .filter(({ tier }) => tier.regionName === regionName)
            .map((evaluation) => (
              <TierCell key={evaluation.tier.id} evaluation={evaluation} account={account} />
            ))}
        </Row>
      ))}
      <Text variant="small" color="textMuted" style={styles.legend}>
        Each tier shows the skills left to train or, once your levels are enough, the quests you
        haven’t ticked. While a requirement is unknown, it shows the tasks left.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  wrappedRow: { flexWrap: 'wrap', alignItems: 'stretch' },
  nameBesideCells: { flex: 1.5 },
  nameAboveCells: { width: '100%' },
  legend: { paddingTop: SPACING.sm },
});
