import type { ContentManifestEntry } from '../../services/ContentApi';
import type { Runtime } from '../../services/runtime';
import { parseContentFile } from './content';
import {
  getCurrentVersion,
  getKnownSchemaVersion,
  removeUnusedDownloads,
  saveDownload,
} from './contentDownloads';

const REFRESH_INTERVAL_MS = 24 * 60 * 60_000;
const CHECKED_AT_KEY = 'manifest-checked-at-ms';

async function updateFile(runtime: Runtime, entry: ContentManifestEntry): Promise<void> {
  const { contentApi, device } = runtime.services;
  const bytes = await contentApi.downloadFile(entry.name);
  if ((await device.computeSha256(bytes)) !== entry.sha256) {
    throw new Error(`SHA-256 of content file "${entry.name}" differs from the manifest`);
  }
  const text = new TextDecoder().decode(bytes);
  const file = parseContentFile(text);
  if (file.schemaVersion !== entry.schemaVersion || file.version !== entry.version) {
    throw new Error(`Header of content file "${entry.name}" differs from the manifest`);
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- start-up must not build the schemas.
  const validation = require('./validateContentFile') as typeof import('./validateContentFile');
  await validation.validateContentFile(entry.name, file);
  saveDownload(runtime, entry, text);
}

/** Downloads each newer file with a known schema, at most daily. Rejects when the manifest fails. */
export async function refreshContent(runtime: Runtime): Promise<void> {
  const { contentApi, contentStorage } = runtime.services;
  // The absolute value also covers a clock that was set back.
  const msSinceCheck = Math.abs(Date.now() - Number(contentStorage.getString(CHECKED_AT_KEY) ?? 0));
  if (msSinceCheck < REFRESH_INTERVAL_MS) return;

  const manifest = await contentApi.getManifest();
  contentStorage.set(CHECKED_AT_KEY, String(Date.now()));
  for (const entry of manifest) {
    removeUnusedDownloads(runtime, entry.name);
    const isNewer = entry.version > getCurrentVersion(runtime, entry.name);
    if (!isNewer || entry.schemaVersion !== getKnownSchemaVersion(entry.name)) continue;
    // A failed file keeps its current version, and does not hold back the others.
    await updateFile(runtime, entry).catch(() => undefined);
  }
}
