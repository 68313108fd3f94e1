import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../../features/icons/ActivityIcon';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { getActivityName } from '../../features/player/activityMetrics';
import { formatChange, formatCount, formatNumber, formatQuantity } from '../../game/quantity';
import { getSkillName } from '../../game/skills';
import { getWikiSearchUrl } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import type { ActivityGain, SkillGain } from '../../services/TrackerApi';
import { getChangeColor } from '../../ui/figures';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** "▲ 8,615" for a climb, "▼ 982" for a fall, and a dash when unknown. */
export function formatRankChange(rankChange: number | null): string {
  if (rankChange === null || rankChange === 0) return formatNumber(rankChange);
  return `${rankChange > 0 ? '▲' : '▼'} ${formatNumber(Math.abs(rankChange))}`;
}

export function SkillGainRow({ gain }: { gain: SkillGain }): ReactNode {
  const { isCompact } = useTheme();
  const { skill, xpGained, levelsGained, rankChange } = gain;
  const xpText = formatChange(xpGained, isCompact ? formatQuantity : formatNumber);
  return (
    <ListRow
      title={getSkillName(skill)}
      subtitle={`Rank ${formatRankChange(rankChange)}`}
      leading={<SkillIcon skillId={skill} />}
      trailing={
        <View>
          <Text variant="strong" color={getChangeColor(xpGained)} align="right">
            {`${xpText} XP`}
          </Text>
          {levelsGained ? (
            <Text variant="small" color="accent" align="right">
              {`+${formatCount(levelsGained, 'level')}`}
            </Text>
          ) : null}
        </View>
      }
    />
  );
}

export function ActivityGainRow({ gain }: { gain: ActivityGain }): ReactNode {
  const { openUrl } = useToolHost();
  const { metric, isBoss, scoreGained } = gain;
  const name = getActivityName(metric);
  return (
    <ListRow
      title={name}
      leading={<ActivityIcon metric={metric} isBoss={isBoss} />}
      trailing={
        <Text variant="strong" color="positive">
          {isBoss ? `+${formatCount(scoreGained, 'kill')}` : formatChange(scoreGained)}
        </Text>
      }
      accessibilityHint="Opens the wiki page"
      onPress={isBoss ? () => openUrl(getWikiSearchUrl(name)) : undefined}
    />
  );
}
