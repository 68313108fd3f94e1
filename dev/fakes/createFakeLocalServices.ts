import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { MailDraft, PermissionStatus } from '../../src/services/deviceServices';
import type { LocalServices } from '../../src/services/Services';
import { createFakeBackupFiles } from './createFakeBackupFiles';
import { createFakeFileStorage } from './createFakeFileStorage';
import { createFakeFlag, type FakeFlag } from './createFakeFlag';
import { createFakeOverlay, type FakeOverlay } from './createFakeOverlay';
import { createFakeSecureStorage, createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createFakeTimerNotifications } from './createFakeTimerNotifications';
import { FakeWebView } from './FakeWebView';

/** What the app handed to the system, and what the system answers. Tests read and change it. */
interface FakeSystem {
  browserUrls: string[];
  externalUrls: string[];
  mailDrafts: MailDraft[];
  appSettingsOpenCount: number;
  clipboardText: string;
  regionCode: string | null;
  notificationPermission: PermissionStatus;
}

export interface FakeLocalServices extends LocalServices {
  system: FakeSystem;
  userStorage: FakeStorage;
  overlay: FakeOverlay;
  isOnline: FakeFlag;
  isAppActive: FakeFlag;
  fileStorage: ReturnType<typeof createFakeFileStorage>;
  backupFiles: ReturnType<typeof createFakeBackupFiles>;
  timerNotifications: ReturnType<typeof createFakeTimerNotifications>;
}

export function createFakeLocalServices(): FakeLocalServices {
  const isAppActive = createFakeFlag(true);
  const system: FakeSystem = {
    browserUrls: [],
    externalUrls: [],
    mailDrafts: [],
    appSettingsOpenCount: 0,
    clipboardText: '',
    regionCode: 'GB',
    notificationPermission: 'granted',
  };

  return {
    system,
    userStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    contentStorage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(createFakeStorage()),
    fileStorage: createFakeFileStorage(),
    backupFiles: createFakeBackupFiles(),
    overlay: createFakeOverlay(isAppActive),
    timerNotifications: createFakeTimerNotifications(),
    notificationPermission: {
      getStatus: () => Promise.resolve(system.notificationPermission),
      request() {
        if (system.notificationPermission === 'undetermined')
          system.notificationPermission = 'granted';
        return Promise.resolve(system.notificationPermission);
      },
    },
    isOnline: createFakeFlag(true),
    isAppActive,
    device: {
      appVersion: '1.1.0',
      systemDescription: 'Preview',
      getRegionCode: () => system.regionCode,
      createUuid: () => crypto.randomUUID(),
      computeSha256: (bytes) => Promise.resolve(bytesToHex(sha256(bytes))),
      triggerHaptic: () => undefined,
      openAppSettings: () => Promise.resolve(void (system.appSettingsOpenCount += 1)),
      openExternalUrl: (url) => Promise.resolve(void system.externalUrls.push(url)),
    },
    clipboard: {
      getText: () => Promise.resolve(system.clipboardText),
      setText: (text) => Promise.resolve(void (system.clipboardText = text)),
    },
    browser: { openUrl: (url) => Promise.resolve(void system.browserUrls.push(url)) },
    mailComposer: { composeMail: (draft) => Promise.resolve(void system.mailDrafts.push(draft)) },
    WebView: FakeWebView,
    useNativeDriver: false,
  };
}
