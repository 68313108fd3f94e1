import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { fetchTiles } from '../../../scripts/map/fetchTiles';
import { createMapApi } from '../../../src/adapters/backend/createMapApi';
import { createHttpClient } from '../../../src/adapters/http/createHttpClient';
import { getArchiveReader } from '../../../src/features/map/archiveReader';
import { createMapDownload } from '../../../src/features/map/download/mapDownload';
import { LUMBRIDGE } from '../../../src/features/map/geometry/mapBounds';
import { formatTileKey, getTileAt } from '../../../src/features/map/geometry/tiles';
import { createTestRuntime, createTestServices } from '../../support/createTestRuntime';
import { setUpHttpServers } from '../../support/startHttpServer';
import { setUpMapServers } from '../../support/startMapServer';

const startHttpServer = setUpHttpServers();
const startMapServer = setUpMapServers();
const LUMBRIDGE_PATHS = [-3, -2, -1, 0, 1, 2].map(
  (zoom) => `/${formatTileKey(getTileAt(LUMBRIDGE, zoom))}`,
);

/** Serves a PNG for each of `tilePaths`, and `fallbackStatus` for any other tile. */
async function startTileServer(tilePaths = LUMBRIDGE_PATHS, fallbackStatus = 404) {
  const png = await sharp({
    create: { width: 256, height: 256, channels: 3, background: '#336699' },
  })
    .png()
    .toBuffer();
  const log = { requestCount: 0, openCount: 0, maxOpenCount: 0, userAgent: '' };
  const origin = await startHttpServer((request, response) => {
    log.requestCount += 1;
    log.openCount += 1;
    log.maxOpenCount = Math.max(log.maxOpenCount, log.openCount);
    log.userAgent = request.headers['user-agent'] ?? '';
    setTimeout(() => {
      log.openCount -= 1;
      if (tilePaths.includes(request.url ?? '')) response.end(png);
      else response.writeHead(fallbackStatus).end();
    }, 5);
  });
  return { log, source: { urlTemplate: `${origin}/{zoom}/{x}/{y}`, userAgent: 'test' } };
}

function runBuild(urlTemplate: string, outputDirectory: string) {
  const options = [
    '--tile-url',
    urlTemplate,
    '--contact',
    'maps@runeside.example',
    '--output-directory',
    outputDirectory,
  ];
  return promisify(execFile)('npm', ['run', '--silent', 'map:build', '--', ...options]);
}

test('the app downloads and reads the archive that the command builds', async () => {
  const { source, log } = await startTileServer();
  const { mapDirectory, origin } = await startMapServer();
  await runBuild(source.urlTemplate, mapDirectory);
  const runtime = createTestRuntime(
    createTestServices({ mapApi: createMapApi(createHttpClient('test'), origin) }),
  );
  const download = runtime.getSingleton(createMapDownload);

  await download.startDownload();

  const reader = getArchiveReader(runtime, download.store.getState().installedRelease!);
  const [, base64 = ''] = (await reader.loadTileUri(getTileAt(LUMBRIDGE, 2)))!.split(',');
  const pixels = await sharp(Buffer.from(base64, 'base64')).raw().toBuffer();
  expect(pixels.toString('hex', 0, 3)).toBe('336699');
  expect((await reader.loadMetadata()).labels).toContainEqual(
    expect.objectContaining({ name: 'Varrock' }),
  );
  expect(log.userAgent).toBe('Runeside map builder (maps@runeside.example)');
});

test('the command fails and publishes nothing when Lumbridge’s tile is missing', async () => {
  const { source } = await startTileServer(LUMBRIDGE_PATHS.slice(0, 3));
  const { mapDirectory } = await startMapServer();

  await expect(runBuild(source.urlTemplate, mapDirectory)).rejects.toThrow(
    /Lumbridge's tile .*\/0\/12\/12 is missing/,
  );
  expect(await readdir(mapDirectory)).toEqual([]);
});

test('requests only the children of tiles that exist', async () => {
  const { source, log } = await startTileServer();

  await fetchTiles(source, () => undefined);

  const lowestLevelTileCount = 3 * 7;
  expect(log.requestCount).toBe(lowestLevelTileCount + 5 * 4);
});

test('sends at most 4 requests at a time', async () => {
  const { source, log } = await startTileServer();

  await fetchTiles(source, () => undefined);

  expect(log.maxOpenCount).toBeLessThanOrEqual(4);
});

test('a refused tile fails the build instead of leaving a hole', async () => {
  const { source } = await startTileServer(LUMBRIDGE_PATHS, 403);

  await expect(fetchTiles(source, () => undefined)).rejects.toThrow(/403/);
});

test('a URL without a placeholder is refused before any request', async () => {
  const { source } = await startTileServer();
  const urlTemplate = source.urlTemplate.replace('{y}', '0');

  await expect(fetchTiles({ ...source, urlTemplate }, () => undefined)).rejects.toThrow(
    /lacks \{y\}/,
  );
});
