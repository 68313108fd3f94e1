import chevronDownIcon from '@iconify-icons/lucide/chevron-down';
import userIcon from '@iconify-icons/lucide/user-round';
import type { ReactNode } from 'react';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useDataAgeLabel } from '../query/useDataAgeLabel';
import { setDefaultPlayer, useDefaultPlayer } from './defaultPlayer';
import { describeHiscoresStatus } from './describeHiscoresStatus';
import { readFavouritePlayers } from './favouritePlayers';
import { getPlayerId } from './player';
import { usePlayerProfile, type PlayerProfile } from './usePlayerProfile';

const OTHER_PLAYER_OPTION = { value: 'other', label: 'Another player…' };

function useProfileStatus({ player, query }: PlayerProfile): string {
  const ageLabel = useDataAgeLabel(query);
  if (player === null) return 'Uses your levels and saves your progress';
  if (query.data !== undefined) return `${GAME_MODE_NAMES[player.mode]} · ${ageLabel}`;
  return describeHiscoresStatus(query);
}

/** Returns a function that lets the player switch the default player to a favourite, or type one. */
export function usePlayerSwitch(): () => Promise<void> {
  const runtime = useRuntime();
  const { requestChoice, navigateToTool } = useToolHost();
  const player = useDefaultPlayer();

  return async function switchPlayer() {
    const favourites = readFavouritePlayers(runtime);
    const options = favourites.map((favourite) => ({
      value: getPlayerId(favourite),
      label: favourite.name,
      description: GAME_MODE_NAMES[favourite.mode],
    }));
    const choice =
      options.length === 0
        ? OTHER_PLAYER_OPTION.value
        : await requestChoice({
            title: 'Your player',
            options: [...options, OTHER_PLAYER_OPTION],
            selectedValue: player ? getPlayerId(player) : undefined,
          });
    const favourite = favourites.find((candidate) => getPlayerId(candidate) === choice);
    if (favourite) setDefaultPlayer(runtime, favourite);
    else if (choice !== null)
      navigateToTool({ toolId: 'hiscores', params: { view: 'default-player' } });
  };
}

/** Shows whose levels a tool uses, and switches to another player. */
export function PlayerPicker(): ReactNode {
  const profile = usePlayerProfile();
  const switchPlayer = usePlayerSwitch();
  return (
    <Card isPadded={false}>
      <ListRow
        title={profile.player?.name ?? 'Set your player'}
        subtitle={useProfileStatus(profile)}
        lineCount={0}
        leading={<Icon icon={userIcon} color="accent" />}
        trailing={<Icon icon={chevronDownIcon} size={18} />}
        onPress={() => void switchPlayer()}
      />
    </Card>
  );
}
