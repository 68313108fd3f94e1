import { useMemo } from 'react';
import { defineCollection } from '../storage/collection';
import { useRecords } from '../storage/storageHooks';
import { playerSchema, type Player } from './player';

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
