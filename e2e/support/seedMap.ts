import { loadSampleArchive } from '../../dev/backend/loadSampleArchive';
import { createManifest } from '../../scripts/map/publishArchive';
import { formatMapFileName } from '../../src/features/map/download/mapFiles';
import type { PreviewApp } from './PreviewApp';

const ARCHIVE_PATH = '/seeded-map.pmtiles';

/**
 * Stores the sample archive as a finished download, for the next `app.open`. It starts the app
 * once, on Home, so call it after seeding records and intercepting requests.
 */
export async function seedMap(app: PreviewApp): Promise<void> {
  const { version, archive } = await loadSampleArchive();
  const fileName = formatMapFileName(createManifest(version, archive), 'pmtiles');
  await app.page.route(`**${ARCHIVE_PATH}`, (route) => route.fulfill({ body: archive }));
  await app.open('home');
  await app.page.evaluate(
    async ({ url, name }) => {
      const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
      await window.preview.services.fileStorage.appendBytes(name, bytes);
    },
    { url: ARCHIVE_PATH, name: fileName },
  );
}
