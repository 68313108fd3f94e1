import type { FieldTimes, StoredRecord } from '../storage/collection';
import { getFieldTimes, type DocumentDefinition } from '../storage/document';

type Fields = Record<string, unknown>;

/**
 * Takes each field from the side that changed it last; a tie keeps `local`. A field that one side
 * never changed therefore does not replace the other side's choice. `linkedFields` come from one side.
 */
export function mergeDocument(
  definition: DocumentDefinition<unknown>,
  linkedFields: readonly string[],
  local: StoredRecord<unknown>,
  imported: StoredRecord<unknown>,
): StoredRecord<unknown> {
  const localTimes = getFieldTimes(local);
  const importedTimes = getFieldTimes(imported);

  function getChangeTime(times: FieldTimes, field: string): number {
    const fields = linkedFields.includes(field) ? linkedFields : [field];
    return Math.max(...fields.map((name) => times[name] ?? -Infinity));
  }

  const value = { ...(local.value as Fields) };
  const fieldUpdatedAtMs = { ...localTimes };
  for (const field of Object.keys(definition.defaultValue as Fields)) {
    const importedTimeMs = getChangeTime(importedTimes, field);
    if (importedTimeMs <= getChangeTime(localTimes, field)) continue;
    value[field] = (imported.value as Fields)[field];
    fieldUpdatedAtMs[field] = importedTimeMs;
  }
  const updatedAtMs = Math.max(local.updatedAtMs, imported.updatedAtMs);
  return { id: local.id, updatedAtMs, fieldUpdatedAtMs, value };
}
