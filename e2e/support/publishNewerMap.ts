import type { PreviewApp } from './PreviewApp';

/** Answers the manifest request with a release that differs from the seeded map. */
export async function publishNewerMap(app: PreviewApp): Promise<void> {
  const manifest = {
    version: '2030-01-01',
    totalBytes: 18_200_000,
    sha256: '0'.repeat(64),
    url: '/map/next.pmtiles',
  };
  await app.page.route('**/map/manifest.json', (route) => route.fulfill({ json: manifest }));
}
