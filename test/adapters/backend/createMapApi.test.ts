import { createMapApi } from '../../../src/adapters/backend/createMapApi';
import { createHttpClient } from '../../../src/adapters/http/createHttpClient';
import { setUpHttpServers } from '../../support/startHttpServer';

const startHttpServer = setUpHttpServers();
const MANIFEST = {
  version: '2027-01-01',
  totalBytes: 100,
  sha256: 'a'.repeat(64),
  url: '/map/a.pmtiles',
};

test.each([
  ['an HTML page', '<html></html>'],
  ['a truncated body', JSON.stringify(MANIFEST).slice(0, 40)],
  ['a version that is a path', JSON.stringify({ ...MANIFEST, version: '../user-data' })],
  ['a size of 0', JSON.stringify({ ...MANIFEST, totalBytes: 0 })],
  ['a URL outside the map directory', JSON.stringify({ ...MANIFEST, url: '/account' })],
])('a manifest with %s is malformed', async (_description, body) => {
  const origin = await startHttpServer((_request, response) => response.end(body));

  await expect(createMapApi(createHttpClient('test'), origin).getManifest()).rejects.toMatchObject({
    kind: 'malformed',
  });
});

test('a range reply of the wrong length is malformed', async () => {
  const origin = await startHttpServer((_request, response) => response.writeHead(206).end('abc'));

  await expect(
    createMapApi(createHttpClient('test'), origin).getArchiveChunk(MANIFEST, 10, 20),
  ).rejects.toMatchObject({ kind: 'malformed' });
});
