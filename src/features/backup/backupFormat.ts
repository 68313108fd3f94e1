import type { CollectionDefinition, StoredRecord } from '../storage/collection';

export const BACKUP_FORMAT = 'runeside-backup';
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_BYTES = 50_000_000;

export interface BackupRecord extends StoredRecord<unknown> {
  version: number;
}

export interface BackupFile {
  format: typeof BACKUP_FORMAT;
  version: number;
  exportedAtMs: number;
  /** By collection name. */
  collections: Record<string, BackupRecord[]>;
  /** The raw text of records that could not be read, by storage key. An import ignores it. */
  recovery: Record<string, string>;
}

/** A collection that backups contain. */
export interface BackupCollection {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- the list mixes value types, and `Schema` is invariant.
  definition: CollectionDefinition<any>;
  /** Its line in the import preview. Several collections can share one. */
  label: string;
  /** For notes: returns whether two values differ in a way that must keep both. */
  isConflict?: (first: never, second: never) => boolean;
  /** For a document: the fields that are valid only together, so that a merge takes them from one side. */
  linkedFields?: readonly string[];
}

/** A validated backup, in the current format. */
export interface Backup {
  exportedAtMs: number;
  collections: { collection: BackupCollection; records: BackupRecord[] }[];
}

/** Carries the message that the player sees. Nothing was changed when it is thrown. */
export class BackupError extends Error {
  override name = 'BackupError';
}
