import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { registerContentRoutes } from '../../server/src/content/registerContentRoutes';
import { createContentApi } from '../../src/adapters/backend/createContentApi';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { findContent } from '../../src/features/content/content';
import { refreshContent } from '../../src/features/content/refreshContent';
import { loadQuestGuide } from '../../src/features/quests/questGuide';
import { createTestRuntime, createTestServices } from '../support/createTestRuntime';

const NAME = 'fairy-rings';
const RING = { id: 'AIQ', code: 'AIQ', name: 'Ünïcode ring' };
const UPDATE = { schemaVersion: 1, version: 1000, sequences: [], records: [RING] };
const SECTION = {
  id: '1',
  title: 'Start',
  items: [],
  steps: [{ id: '1-1', text: 'Talk to Hans.' }],
};
const GUIDE = { schemaVersion: 1, version: 1, records: [SECTION] };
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
  expect(findContent(runtime, NAME).records).toHaveLength(55);
}

test('a newer file replaces the bundled one', async () => {
  const runtime = await publishFile(UPDATE);
  await refreshContent(runtime);
  expect(findContent(runtime, NAME)).toEqual(UPDATE);
});

test('the guide of a new quest is downloaded', async () => {
  const runtime = await publishFile(GUIDE, 'quest-guides/new-quest');
  await refreshContent(runtime);
  expect(loadQuestGuide(runtime, 'new-quest')).toEqual(GUIDE);
});

test('a new quest has no guide after its stored download was damaged', async () => {
  const runtime = await publishFile(GUIDE, 'quest-guides/new-quest');
  await refreshContent(runtime);
  runtime.services.contentStorage.set('quest-guides/new-quest@1@1', '{');
  expect(loadQuestGuide(runtime, 'new-quest')).toBeNull();
});

test('a file with unknown fields is accepted', async () => {
  const file = { ...UPDATE, regions: [], records: [{ ...RING, region: { name: 'Asgarnia' } }] };
  const runtime = await publishFile(file);
  await refreshContent(runtime);
  expect(findContent(runtime, NAME)).toEqual(file);
});

test('an invalid file leaves an earlier download in use', async () => {
  const runtime = await publishFile({ ...UPDATE, version: 1001, records: [{ id: 'AIQ' }] });
  runtime.services.contentStorage.set(`${NAME}@1@1000`, JSON.stringify(UPDATE));
  await refreshContent(runtime);
  expect(findContent(runtime, NAME)).toEqual(UPDATE);
});

test('a download that an app update has superseded is removed', async () => {
  const runtime = await publishFile({ ...UPDATE, version: 1 });
  const { contentStorage } = runtime.services;
  contentStorage.set(`${NAME}@1@1`, JSON.stringify(UPDATE));
  await refreshContent(runtime);
  expect(contentStorage.getString(`${NAME}@1@1`)).toBeUndefined();
});

test.each([
  ['an older version', { version: 0 }],
  ['an unknown schema', { schemaVersion: 2 }],
  ['no records', { records: null }],
  ['an empty list of records', { records: [] }],
  ['a record that is null', { records: [null] }],
  ['a record that lacks a field', { records: [RING, { ...RING, name: undefined }] }],
])('a file with %s leaves the current content in use', async (_description, changes) => {
  const runtime = await publishFile({ ...UPDATE, ...changes });
  await refreshContent(runtime);
  expectBundledContent(runtime);
});

test('a download that differs from its digest leaves the current content in use', async () => {
  const runtime = await publishFile(UPDATE);
  runtime.services.contentApi.downloadFile = async () =>
    Buffer.from(JSON.stringify({ ...UPDATE, records: [RING, RING] }));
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
