import { useMemo } from 'react';
import type { Runtime } from '../../services/runtime';
import { defineCollection, getCollection, type StoredRecord } from '../storage/collection';
import { useCollection, useRecord, useRecords } from '../storage/storageHooks';
import { getPlayerId, playerSchema, type Player } from './player';

/** Keyed by `getPlayerId`. */
export const favouritePlayersCollection = defineCollection<Player>({
  name: 'favourite-players',
  version: 1,
  schema: playerSchema,
});

/** In the order in which they were added. */
function sortFavourites(records: readonly StoredRecord<Player>[]): Player[] {
  return [...records]
    .sort((first, second) => first.updatedAtMs - second.updatedAtMs)
    .map(({ value }) => value);
}

export function readFavouritePlayers(runtime: Runtime): Player[] {
  return sortFavourites(getCollection(runtime, favouritePlayersCollection).getRecords());
}

export function useFavouritePlayers(): Player[] {
  const records = useRecords(favouritePlayersCollection);
  return useMemo(() => sortFavourites(records), [records]);
}

export function useFavouriteToggle(player: Player): [isFavourite: boolean, toggle: () => void] {
  const id = getPlayerId(player);
  const favourites = useCollection(favouritePlayersCollection);
  const isFavourite = useRecord(favouritePlayersCollection, id) !== undefined;
  return [isFavourite, () => (isFavourite ? favourites.remove(id) : favourites.put(id, player))];
}
