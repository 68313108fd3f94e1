import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FavouriteButton } from '../../features/player/FavouriteButton';
import type { HiscoresRow } from '../../features/player/hiscoresRows';
import { getPlayerCombatLevel, getPlayerSkills } from '../../features/player/playerSkills';
import { StatGroup } from '../../features/player/StatGroup';
import { useDataAgeLabel } from '../../features/query/useDataAgeLabel';
import { useStaleDataLabel } from '../../features/query/useStaleDataLabel';
import { formatNumber, formatQuantity } from '../../game/quantity';
import { Card, Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { HiscoresResult } from './useHiscoresView';

interface PlayerSummaryProps {
  result: HiscoresResult;
  overall: HiscoresRow | undefined;
}

export function PlayerSummary({ result, overall }: PlayerSummaryProps): ReactNode {
  const { player, hiscores, query } = result;
  const isStale = useStaleDataLabel(query) !== null;
  const ageLabel = useDataAgeLabel(query);
  const combat = getPlayerCombatLevel(getPlayerSkills(hiscores));
  const stats = [
    { label: 'Total level', value: formatNumber(overall?.value) },
    { label: combat.isLowerBound ? 'Combat at least' : 'Combat', value: String(combat.level) },
    { label: 'Total XP', value: formatQuantity(overall?.xp) },
  ];
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Fill>
          <Text role="heading" variant="title">
            {player.name}
          </Text>
          <Text variant="small" color="textMuted">
            {`Rank ${formatNumber(overall?.rank)} · `}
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
  heading: { marginRight: -SPACING.md },
});
