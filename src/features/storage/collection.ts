import type { Schema } from 'yup';
import type { Runtime, SingletonFactory } from '../../services/runtime';
import { moveToRecovery, readUserValues, writeUserValue } from './userStorageWrites';

export interface CollectionConfig<Value> {
  /** A record's storage key is `<name>/<id>`. */
  name: string;
  /** The format version of each record. Raising it requires a migration in `parseRecord`. */
  version: number;
  schema: Schema<Value>;
}

/** When each field of a value last changed, by field name. */
export type FieldTimes = Record<string, number>;

export interface StoredRecord<Value> {
  id: string;
  updatedAtMs: number;
  /** Only a document has it, and may lack it. Read it through `getFieldTimes`. */
  fieldUpdatedAtMs?: FieldTimes;
  value: Value;
}

/** User data with one storage key per record. Every write is synchronous with the call. */
export interface Collection<Value> {
  get: (id: string) => Value | undefined;
  /** In no defined order. The array keeps its identity until the collection changes. */
  getRecords: () => readonly StoredRecord<Value>[];
  /** Returns false when the write failed. The value then stays in memory and a banner offers a retry. */
  put: (id: string, value: Value, fieldUpdatedAtMs?: FieldTimes) => boolean;
  remove: (id: string) => void;
  /** Reads the records again, after their storage keys were changed directly. */
  reload: () => void;
  subscribe: (listener: () => void) => () => void;
}

export interface CollectionDefinition<Value> extends CollectionConfig<Value> {
  createCollection: SingletonFactory<Collection<Value>>;
}

export function serializeRecord(
  version: number,
  updatedAtMs: number,
  value: unknown,
  fieldUpdatedAtMs?: FieldTimes,
): string {
  return JSON.stringify({ version, updatedAtMs, fieldUpdatedAtMs, value });
}

function parseRecord<Value>(
  { name, version, schema }: CollectionConfig<Value>,
  id: string,
  text: string,
): StoredRecord<Value> {
  const stored = JSON.parse(text) as Omit<StoredRecord<unknown>, 'id'> & { version: number };
  const { updatedAtMs, fieldUpdatedAtMs } = stored;
  if (stored.version !== version || !Number.isFinite(updatedAtMs) || stored.value === undefined) {
    throw new TypeError(`Record ${name}/${id} is not a version ${version} record`);
  }
  const value = schema.validateSync(stored.value, { strict: true });
  return { id, updatedAtMs, fieldUpdatedAtMs, value };
}

/** The collections that have been read so far. */
function createOpenCollections(): Set<Pick<Collection<unknown>, 'reload'>> {
  return new Set();
}

function createCollection<Value>(
  runtime: Runtime,
  config: CollectionConfig<Value>,
): Collection<Value> {
  const keyPrefix = `${config.name}/`;
  const records = new Map<string, StoredRecord<Value>>();
  const listeners = new Set<() => void>();
  let recordList: readonly StoredRecord<Value>[] | null = null;

  function notifyListeners(): void {
    recordList = null;
    listeners.forEach((listener) => listener());
  }

  const collection: Collection<Value> = {
    get: (id) => records.get(id)?.value,
    getRecords: () => (recordList ??= [...records.values()]),
    put(id, value, fieldUpdatedAtMs) {
      config.schema.validateSync(value, { strict: true });
      const updatedAtMs = Date.now();
      records.set(id, { id, updatedAtMs, fieldUpdatedAtMs, value });
      const text = serializeRecord(config.version, updatedAtMs, value, fieldUpdatedAtMs);
      const isSaved = writeUserValue(runtime, keyPrefix + id, text);
      notifyListeners();
      return isSaved;
    },
    remove(id) {
      if (!records.delete(id)) return;
      writeUserValue(runtime, keyPrefix + id, null);
      notifyListeners();
    },
    reload() {
      records.clear();
      for (const [key, text] of readUserValues(runtime, keyPrefix)) {
        const id = key.slice(keyPrefix.length);
        try {
          records.set(id, parseRecord(config, id, text));
        } catch {
          moveToRecovery(runtime, key, text);
        }
      }
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  collection.reload();
  runtime.getSingleton(createOpenCollections).add(collection);
  return collection;
}

export function defineCollection<Value>(
  config: CollectionConfig<Value>,
): CollectionDefinition<Value> {
  return { ...config, createCollection: (runtime) => createCollection(runtime, config) };
}

/** Reads the collection from storage on first use. */
export function getCollection<Value>(
  runtime: Runtime,
  definition: CollectionDefinition<Value>,
): Collection<Value> {
  return runtime.getSingleton(definition.createCollection);
}

export function reloadCollections(runtime: Runtime): void {
  runtime.getSingleton(createOpenCollections).forEach((collection) => collection.reload());
}
