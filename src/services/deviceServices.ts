/** A boolean that changes outside React, in the shape that `useSyncExternalStore` takes. */
export interface ObservableFlag {
  get: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

export interface DeviceService {
  appVersion: string;
  /** For example `Android 15`. */
  systemDescription: string;
  /** The ISO 3166-1 alpha-2 code of the device's region setting. */
  getRegionCode(): string | null;
  createUuid(): string;
  /** In lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  triggerHaptic(): void;
  /** Needs an Activity. */
  openAppSettings(): Promise<void>;
  /** Hands `url` to another app. */
  openExternalUrl(url: string): Promise<void>;
}

export interface Clipboard {
  /** Android returns an empty string unless one of the app's windows has key focus. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface InAppBrowser {
  /** Needs an Activity. Resolves when the browser closes. */
  openUrl(url: string): Promise<void>;
}

/** Encrypted storage that Android's backup excludes. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Rejects when the device has no mail app. */
  composeMail(draft: MailDraft): Promise<void>;
}

export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface NotificationPermission {
  getStatus(): Promise<PermissionStatus>;
  /** Needs an Activity. */
  request(): Promise<PermissionStatus>;
}
