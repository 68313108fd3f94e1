import { createMMKV } from 'react-native-mmkv';
import type { Services } from '../services/Services';
import type { AppConfig } from './appConfig';
import { createRemoteServices } from './createRemoteServices';
import { createBackupFiles } from './device/createBackupFiles';
import { createFileStorage } from './device/createFileStorage';
import { createInAppBrowser } from './device/createInAppBrowser';
import { createTimerNotifications } from './device/createTimerNotifications';
import { DeviceWebView } from './device/DeviceWebView';
import {
  clipboard,
  device,
  mailComposer,
  notificationPermission,
  secureStorage,
} from './device/expoServices';
import { loadOverlayModule } from './device/loadOverlayModule';
import { createAppActiveFlag, createOnlineFlag } from './device/observableFlags';
import { createHttpClient } from './http/createHttpClient';
import { formatUserAgent, GAME_SERVICE_ORIGINS } from './serviceOrigins';

export function createDeviceServices({ backendUrl, supportEmail }: AppConfig): Services {
  const httpClient = createHttpClient(formatUserAgent(device.appVersion, supportEmail));
  const origins = { ...GAME_SERVICE_ORIGINS, backend: backendUrl, images: backendUrl };
  return {
    ...createRemoteServices(httpClient, origins),
    supportEmail,
    userStorage: createMMKV({ id: 'user-data' }),
    cacheStorage: createMMKV({ id: 'cache' }),
    contentStorage: createMMKV({ id: 'content' }),
    secureStorage,
    fileStorage: createFileStorage(),
    backupFiles: createBackupFiles(),
    overlay: loadOverlayModule(),
    notificationPermission,
    timerNotifications: createTimerNotifications(),
    isOnline: createOnlineFlag(),
    isAppActive: createAppActiveFlag(),
    device,
    clipboard,
    browser: createInAppBrowser(),
    mailComposer,
    WebView: DeviceWebView,
    useNativeDriver: true,
  };
}
