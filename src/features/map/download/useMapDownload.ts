import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useToolHost } from '../../../host/ToolHost';
import type { MapRelease } from '../../../services/MapApi';
import { useServices, useSingleton } from '../../../services/runtime';
import { describeServiceError } from '../../query/describeServiceError';
import { PERSISTED_QUERY_META } from '../../query/persistQueryCache';
import { createMapDownload, MAP_MANIFEST_QUERY_KEY, type MapDownloadState } from './mapDownload';

const MANIFEST_STALE_TIME_MS = 60 * 60 * 1000;

interface MapDownloadView extends MapDownloadState {
  /** The release on the backend, as last seen. */
  publishedRelease: MapRelease | undefined;
  /** Why `publishedRelease` could not be fetched, in the player's words. */
  manifestProblem: string | null;
  hasUpdate: boolean;
  startDownload: () => void;
  cancelDownload: () => void;
  deleteMap: () => void;
}

export function useMapDownload(): MapDownloadView {
  const { mapApi } = useServices();
  const { isVisible, showToast } = useToolHost();
  const download = useSingleton(createMapDownload);
  const { installedRelease, transfer } = useStore(download.store);
  const query = useQuery({
    queryKey: MAP_MANIFEST_QUERY_KEY,
    queryFn: () => mapApi.getManifest(),
    staleTime: MANIFEST_STALE_TIME_MS,
    meta: PERSISTED_QUERY_META,
    enabled: isVisible,
  });
  const publishedRelease = query.data;

  const reportRemovalFailure = (): void =>
    showToast({ message: 'The map’s files couldn’t be removed.' });
  const errorText = query.isError ? describeServiceError(query.error) : null;

  return {
    installedRelease,
    transfer,
    publishedRelease,
    manifestProblem: query.isPaused ? 'You’re offline. Connect to download the map.' : errorText,
    hasUpdate:
      installedRelease !== null &&
      publishedRelease !== undefined &&
      publishedRelease.sha256 !== installedRelease.sha256,
    startDownload: () => void download.startDownload(),
    cancelDownload: () => void download.cancelDownload().catch(reportRemovalFailure),
    deleteMap: () => void download.deleteMap().catch(reportRemovalFailure),
  };
}
