import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { registerContentRoutes } from '../../server/src/content/registerContentRoutes';
import { createContentApi } from '../../src/adapters/backend/createContentApi';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { hasContent, loadContent } from '../../src/features/content/content';
import { refreshContent } from '../../src/features/content/refreshContent';
import { createTestRuntime, createTestServices } from '../support/createTestRuntime';

const NAME = 'fairy-rings';
const UPDATE = { schemaVersion: 1, version: 1000, records: [{ id: 'Ünïcode ring' }] };
const DAY_MS = 24 * 60 * 60_000;

let contentDirectory;
let server;

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'runeside-content-'));
  mkdirSync(path.join(contentDirectory, 'quest-guides'));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
  rmSync(contentDirectory, { recursive: true });
});

async function publishFile(file, name = NAME) {
  writeFileSync(path.join(contentDirectory, `${name}.json`), JSON.stringify(file));
  server = Fastify({ forceCloseConnections: true });
  await registerContentRoutes(server, contentDirectory);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return createTestRuntime(
    createTestServices({ contentApi: createContentApi(createHttpClient('test'), origin) }),
  );
}

function expectBundledContent(runtime) {
  expect(loadContent(runtime, NAME).records).toHaveLength(55);
}

test('a newer file replaces the bundled one', async () => {
  const runtime = await publishFile(UPDATE);
  await refreshContent(runtime);
  expect(loadContent(runtime, NAME)).toEqual(UPDATE);
});

test('the guide of a new quest is downloaded', async () => {
  const runtime = await publishFile(UPDATE, 'quest-guides/new-quest');
  await refreshContent(runtime);
  expect(hasContent(runtime, 'quest-guides/new-quest')).toBe(true);
});

test.each([
  ['an older version', { version: 0 }],
  ['an unknown schema', { schemaVersion: 2 }],
  ['no records', { records: null }],
  ['an empty list of records', { records: [] }],
  ['a record that is null', { records: [null] }],
])('a file with %s leaves the current content in use', async (_description, changes) => {
  const runtime = await publishFile({ ...UPDATE, ...changes });
  await refreshContent(runtime);
  expectBundledContent(runtime);
});

test('a download that differs from its digest leaves the current content in use', async () => {
  const runtime = await publishFile(UPDATE);
  runtime.services.contentApi.downloadFile = async () =>
    Buffer.from(JSON.stringify({ ...UPDATE, records: [] }));
  await refreshContent(runtime);
  expectBundledContent(runtime);
});

test.each(['{"records": [', '{}'])(
  'a stored download that was damaged to %s falls back to the bundled file',
  async (text) => {
    const runtime = await publishFile(UPDATE);
    await refreshContent(runtime);
    runtime.services.contentStorage.set(`${NAME}@1@1000`, text);
    expectBundledContent(runtime);
  },
);

test('the manifest is requested at most once a day', async () => {
  const runtime = await publishFile(UPDATE);
  const getManifest = jest.spyOn(runtime.services.contentApi, 'getManifest');
  const startMs = Date.now();

  for (const elapsedMs of [0, DAY_MS - 1, DAY_MS]) {
    jest.spyOn(Date, 'now').mockReturnValue(startMs + elapsedMs);
    await refreshContent(runtime);
  }

  expect(getManifest).toHaveBeenCalledTimes(2);
});

test('the server answers 404 for a path that is not a content file', async () => {
  await publishFile(UPDATE);
  expect((await fetch(`${server.listeningOrigin}/content/files/..%2Fpackage.json`)).status).toBe(
    404,
  );
});
