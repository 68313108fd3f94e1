import type { PickedFile } from '../../services/BackupFiles';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  type BackupCollection,
  type BackupFile,
  type BackupRecord,
} from './backupFormat';

const NEWER_VERSION_MESSAGE =
  'This backup is from a newer version of Runeside. Update the app, then import it.';
const WRONG_FILE_MESSAGE =
  'This file isn’t a Runeside backup. Choose the .json file that Export made.';

export interface Backup {
  exportedAtMs: number;
  collections: { collection: BackupCollection; records: BackupRecord[] }[];
}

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
        ? 'This backup is incomplete or damaged. Export it again.'
        : WRONG_FILE_MESSAGE,
    );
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
    if (record !== null && record.version > definition.version)
      throw new BackupError(NEWER_VERSION_MESSAGE);
    const isValid =
      typeof record?.id === 'string' &&
      !ids.has(record.id) &&
      record.version === definition.version &&
      Number.isFinite(record.updatedAtMs) &&
      definition.schema.isValidSync(record.value, { strict: true });
    if (!isValid)
      throw new BackupError(
        `This backup is damaged: entry ${index + 1} of “${label}” can’t be read.`,
      );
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
  if (
    version !== BACKUP_VERSION ||
    typeof exportedAtMs !== 'number' ||
    typeof collections !== 'object' ||
    !collections
  ) {
    throw new BackupError('This backup is damaged: its header can’t be read.');
  }

  return {
    exportedAtMs,
    collections: Object.entries(collections).map(([name, records]) => {
      const collection = backupCollections.find(({ definition }) => definition.name === name);
      // Skipping an unknown collection would silently drop the player's data.
      if (collection === undefined) throw new BackupError(NEWER_VERSION_MESSAGE);
      return { collection, records: validateRecords(collection, records) };
    }),
  };
}
