import type { Runtime } from '../../services/runtime';
import {
  defineCollection,
  getCollection,
  type CollectionConfig,
  type CollectionDefinition,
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

export function readDocument<Value>(
  runtime: Runtime,
  definition: DocumentDefinition<Value>,
): Value {
  return getCollection(runtime, definition).get(DOCUMENT_ID) ?? definition.defaultValue;
}

/**
 * Merges `changes` into the document. Returns false when the write failed. An update that changes
 * nothing is skipped, because its new time would outrank a newer backup.
 */
export function updateDocument<Value>(
  runtime: Runtime,
  definition: DocumentDefinition<Value>,
  changes: Partial<Value>,
): boolean {
  const previousValue = readDocument(runtime, definition);
  const value = { ...previousValue, ...changes };
  if (JSON.stringify(value) === JSON.stringify(previousValue)) return true;
  return getCollection(runtime, definition).put(DOCUMENT_ID, value);
}
