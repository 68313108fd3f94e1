interface StoredFile {
  name: string;
  sizeBytes: number;
}

/** One private directory for large files. A name contains no path separator. */
export interface FileStorage {
  getFreeBytes(): number;
  listFiles(): StoredFile[];
  /** Creates the file if it does not exist. Rejects when the storage is full. */
  appendBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(name: string, offset: number, length: number): Promise<Uint8Array>;
  /** Lower-case hexadecimal. It is part of this interface because Hermes hashes too slowly. */
  computeSha256(name: string): Promise<string>;
  /** Replaces an existing file called `newName`. */
  renameFile(name: string, newName: string): Promise<void>;
  removeFile(name: string): Promise<void>;
}
