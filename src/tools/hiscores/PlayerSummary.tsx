import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FavouriteButton } from '../../features/player/FavouriteButton';
import { formatCombatLevel } from '../../features/player/formatLevels';
import type { HiscoresRow } from '../../features/player/hiscoresRows';
import { useDataAgeLabel } from '../../features/query/useDataAgeLabel';
import { formatNumber, formatQuantity } from '../../game/quantity';
import { Stat } from '../../ui/figures';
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
  const ageLabel = useDataAgeLabel(query);
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Fill>
          <Text role="heading" variant="title">
            {player.name}
          </Text>
          <Text variant="small" color="textMuted">
            {`Rank ${formatNumber(overall?.rank)} · ${ageLabel}`}
          </Text>
        </Fill>
        <FavouriteButton player={player} />
      </Row>
      <Row style={styles.stats}>
        <Stat label="Total level" value={formatNumber(overall?.value)} />
        <Stat label="Combat" value={formatCombatLevel(hiscores)} />
        <Stat label="Total XP" value={formatQuantity(overall?.xp)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, gap: SPACING.xs },
  heading: { marginRight: -SPACING.md },
  stats: { alignItems: 'flex-end' },
});
