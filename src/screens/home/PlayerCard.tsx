import chevronRightIcon from '@iconify-icons/lucide/chevron-right';
import switchIcon from '@iconify-icons/lucide/chevrons-up-down';
import userPlusIcon from '@iconify-icons/lucide/user-round-plus';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { describeHiscoresStatus } from '../../features/player/describeHiscoresStatus';
import { formatLevelSummary } from '../../features/player/formatLevels';
import { OVERALL_ID } from '../../features/player/hiscoresRows';
import type { Player } from '../../features/player/player';
import { usePlayerSwitch } from '../../features/player/PlayerPicker';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { useStaleDataLabel } from '../../features/query/useStaleDataLabel';
import { getTotalGain, isTrackedMode } from '../../features/tracker/gains';
import { useGains } from '../../features/tracker/trackerQueries';
import { formatChange, formatQuantity } from '../../game/quantity';
import { useToolHost } from '../../host/ToolHost';
import type { Hiscores } from '../../services/HiscoresApi';
import { useScaledContentSize } from '../../ui/adaptiveLayout';
import { getChangeColor } from '../../ui/figures';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconPlate } from '../../ui/IconPlate';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

/** On a narrower screen the week's gain goes below the name and the levels. */
const MIN_TRAILING_GAIN_WIDTH = 360;

/** Null when the tracker has no current figure: a saved one may be of an earlier week. */
function useWeeklyXpGain(player: Player): number | null {
  const query = useGains(isTrackedMode(player.mode) ? player.name : null, 'week');
  const isStale = useStaleDataLabel(query) !== null;
  return query.data?.coverage && !isStale ? getTotalGain(query.data).xpGained : null;
}

function formatXpGain(xpGained: number): string {
  return `${formatChange(xpGained, formatQuantity)} XP`;
}

function WeeklyGain({ xpGained }: { xpGained: number }): ReactNode {
  return (
    <View>
      <Text variant="strong" color={getChangeColor(xpGained)} align="right">
        {formatXpGain(xpGained)}
      </Text>
      <Text variant="small" color="textMuted" align="right">
        this week
      </Text>
    </View>
  );
}

function PlayerRow({
  player,
  query,
}: {
  player: Player;
  query: UseQueryResult<Hiscores>;
}): ReactNode {
  const { navigateToTool } = useToolHost();
  const switchPlayer = usePlayerSwitch();
  const staleDataLabel = useStaleDataLabel(query);
  const status = query.data ? formatLevelSummary(query.data) : describeHiscoresStatus(query);
  const xpGained = useWeeklyXpGain(player);
  const isGainTrailing = useScaledContentSize().width >= MIN_TRAILING_GAIN_WIDTH;
  const subtitle = (
    <>
      {status}
      {xpGained !== null && !isGainTrailing && (
        <Text
          variant="smallStrong"
          color={getChangeColor(xpGained)}
        >{`\n${formatXpGain(xpGained)} this week`}</Text>
      )}
      {staleDataLabel !== null && `\n${staleDataLabel}`}
    </>
  );
  return (
    <ListRow
      title={player.name}
      subtitle={subtitle}
      lineCount={0}
      leading={<SkillIcon skillId={OVERALL_ID} />}
      trailing={xpGained !== null && isGainTrailing && <WeeklyGain xpGained={xpGained} />}
      accessory={
        <IconButton icon={switchIcon} label="Switch player" onPress={() => void switchPlayer()} />
      }
      onPress={() => navigateToTool({ toolId: 'hiscores', params: player })}
    />
  );
}

function InvitationRow(): ReactNode {
  const switchPlayer = usePlayerSwitch();
  return (
    <ListRow
      title="Set your player"
      subtitle="Your levels then fill in every tool"
      leading={
        <IconPlate>
          <Icon icon={userPlusIcon} color="accent" />
        </IconPlate>
      }
      trailing={<Icon icon={chevronRightIcon} size={18} />}
      onPress={() => void switchPlayer()}
    />
  );
}

/** The default player's levels and this week's XP, or an invitation to set a player. */
export function PlayerCard(): ReactNode {
  const { player, query } = usePlayerProfile();
  return (
    <Card isPadded={false}>
      {player ? <PlayerRow player={player} query={query} /> : <InvitationRow />}
    </Card>
  );
}
