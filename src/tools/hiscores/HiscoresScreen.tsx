import laurelsTrophyIcon from '@iconify-icons/game-icons/laurels-trophy';
import type { ReactNode } from 'react';
import { ModePicker } from '../../features/player/ModePicker';
import type { Player } from '../../features/player/player';
import { PlayerNameField } from '../../features/player/PlayerNameField';
import { PlayerSuggestionList } from '../../features/player/PlayerSuggestionList';
import { useHiscores } from '../../features/player/useHiscores';
import { usePlayerLookup, type PlayerLookup } from '../../features/player/usePlayerLookup';
import type { ToolProps } from '../../host/toolRoutes';
import { useToolHeader } from '../../host/useToolHeader';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { FullScreenResult } from './FullScreenResult';
import { HiscoresFallback } from './HiscoresFallback';
import { WindowResult } from './WindowResult';

function SearchBar({ lookup }: { lookup: PlayerLookup }): ReactNode {
  const { player, draft, setDraft, selectPlayer } = lookup;
  const changeMode = player ? selectPlayer : setDraft;
  return (
    <PlayerNameField
      name={draft.name}
      isSearching={player === null}
      onChangeName={(name) => setDraft({ ...draft, name })}
      onSubmit={() => selectPlayer(draft)}
    >
      <ModePicker mode={draft.mode} onSelect={(mode) => changeMode({ ...draft, mode })} />
    </PlayerNameField>
  );
}

function Suggestions({ lookup }: { lookup: PlayerLookup }): ReactNode {
  useToolHeader({ onBack: lookup.cancelSearch });
  return (
    <PlayerSuggestionList
      draft={lookup.draft}
      onSelect={lookup.selectPlayer}
      emptyState={
        <EmptyState
          icon={laurelsTrophyIcon}
          title="Look up any player"
          message="Type a name to see their levels, boss kills, clues and minigame scores."
        />
      }
    />
  );
}

export function HiscoresScreen({ params }: ToolProps<'hiscores'>): ReactNode {
  const { isCompact } = useTheme();
  const lookup = usePlayerLookup('hiscores', params);
  const query = useHiscores(lookup.player);

  function renderResult(player: Player): ReactNode {
    if (query.data === undefined) {
      return <HiscoresFallback player={player} query={query} onSelect={lookup.selectPlayer} />;
    }
    const result = { player, hiscores: query.data, query };
    if (!isCompact) return <FullScreenResult result={result} />;
    return (
      <WindowResult
        result={result}
        onChangePlayer={() => lookup.setDraft({ ...player, name: '' })}
      />
    );
  }

  const hasSearchBar = !isCompact || query.data === undefined;
  return (
    <Screen header={hasSearchBar && <SearchBar lookup={lookup} />}>
      {lookup.player ? renderResult(lookup.player) : <Suggestions lookup={lookup} />}
    </Screen>
  );
}
