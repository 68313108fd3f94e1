import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../services/runtime';
import {
  getCollection,
  type Collection,
  type CollectionDefinition,
  type StoredRecord,
} from './collection';
import { readDocument, updateDocument, type DocumentDefinition } from './document';

/** Returns the collection for writing; it causes no re-render. */
export function useCollection<Value>(definition: CollectionDefinition<Value>): Collection<Value> {
  return getCollection(useRuntime(), definition);
}

export function useRecords<Value>(
  definition: CollectionDefinition<Value>,
): readonly StoredRecord<Value>[] {
  const { subscribe, getRecords } = useCollection(definition);
  return useSyncExternalStore(subscribe, getRecords);
}

export function useRecord<Value>(
  definition: CollectionDefinition<Value>,
  id: string,
): Value | undefined {
  const { subscribe, get } = useCollection(definition);
  return useSyncExternalStore(subscribe, () => get(id));
}

export function useDocument<Value>(
  definition: DocumentDefinition<Value>,
): [Value, (changes: Partial<Value>) => boolean] {
  const runtime = useRuntime();
  const { subscribe } = getCollection(runtime, definition);
  const value = useSyncExternalStore(subscribe, () => readDocument(runtime, definition));
  const updateValue = useCallback(
    (changes: Partial<Value>) => updateDocument(runtime, definition, changes),
    [runtime, definition],
  );
  return [value, updateValue];
}
