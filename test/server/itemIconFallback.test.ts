import sharp from 'sharp';
import { setUpHttpServers } from '../support/startHttpServer';
import { runConcurrently } from './support/concurrency';
import { setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();
const startHttpServer = setUpHttpServers();
const MAPPING = JSON.stringify([
  { id: 1, icon: "Ahrim's hood (100%).png" },
  { id: 2, icon: '../mapping?a#b.png' },
]);

let app;
let upstream;

beforeEach(async () => {
  const create = { width: 3, height: 1, channels: 3, background: 'white' };
  const png = await sharp({ create }).png().toBuffer();
  upstream = { mappingBody: MAPPING, paths: [], userAgents: [] };
  const origin = await startHttpServer(({ url, headers }, response) => {
    upstream.userAgents.push(headers['user-agent']);
    upstream.paths.push(url);
    if (url === '/mapping') response.end(upstream.mappingBody);
    else if (url.startsWith('/wiki/') || url === '/items/4151.png') response.end(png);
    else response.writeHead(404).end();
  });
  const imageUpstreams = {
    items: `${origin}/items`,
    metrics: `${origin}/metrics`,
    itemFallback: { mappingUrl: `${origin}/mapping`, imageDirectoryUrl: `${origin}/wiki` },
  };
  ({ app } = await backend.startInstance({
    imageUpstreams,
    feedbackRecipient: 'help@runeside.example',
  }));
});

const getItemIcon = (itemId) => app.inject(`/images/items/${itemId}.png`);

test('an item without an icon at its upstream gets the enlarged wiki image', async () => {
  const response = await getItemIcon(1);

  expect((await sharp(response.rawPayload).metadata()).width).toBe(12);
});

test('the icon, mapping and wiki requests each carry the contact address', async () => {
  await getItemIcon(1);

  expect(upstream.userAgents).toEqual(
    Array(3).fill('Runeside image cache (help@runeside.example)'),
  );
});

test.each([
  [1, '/wiki/Ahrim%27s_hood_(100%25).png'],
  [2, '/wiki/..%2Fmapping%3Fa%23b.png'],
])('the file name of item %d is one encoded path segment', async (itemId, expectedPath) => {
  await getItemIcon(itemId);

  expect(upstream.paths.at(-1)).toBe(expectedPath);
});

test('an item that the mapping does not list gets status 404', async () => {
  expect((await getItemIcon(3)).statusCode).toBe(404);
});

test.each(['items/4151', 'metrics/1'])('%s does not download the mapping', async (imagePath) => {
  await app.inject(`/images/${imagePath}.png`);

  expect(upstream.paths).toEqual([`/${imagePath}.png`]);
});

test('several items share one download of the mapping', async () => {
  await runConcurrently(5, getItemIcon);

  expect(upstream.paths.filter((path) => path === '/mapping')).toHaveLength(1);
});

test.each(['<html>Maintenance</html>', '{}', MAPPING.slice(0, 20)])(
  'the mapping body %j is not cached',
  async (mappingBody) => {
    upstream.mappingBody = mappingBody;
    await getItemIcon(1);
    upstream.mappingBody = MAPPING;

    expect((await getItemIcon(1)).statusCode).toBe(200);
  },
);
