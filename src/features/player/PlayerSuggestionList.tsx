import searchIcon from '@iconify-icons/lucide/search';
import type { ReactNode } from 'react';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { cleanPlayerName, getPlayerNameError, normalizePlayerName } from '../../game/playerName';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconPlate } from '../../ui/IconPlate';
import { ListRow } from '../../ui/ListRow';
import { ListBody } from '../../ui/ListBody';
import { ScrollBody } from '../../ui/Screen';
import { clearRecentRecords, getValuesNewestFirst } from '../storage/recentRecords';
import { useCollection, useRecords } from '../storage/storageHooks';
import { useDefaultPlayer } from './defaultPlayer';
import { FavouriteButton } from './FavouriteButton';
import { useFavouritePlayers } from './favouritePlayers';
import { ModeIcon } from './ModeIcon';
import { getPlayerId, type Player } from './player';
import { rankPlayerSuggestions, type PlayerSuggestion } from './playerSuggestions';
import { recentPlayersCollection } from './recentPlayers';

const SOURCE_LABELS = { default: 'Your player', favourite: 'Favourite', recent: 'Recent' };

interface PlayerSuggestionListProps {
  draft: Player;
  /** A player who is already chosen. */
  excludedName?: string;
  /** Shown while there is neither a saved player nor a valid name. */
  emptyState: ReactNode;
  /** Shown below the players, or below `emptyState`. */
  footer?: ReactNode;
  onSelect: (player: Player) => void;
}

function useSuggestions(text: string): PlayerSuggestion[] {
  const defaultPlayer = useDefaultPlayer();
  const favourites = useFavouritePlayers();
  const recentPlayers = getValuesNewestFirst(useRecords(recentPlayersCollection));
  const suggestions: PlayerSuggestion[] = [
    ...(defaultPlayer ? [{ player: defaultPlayer, source: 'default' as const }] : []),
    ...favourites.map((player) => ({ player, source: 'favourite' as const })),
    ...recentPlayers.map((player) => ({ player, source: 'recent' as const })),
  ];
  return rankPlayerSuggestions(suggestions, text);
}

/** The typed name, then the default, favourite and recent players. */
export function PlayerSuggestionList({
  draft,
  excludedName = '',
  emptyState,
  footer,
  onSelect,
}: PlayerSuggestionListProps): ReactNode {
  const suggestions = useSuggestions(draft.name).filter(
    ({ player }) => normalizePlayerName(player.name) !== normalizePlayerName(excludedName),
  );
  const isDraftOffered =
    getPlayerNameError(draft.name) === null &&
    !suggestions.some(({ player }) => getPlayerId(player) === getPlayerId(draft));
  const recentPlayers = useCollection(recentPlayersCollection);
  const hasRecentPlayers = suggestions.some(({ source }) => source === 'recent');
  if (!isDraftOffered && suggestions.length === 0) {
    return (
      <ScrollBody>
        {emptyState}
        {footer}
      </ScrollBody>
    );
  }

  return (
    <ListBody
      data={suggestions}
      keyExtractor={({ player }) => getPlayerId(player)}
      ListHeaderComponent={
        isDraftOffered ? (
          <ListRow
            title={`Look up “${cleanPlayerName(draft.name)}”`}
            leading={
              <IconPlate>
                <Icon icon={searchIcon} color="text" />
              </IconPlate>
            }
            onPress={() => onSelect(draft)}
          />
        ) : null
      }
      ListFooterComponent={
        <>
          {footer}
          {hasRecentPlayers && (
            <Button
              variant="text"
              label="Clear recent players"
              onPress={() => clearRecentRecords(recentPlayers)}
            />
          )}
        </>
      }
      renderItem={({ item: { player, source } }) => (
        <ListRow
          title={player.name}
          subtitle={`${GAME_MODE_NAMES[player.mode]} · ${SOURCE_LABELS[source]}`}
          leading={<ModeIcon mode={player.mode} />}
          accessory={<FavouriteButton player={player} />}
          onPress={() => onSelect(player)}
        />
      )}
    />
  );
}
