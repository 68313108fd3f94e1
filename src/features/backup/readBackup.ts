import { ValidationError } from 'yup';
import type { PickedFile } from '../../services/BackupFiles';
import type { CollectionDefinition } from '../storage/collection';
import { DOCUMENT_ID, isDocument } from '../storage/document';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  type Backup,
  type BackupCollection,
  type BackupFile,
  type BackupRecord,
} from './backupFormat';
import { upgradeVersion1Backup } from './upgradeVersion1Backup';

const NEWER_VERSION_MESSAGE =
  'This backup is from a newer version of Runeside. Update the app, then import it.';
const WRONG_FILE_MESSAGE =
  'This file isn’t a Runeside backup. Choose the .json file that Export made.';

function decodeText(bytes: Uint8Array): string {
  try {
    // The decoder drops a byte order mark. `fatal` keeps another encoding from garbling a note.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError(
      'This file isn’t UTF-8 text. If it is a backup that you edited, save it as UTF-8.',
    );
  }
}

function parseJson(text: string): Partial<BackupFile> | null {
  try {
    return JSON.parse(text) as Partial<BackupFile> | null;
  } catch {
    throw new BackupError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is incomplete or damaged: it isn’t valid JSON. Undo any edits to it, or export it again.'
        : WRONG_FILE_MESSAGE,
    );
  }
}

function createFieldError(fieldName: string, location: string): BackupError {
  return new BackupError(`This backup is damaged: “${fieldName}” in ${location} can’t be read.`);
}

/** The name of the first invalid field of `record`, or null when it is valid. */
function findInvalidField(
  definition: CollectionDefinition<unknown>,
  record: BackupRecord,
): string | null {
  if (typeof record.id !== 'string' || (isDocument(definition) && record.id !== DOCUMENT_ID))
    return 'id';
  if (record.version !== definition.version) return 'version';
  if (!Number.isFinite(record.updatedAtMs)) return 'updatedAtMs';
  if (!Object.values(record.fieldUpdatedAtMs ?? {}).every(Number.isFinite))
    return 'fieldUpdatedAtMs';
  if (record.value === undefined) return 'value';
  try {
    definition.schema.validateSync(record.value, { strict: true });
    return null;
  } catch (error) {
    return ValidationError.isError(error) && error.path ? error.path : 'value';
  }
}

function validateRecords(
  { definition, label }: BackupCollection,
  records: unknown,
): BackupRecord[] {
  if (!Array.isArray(records))
    throw new BackupError(`This backup is damaged: “${label}” isn’t a list.`);
  const ids = new Set<string>();
  return (records as (BackupRecord | null)[]).map((record, index) => {
    const location = `entry ${index + 1} of “${label}”`;
    if (record === null || ids.has(record.id)) throw createFieldError('id', location);
    if (record.version > definition.version) throw new BackupError(NEWER_VERSION_MESSAGE);
    const invalidField = findInvalidField(definition, record);
    if (invalidField !== null) throw createFieldError(invalidField, location);
    ids.add(record.id);
    return record;
  });
}

/** Reads and validates a whole backup file. Rejects with a `BackupError` that names the cause. */
export async function readBackup(
  file: PickedFile,
  backupCollections: readonly BackupCollection[],
): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `This file is larger than ${MAX_BACKUP_BYTES / 1_000_000} MB, the limit for a backup.`,
    );
  }
  const { format, version, exportedAtMs, collections } =
    parseJson(decodeText(await file.readBytes())) ?? {};
  if (format !== BACKUP_FORMAT) throw new BackupError(WRONG_FILE_MESSAGE);
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new BackupError(NEWER_VERSION_MESSAGE);
  if (version !== 1 && version !== BACKUP_VERSION) throw createFieldError('version', 'its header');
  if (typeof exportedAtMs !== 'number') throw createFieldError('exportedAtMs', 'its header');
  if (typeof collections !== 'object' || !collections) {
    throw createFieldError('collections', 'its header');
  }

  const backup = {
    exportedAtMs,
    collections: Object.entries(collections).map(([name, records]) => {
      const collection = backupCollections.find(({ definition }) => definition.name === name);
      // Skipping an unknown collection would silently drop the player's data.
      if (collection === undefined) throw new BackupError(NEWER_VERSION_MESSAGE);
      return { collection, records: validateRecords(collection, records) };
    }),
  };
  return version === 1 ? upgradeVersion1Backup(backup) : backup;
}
