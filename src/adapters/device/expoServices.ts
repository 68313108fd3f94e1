import { bytesToHex } from '@noble/hashes/utils.js';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import type {
  Clipboard,
  DeviceService,
  MailComposer,
  NotificationPermission,
  PermissionStatus,
  SecureStorage,
} from '../../services/deviceServices';

export const device: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  systemDescription: `${Platform.OS} ${Platform.Version}`,
  getRegionCode: () => getLocales()[0].regionCode,
  createUuid: randomUUID,
  computeSha256: async (bytes) =>
    bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)))),
  triggerHaptic: () => void impactAsync(),
  openAppSettings: () => Linking.openSettings(),
  async openExternalUrl(url) {
    await Linking.openURL(url);
  },
};

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};

export const secureStorage: SecureStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};

export const mailComposer: MailComposer = {
  async composeMail({ recipient, subject, body }) {
    if (!(await isAvailableAsync())) throw new Error('No mail app is available');
    await composeAsync({ recipients: [recipient], subject, body });
  },
};

function toPermissionStatus({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notificationPermission: NotificationPermission = {
  getStatus: async () => toPermissionStatus(await getPermissionsAsync()),
  request: async () => toPermissionStatus(await requestPermissionsAsync()),
};
