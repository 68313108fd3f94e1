import type { Runtime } from '../../services/runtime';
import {
  defineCollection,
  getCollection,
  type CollectionConfig,
  type CollectionDefinition,
  type FieldTimes,
  type StoredRecord,
} from './collection';

export const DOCUMENT_ID = 'default';

/** A collection with exactly one record, such as the settings. */
export interface DocumentDefinition<Value> extends CollectionDefinition<Value> {
  defaultValue: Value;
}

export function defineDocument<Value extends object>(
  config: CollectionConfig<Value> & { defaultValue: Value },
): DocumentDefinition<Value> {
  return { ...defineCollection(config), defaultValue: config.defaultValue };
}

export function isDocument(
  definition: CollectionDefinition<unknown>,
): definition is DocumentDefinition<unknown> {
  return 'defaultValue' in definition;
}

export function readDocument<Value>(
  runtime: Runtime,
  definition: DocumentDefinition<Value>,
): Value {
  return getCollection(runtime, definition).get(DOCUMENT_ID) ?? definition.defaultValue;
}

function listChangedFields<Value>(previousValue: Value, value: Value): string[] {
  const fields = Object.keys(value as object) as (keyof Value & string)[];
  return fields.filter(
    (field) => JSON.stringify(value[field]) !== JSON.stringify(previousValue[field]),
  );
}

function assignTime(fields: string[], timeMs: number): FieldTimes {
  return Object.fromEntries(fields.map((field) => [field, timeMs]));
}

/**
 * When each field last changed; a field that never changed is absent. In a record without field
 * times, every field counts as changed at `updatedAtMs`.
 */
export function getFieldTimes({
  updatedAtMs,
  fieldUpdatedAtMs,
  value,
}: StoredRecord<unknown>): FieldTimes {
  return fieldUpdatedAtMs ?? assignTime(Object.keys(value as object), updatedAtMs);
}

/**
 * Merges `changes` into the document. Returns false when the write failed. Only a field whose value
 * changes gets a new time, because that time outranks an older backup.
 */
export function updateDocument<Value>(
  runtime: Runtime,
  definition: DocumentDefinition<Value>,
  changes: Partial<Value>,
): boolean {
  const previousValue = readDocument(runtime, definition);
  const value = { ...previousValue, ...changes };
  const changedFields = listChangedFields(previousValue, value);
  if (changedFields.length === 0) return true;

  const collection = getCollection(runtime, definition);
  const previousRecord = collection.getRecords().find(({ id }) => id === DOCUMENT_ID);
  return collection.put(DOCUMENT_ID, value, {
    ...(previousRecord && getFieldTimes(previousRecord)),
    ...assignTime(changedFields, Date.now()),
  });
}
