import { useInstalledRelease } from './download/mapDownload';

/** Whether a verified map archive is on the device. */
export function useIsMapReady(): boolean {
  return useInstalledRelease() !== null;
}
