import { useMemo } from 'react';
import { defineCollection } from '../storage/collection';
import { useCollection, useRecord, useRecords } from '../storage/storageHooks';
import { getPlayerId, playerSchema, type Player } from './player';

/** Keyed by `getPlayerId`. */
export const favouritePlayersCollection = defineCollection<Player>({
  name: 'favourite-players',
  version: 1,
  schema: playerSchema,
});

/** In the order in which they were added. */
export function useFavouritePlayers(): Player[] {
  const records = useRecords(favouritePlayersCollection);
  return useMemo(
    () =>
      [...records]
        .sort((first, second) => first.updatedAtMs - second.updatedAtMs)
        .map(({ value }) => value),
    [records],
  );
}

export function useFavouriteToggle(player: Player): [isFavourite: boolean, toggle: () => void] {
  const id = getPlayerId(player);
  const favourites = useCollection(favouritePlayersCollection);
  const isFavourite = useRecord(favouritePlayersCollection, id) !== undefined;
  return [isFavourite, () => (isFavourite ? favourites.remove(id) : favourites.put(id, player))];
}
