import { DEV_PORTS } from '../ports';

export interface PreviewConfig {
  gameServersUrl: string;
  backendUrl: string;
  isLive: boolean;
}

declare global {
  interface Window {
    /** Set by an end-to-end test, whose servers listen on free ports. */
    previewConfig?: PreviewConfig;
  }
}

export function getPreviewConfig(): PreviewConfig {
  return (
    window.previewConfig ?? {
      gameServersUrl: `http://127.0.0.1:${DEV_PORTS.gameServers}`,
      backendUrl: `http://127.0.0.1:${DEV_PORTS.backend}`,
      isLive: process.env.EXPO_PUBLIC_LIVE_DATA === 'true',
    }
  );
}
