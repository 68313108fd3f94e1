import { useMemo } from 'react';
import { usePlayerRecords } from '../player/playerCollection';
import type { CollectionDefinition } from '../storage/collection';

interface PlayerTicks {
  tickedIds: ReadonlySet<string>;
  setTicked: (id: string, isTicked: boolean) => void;
}

/** The default player's part of a per-player collection that has one record per ticked id. */
export function usePlayerTicks(definition: CollectionDefinition<boolean>): PlayerTicks {
  const { values, put, remove } = usePlayerRecords(definition);
  return useMemo(
    () => ({
      tickedIds: new Set(values.keys()),
      setTicked: (id, isTicked) => (isTicked ? put(id, true) : remove(id)),
    }),
    [values, put, remove],
  );
}
