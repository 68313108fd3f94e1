import { createRemoteServices } from '../../src/adapters/createRemoteServices';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import type { HttpClient } from '../../src/adapters/http/HttpClient';
import { formatUserAgent } from '../../src/adapters/serviceOrigins';
import type { ObservableFlag } from '../../src/services/deviceServices';
import { createFakeLocalServices } from '../fakes/createFakeLocalServices';
import { createFakeSecureStorage } from '../fakes/createFakeStorage';
import { UNREACHABLE_HTTP_CLIENT } from '../fakes/unreachableHttpClient';
import { getGameServerOrigins } from '../gameServers/gameServerOrigins';
import { DEV_SUPPORT_EMAIL } from '../ports';
import { createBrowserStorage } from './createBrowserStorage';
import { createPreviewBackupFiles } from './createPreviewBackupFiles';
import { createPreviewBrowser } from './createPreviewBrowser';
import { createPreviewFileStorage } from './createPreviewFileStorage';
import { createPreviewTimerNotifications } from './createPreviewTimerNotifications';
import type { PreviewConfig } from './previewConfig';
import { PreviewWebView } from './PreviewWebView';

/** The real HTTP client, which fails while the preview's airplane mode is on. */
function createPreviewHttpClient(isOnline: ObservableFlag): HttpClient {
  const onlineClient = createHttpClient(formatUserAgent('preview', DEV_SUPPORT_EMAIL));
  const getClient = (): HttpClient => (isOnline.get() ? onlineClient : UNREACHABLE_HTTP_CLIENT);
  return {
    requestJson: (url, parseBody, request) => getClient().requestJson(url, parseBody, request),
    requestBytes: (url, request) => getClient().requestBytes(url, request),
  };
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `PreviewServices` derives from it.
export function createPreviewServices({ gameServersUrl, backendUrl, isLive }: PreviewConfig) {
  const fakes = createFakeLocalServices();
  const origins = {
    ...getGameServerOrigins(gameServersUrl),
    backend: backendUrl,
    images: isLive ? backendUrl : gameServersUrl,
  };
  return {
    ...fakes,
    ...createRemoteServices(createPreviewHttpClient(fakes.isOnline), origins),
    supportEmail: DEV_SUPPORT_EMAIL,
    userStorage: createBrowserStorage('user-data'),
    cacheStorage: createBrowserStorage('cache'),
    contentStorage: createBrowserStorage('content'),
    secureStorage: createFakeSecureStorage(createBrowserStorage('secure')),
    fileStorage: createPreviewFileStorage(),
    backupFiles: createPreviewBackupFiles(),
    timerNotifications: createPreviewTimerNotifications(),
    browser: createPreviewBrowser(fakes.system.browserUrls),
    WebView: PreviewWebView,
  };
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
