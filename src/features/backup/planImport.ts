import type { Runtime } from '../../services/runtime';
import { getCollection, serializeRecord, type StoredRecord } from '../storage/collection';
import { isDocument } from '../storage/document';
import type { Backup, BackupCollection } from './backupFormat';
import { mergeDocument } from './mergeDocument';

export type MergeOutcome = 'added' | 'updated' | 'keptBoth' | 'unchanged';

export interface ImportPlan {
  /** The text to store under each key, in a safe order: a copy precedes the record that it preserves. */
  writes: [key: string, text: string][];
  /** The number of records of each outcome, by collection label. */
  counts: Map<string, Record<MergeOutcome, number>>;
}

type LocalRecords = ReadonlyMap<string, StoredRecord<unknown>>;

interface Merge {
  outcome: MergeOutcome;
  recordsToWrite: StoredRecord<unknown>[];
}

function mergeRecord(
  collection: BackupCollection,
  localRecords: LocalRecords,
  imported: StoredRecord<unknown>,
): Merge {
  const local = localRecords.get(imported.id);
  if (local === undefined) return { outcome: 'added', recordsToWrite: [imported] };

  const isImportedNewer = imported.updatedAtMs > local.updatedAtMs;
  if (collection.isConflict?.(local.value as never, imported.value as never)) {
    const older = isImportedNewer ? local : imported;
    // The copy's id derives from the older version, so a second import adds no second copy. The copy
    // is merged too, because a record with that id may exist and hold another text.
    const copy = { ...older, id: `${older.id}-${older.updatedAtMs}` };
    const { recordsToWrite } = mergeRecord(collection, localRecords, copy);
    if (isImportedNewer) recordsToWrite.push(imported);
    return { outcome: recordsToWrite.length > 0 ? 'keptBoth' : 'unchanged', recordsToWrite };
  }
  const { definition, linkedFields = [] } = collection;
  const newer = isImportedNewer ? imported : local;
  const merged = isDocument(definition)
    ? mergeDocument(definition, linkedFields, local, imported)
    : newer;
  return JSON.stringify(merged.value) !== JSON.stringify(local.value)
    ? { outcome: 'updated', recordsToWrite: [merged] }
    : { outcome: 'unchanged', recordsToWrite: [] };
}

/**
 * Merges `backup` with the stored data, and changes nothing. The newer version of a record wins; in a
 * document, that of each field.
 */
export function planImport(runtime: Runtime, backup: Backup): ImportPlan {
  const plan: ImportPlan = { writes: [], counts: new Map() };
  for (const { collection, records } of backup.collections) {
    const { definition, label } = collection;
    const localRecords = new Map(
      getCollection<unknown>(runtime, definition)
        .getRecords()
        .map((record) => [record.id, record]),
    );
    for (const imported of records) {
      const { outcome, recordsToWrite } = mergeRecord(collection, localRecords, imported);
      const counts = plan.counts.get(label) ?? { added: 0, updated: 0, keptBoth: 0, unchanged: 0 };
      plan.counts.set(label, { ...counts, [outcome]: counts[outcome] + 1 });
      for (const record of recordsToWrite) {
        const { id, updatedAtMs, value, fieldUpdatedAtMs } = record;
        localRecords.set(id, record);
        plan.writes.push([
          `${definition.name}/${id}`,
          serializeRecord(definition.version, updatedAtMs, value, fieldUpdatedAtMs),
        ]);
      }
    }
  }
  return plan;
}
