import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FavouriteButton } from '../../features/player/FavouriteButton';
import type { HiscoresRow } from '../../features/player/hiscoresRows';
import { getPlayerCombatLevel, getPlayerSkills } from '../../features/player/playerSkills';
import { useDataAgeLabel } from '../../features/query/useDataAgeLabel';
import { formatNumber, formatQuantity } from '../../game/quantity';
import { Stat } from '../../ui/figures';
import { Card, Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useHasWideLayout } from './useHasWideLayout';
import type { HiscoresResult } from './useHiscoresView';

interface PlayerSummaryProps {
  result: HiscoresResult;
  overall: HiscoresRow | undefined;
}

export function PlayerSummary({ result, overall }: PlayerSummaryProps): ReactNode {
  const { player, hiscores, query } = result;
  const hasWideLayout = useHasWideLayout();
  const ageLabel = useDataAgeLabel(query);
  const combat = getPlayerCombatLevel(getPlayerSkills(hiscores));
  const stats = (
    <Row style={[styles.stats, hasWideLayout && styles.inlineStats]}>
      <Stat label="Total level" value={formatNumber(overall?.value)} />
      <Stat
        label={combat.isLowerBound ? 'Combat at least' : 'Combat'}
        value={String(combat.level)}
      />
      <Stat label="Total XP" value={formatQuantity(overall?.xp)} />
    </Row>
  );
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
        {hasWideLayout && stats}
        <FavouriteButton player={player} />
      </Row>
      {!hasWideLayout && stats}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, gap: SPACING.xs },
  heading: { marginRight: -SPACING.md },
  stats: { alignItems: 'flex-end' },
  inlineStats: { flex: 1 },
});
