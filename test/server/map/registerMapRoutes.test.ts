import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { publishArchive } from '../../../scripts/map/publishArchive';
import { setUpMapServers } from '../../support/startMapServer';

const startMapServer = setUpMapServers();

async function startWithArchive() {
  const server = await startMapServer();
  return {
    ...server,
    manifest: await publishArchive(server.mapDirectory, '1', Buffer.from('0123456789')),
  };
}

test('serves the manifest for revalidation on every use', async () => {
  const { app, manifest } = await startWithArchive();

  const response = await app.inject('/map/manifest.json');

  expect(response.json()).toEqual(manifest);
  expect(response.headers['cache-control']).toBe('no-cache');
});

test('answers a Range request with those bytes and an ETag', async () => {
  const { app, manifest } = await startWithArchive();

  const response = await app.inject({ url: manifest.url, headers: { range: 'bytes=2-5' } });

  expect(response).toMatchObject({
    statusCode: 206,
    body: '2345',
    headers: { 'content-range': 'bytes 2-5/10', etag: expect.any(String) },
  });
});

test('refuses a range past the end', async () => {
  const { app, manifest } = await startWithArchive();

  expect(
    (await app.inject({ url: manifest.url, headers: { range: 'bytes=10-20' } })).statusCode,
  ).toBe(416);
});

test('keeps serving an older archive after a new one is published', async () => {
  const { app, manifest, mapDirectory } = await startWithArchive();

  await publishArchive(mapDirectory, '1', Buffer.from('newer'));

  expect((await app.inject(manifest.url)).body).toBe('0123456789');
});

test('serves no other file of the directory', async () => {
  const { app, mapDirectory } = await startWithArchive();
  await writeFile(path.join(mapDirectory, 'notes.txt'), 'private');

  expect((await app.inject('/map/notes.txt')).statusCode).toBe(404);
});

test('answers 404 before a map is published', async () => {
  const { app } = await startMapServer();

  expect((await app.inject('/map/manifest.json')).statusCode).toBe(404);
});
