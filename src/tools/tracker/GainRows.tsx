import { type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../../features/icons/ActivityIcon';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { getActivityName } from '../../features/player/activityMetrics';
import { formatChange, formatCount, formatNumber, formatQuantity } from '../../game/quantity';
import { getSkillName } from '../../game/skills';
import { getWikiSearchUrl } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import type { ActivityGain, SkillGain } from '../../services/TrackerApi';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import type { ColorName } from '../../ui/colors';
import { getChangeColor } from '../../ui/figures';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** "▲ 8,615" for a climb, "▼ 982" for a fall, and a dash when unknown. */
export function formatRankChange(rankChange: number | null): string {
  if (rankChange === null || rankChange === 0) return formatNumber(rankChange);
  return `${rankChange > 0 ? '▲' : '▼'} ${formatNumber(Math.abs(rankChange))}`;
}

interface GainRowProps extends ComponentProps<typeof ListRow> {
  subtitle?: string;
  gainText: string;
  gainColor: ColorName;
  levelText?: string | null;
}

/** The gain is beside the title, or below it with large text. */
function GainRow({
  gainText,
  gainColor,
  levelText,
  subtitle,
  ...rowProps
}: GainRowProps): ReactNode {
  const isStacked = useHasStackedLayout();
  const align = isStacked ? 'left' : 'right';
  const gain = (
    <Text variant="strong" color={gainColor} align={align}>
      {gainText}
    </Text>
  );
  if (isStacked) {
    const detailLines = [levelText, subtitle].map((line) => (line ? `\n${line}` : ''));
    return (
      <ListRow
        {...rowProps}
        lineCount={0}
        subtitle={
          <>
            {gain}
            {detailLines}
          </>
        }
      />
    );
  }
  const trailing = (
    <View>
      {gain}
      {levelText ? (
        <Text variant="small" color="accent" align="right">
          {levelText}
        </Text>
      ) : null}
    </View>
  );
  return <ListRow {...rowProps} subtitle={subtitle} trailing={trailing} />;
}

export function SkillGainRow({ gain }: { gain: SkillGain }): ReactNode {
  const { isCompact } = useTheme();
  const { skill, xpGained, levelsGained, rankChange } = gain;
  const xpText = formatChange(xpGained, isCompact ? formatQuantity : formatNumber);
  const levelText = levelsGained ? `+${formatCount(levelsGained, 'level')}` : null;
  return (
    <GainRow
      title={getSkillName(skill)}
      subtitle={`Rank change ${formatRankChange(rankChange)}`}
      leading={<SkillIcon skillId={skill} />}
      gainText={`${xpText} XP`}
      gainColor={getChangeColor(xpGained)}
      levelText={levelText}
    />
  );
}

export function ActivityGainRow({ gain }: { gain: ActivityGain }): ReactNode {
  const { openUrl } = useToolHost();
  const { metric, isBoss, scoreGained } = gain;
  const name = getActivityName(metric);
  return (
    <GainRow
      title={name}
      leading={<ActivityIcon metric={metric} isBoss={isBoss} />}
      gainText={isBoss ? `+${formatCount(scoreGained, 'kill')}` : formatChange(scoreGained)}
      gainColor="positive"
      accessibilityHint="Opens the wiki page"
      onPress={isBoss ? () => openUrl(getWikiSearchUrl(name)) : undefined}
    />
  );
}
