import { createStore, type StoreApi } from 'zustand/vanilla';

interface StorageStatus {
  /** Writes that failed, by storage key. A null value is a removal. */
  pendingWrites: ReadonlyMap<string, string | null>;
  /** Records that were moved to a recovery key since the player last dismissed the notice. */
  recoveredRecordCount: number;
}

export function createStorageStatus(): StoreApi<StorageStatus> {
  return createStore<StorageStatus>(() => ({ pendingWrites: new Map(), recoveredRecordCount: 0 }));
}
