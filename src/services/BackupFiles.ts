// SCAFFOLD
export type BackupFiles = object;
