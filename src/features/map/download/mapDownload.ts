import { createStore, useStore, type StoreApi } from 'zustand';
import type { FileStorage } from '../../../services/FileStorage';
import type { MapRelease } from '../../../services/MapApi';
import { useSingleton, type Runtime } from '../../../services/runtime';
import { listMapFiles, removeMapFiles } from './mapFiles';
import { transferArchive } from './transferArchive';

export const MAP_MANIFEST_QUERY_KEY = ['map-manifest'];

export interface MapTransfer {
  status: 'downloading' | 'failed';
  bytes: number;
  /** 0 until the manifest has arrived. */
  totalBytes: number;
  /** The cause of a failure. Absent when the process ended during the download. */
  error?: unknown;
}

export interface MapDownloadState {
  installedRelease: MapRelease | null;
  /** A first download, an update or a redownload. The installed map stays usable meanwhile. */
  transfer: MapTransfer | null;
}

interface MapDownload {
  store: StoreApi<MapDownloadState>;
  /** Starts or resumes. Resolves when the download has ended; a failure is part of the state. */
  startDownload: () => Promise<void>;
  /** Stops the download and discards its partial file. */
  cancelDownload: () => Promise<void>;
  deleteMap: () => Promise<void>;
}

function readStoredState(fileStorage: FileStorage): MapDownloadState {
  const files = listMapFiles(fileStorage);
  const archive = files.find(
    (file) => file.extension === 'pmtiles' && file.sizeBytes === file.release.totalBytes,
  );
  const part = files.find((file) => file.extension === 'part');
  return {
    installedRelease: archive?.release ?? null,
    transfer: part
      ? { status: 'failed', bytes: part.sizeBytes, totalBytes: part.release.totalBytes }
      : null,
  };
}

/** The download belongs to the runtime, so it continues when the screen that started it closes. */
export function createMapDownload({ services, queryClient }: Runtime): MapDownload {
  const { fileStorage } = services;
  const store = createStore(() => readStoredState(fileStorage));
  let abortController = new AbortController();
  let lastTask = Promise.resolve();

  /** Tasks change the same files, so each waits for the one before it. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function runTransfer(signal: AbortSignal): Promise<void> {
    function updateTransfer(changes: Partial<MapTransfer>): void {
      const { transfer } = store.getState();
      if (transfer && !signal.aborted) store.setState({ transfer: { ...transfer, ...changes } });
    }
    try {
      const installedRelease = await transferArchive(services, {
        signal,
        onProgress: (bytes, totalBytes) => updateTransfer({ bytes, totalBytes }),
      });
      // An older cached manifest would be offered as an update.
      queryClient.setQueryData(MAP_MANIFEST_QUERY_KEY, installedRelease);
      store.setState(signal.aborted ? { installedRelease } : { installedRelease, transfer: null });
    } catch (error) {
      updateTransfer({ status: 'failed', error });
    }
  }

  function startDownload(): Promise<void> {
    const { transfer } = store.getState();
    if (transfer?.status === 'downloading') return lastTask;
    const { bytes = 0, totalBytes = 0 } = transfer ?? {};
    store.setState({ transfer: { status: 'downloading', bytes, totalBytes } });
    abortController = new AbortController();
    const { signal } = abortController;
    return enqueueTask(() => runTransfer(signal));
  }

  function cancelDownload(): Promise<void> {
    abortController.abort();
    store.setState({ transfer: null });
    return enqueueTask(() => removeMapFiles(fileStorage, (file) => file.extension === 'part'));
  }

  function deleteMap(): Promise<void> {
    void cancelDownload();
    return enqueueTask(async () => {
      await removeMapFiles(fileStorage, () => true);
      store.setState({ installedRelease: null });
    });
  }

  return { store, startDownload, cancelDownload, deleteMap };
}

/** Does not re-render its caller while a download progresses. */
export function useInstalledRelease(): MapRelease | null {
  return useStore(useSingleton(createMapDownload).store, (state) => state.installedRelease);
}
