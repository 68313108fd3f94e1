export interface AppConfig {
  backendUrl: string;
  supportEmail: string;
}

/** Validates the build settings of a release, which accepts only an HTTPS backend. */
export function parseReleaseConfig({ backendUrl, supportEmail }: Partial<AppConfig>): AppConfig {
  if (!backendUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_BACKEND_URL must start with https://, got "${backendUrl}"`);
  }
  if (!supportEmail?.includes('@')) {
    throw new Error(`EXPO_PUBLIC_SUPPORT_EMAIL must be an e-mail address, got "${supportEmail}"`);
  }
  return { backendUrl: backendUrl.replace(/\/+$/, ''), supportEmail };
}
