export interface PickedFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** The system's document picker. Both functions need an Activity. */
export interface BackupFiles {
  /** Resolves to false when the player cancels. */
  saveFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null when the player cancels. */
  pickFile(): Promise<PickedFile | null>;
}
