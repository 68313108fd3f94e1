import type { Collection, StoredRecord } from './collection';

/** The values of `records`, with the most recently written first. */
export function getValuesNewestFirst<Value>(records: readonly StoredRecord<Value>[]): Value[] {
  return sortNewestFirst(records).map(({ value }) => value);
}

function sortNewestFirst<Value>(records: readonly StoredRecord<Value>[]): StoredRecord<Value>[] {
  return [...records].sort((first, second) => first.updatedAtMs - second.updatedAtMs).reverse();
}

/** Writes a record, then removes the oldest records beyond `maxRecordCount`. */
export function putRecentRecord<Value>(
  collection: Collection<Value>,
  id: string,
  value: Value,
  maxRecordCount: number,
): void {
  collection.put(id, value);
  // After the clock was set back, the written record can have the oldest time.
  const otherRecords = collection.getRecords().filter((record) => record.id !== id);
  for (const record of sortNewestFirst(otherRecords).slice(maxRecordCount - 1)) {
    collection.remove(record.id);
  }
}

export function clearRecentRecords<Value>(collection: Collection<Value>): void {
  for (const { id } of collection.getRecords()) collection.remove(id);
}
