import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FavouriteButton } from '../../features/player/FavouriteButton';
import { formatShortCombatLevel } from '../../features/player/formatLevels';
import type { HiscoresRow } from '../../features/player/hiscoresRows';
import { getPlayerCombatLevel, getPlayerSkills } from '../../features/player/playerSkills';
import { StatGroup } from '../../features/player/StatGroup';
import { useDataAgeLabel } from '../../features/query/useDataAgeLabel';
import { useStaleDataLabel } from '../../features/query/useStaleDataLabel';
import { formatNumber, formatQuantity } from '../../game/quantity';
import { useHasStackedLayout, useHasTwoPanes, useScaledContentSize } from '../../ui/adaptiveLayout';
import { Card, Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { HiscoresResult } from './useHiscoresView';

/** From this width, "Combat at least" fits a third of the card. */
const MIN_LONG_LABEL_WIDTH = 390;

function useHasNarrowStats(): boolean {
  const { width } = useScaledContentSize();
  const hasTwoPanes = useHasTwoPanes();
  const isStacked = useHasStackedLayout();
  return hasTwoPanes || (width < MIN_LONG_LABEL_WIDTH && !isStacked);
}

interface PlayerSummaryProps {
  result: HiscoresResult;
  overall: HiscoresRow | undefined;
}

export function PlayerSummary({ result, overall }: PlayerSummaryProps): ReactNode {
  const { player, hiscores, query } = result;
  const isStale = useStaleDataLabel(query) !== null;
  const ageLabel = useDataAgeLabel(query);
  const combat = getPlayerCombatLevel(getPlayerSkills(hiscores));
  const hasNarrowStats = useHasNarrowStats();
  const hasTwoPanes = useHasTwoPanes();
  const stats = [
    { label: 'Total level', value: formatNumber(overall?.value) },
    combat.isLowerBound && !hasNarrowStats
      ? { label: 'Combat at least', value: String(combat.level) }
      : { label: 'Combat', value: formatShortCombatLevel(hiscores) },
    { label: 'Total XP', value: formatQuantity(overall?.xp) },
  ];
  return (
    <Card style={[styles.card, hasTwoPanes && styles.cardInPane]}>
      <Row style={styles.heading}>
        <Fill>
          <Text role="heading" variant="title">
            {player.name}
          </Text>
          <Text variant="small" color="textMuted">
            {`Rank\u00A0${formatNumber(overall?.rank)} · `}
            <Text variant="small" color={isStale ? 'accent' : 'textMuted'}>
              {ageLabel}
            </Text>
          </Text>
        </Fill>
        <FavouriteButton player={player} />
      </Row>
      <StatGroup stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, gap: SPACING.xs },
  cardInPane: { paddingVertical: SPACING.sm },
  heading: { marginRight: -SPACING.md },
});
