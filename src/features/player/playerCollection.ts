import { useMemo } from 'react';
import {
  defineCollection,
  type CollectionConfig,
  type CollectionDefinition,
} from '../storage/collection';
import { useCollection, useRecords } from '../storage/storageHooks';
import { useDefaultPlayer } from './defaultPlayer';
import { getPlayerKey, PLAYER_COLLECTION_PREFIX } from './playerProgress';

/** Defines a collection whose record ids have the form `<playerKey>/<id>`. */
export function definePlayerCollection<Value>(
  config: CollectionConfig<Value>,
): CollectionDefinition<Value> {
  return defineCollection({ ...config, name: PLAYER_COLLECTION_PREFIX + config.name });
}

interface PlayerRecords<Value> {
  values: ReadonlyMap<string, Value>;
  put: (id: string, value: Value) => boolean;
  remove: (id: string) => void;
}

/** The default player's part of a per-player collection, with ids that omit the player key. */
export function usePlayerRecords<Value>(
  definition: CollectionDefinition<Value>,
): PlayerRecords<Value> {
  const idPrefix = `${getPlayerKey(useDefaultPlayer())}/`;
  const collection = useCollection(definition);
  const records = useRecords(definition);
  return useMemo(() => {
    const ownRecords = records.filter(({ id }) => id.startsWith(idPrefix));
    return {
      values: new Map(ownRecords.map(({ id, value }) => [id.slice(idPrefix.length), value])),
      put: (id, value) => collection.put(idPrefix + id, value),
      remove: (id) => collection.remove(idPrefix + id),
    };
  }, [collection, records, idPrefix]);
}
