import progressionIcon from '@iconify-icons/game-icons/progression';
import type { ReactNode } from 'react';
import { getPlayerId } from '../../features/player/player';
import { PlayerNameField } from '../../features/player/PlayerNameField';
import { PlayerSuggestionList } from '../../features/player/PlayerSuggestionList';
import { usePlayerLookup } from '../../features/player/usePlayerLookup';
import type { ToolProps } from '../../host/toolRoutes';
import { useToolHeader } from '../../host/useToolHeader';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { PlayerGains } from './PlayerGains';

export function TrackerTool({ params }: ToolProps<'tracker'>): ReactNode {
  const { isCompact } = useTheme();
  const { player, draft, setDraft, cancelSearch, selectPlayer } = usePlayerLookup(
    'tracker',
    params,
  );
  useToolHeader({ onBack: cancelSearch });
  // The tracker has one record of each name, so a typed name needs no mode.
  const changeName = (name: string): void =>
    setDraft(name === draft.name ? draft : { name, mode: 'normal' });

  const nameField = (
    <PlayerNameField
      name={draft.name}
      isSearching={player === null}
      onChangeName={changeName}
      onSubmit={() => selectPlayer(draft)}
    />
  );
  return (
    <Screen header={(!isCompact || player === null) && nameField}>
      {player ? (
        <PlayerGains
          key={getPlayerId(player)}
          player={player}
          onChangePlayer={() => changeName('')}
        />
      ) : (
        <PlayerSuggestionList
          draft={draft}
          onSelect={selectPlayer}
          emptyState={
            <EmptyState
              icon={progressionIcon}
              title="See a player’s progress"
              message="Type a name for their XP, levels and boss kills over a day, week, month or year."
            />
          }
        />
      )}
    </Screen>
  );
}
