import sharp from 'sharp';
import { setUpHttpServers } from '../support/startHttpServer';
import { countOutcomes, runConcurrently } from './support/concurrency';
import { setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();
const startHttpServer = setUpHttpServers();
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

let app;
let upstream;

beforeEach(async () => {
  const raw = { width: 2, height: 1, channels: 4 };
  const body = await sharp(Buffer.from([...BLACK, ...WHITE]), { raw })
    .png()
    .toBuffer();
  upstream = { statusCode: 200, headers: {}, body, paths: [] };
  upstream.origin = await startHttpServer((request, response) => {
    upstream.paths.push(request.url);
    response.writeHead(upstream.statusCode, upstream.headers).end(upstream.body);
  });
  ({ app } = await startImageInstance());
});

function startImageInstance() {
  const kinds = ['items', 'metrics', 'modes', 'map-clues'];
  const entries = kinds.map((kind) => [kind, `${upstream.origin}/${kind}`]);
  return backend.startInstance({ imageUpstreams: Object.fromEntries(entries) });
}

const getWhipIcon = () => app.inject('/images/items/4151.png');

test('an icon is enlarged 4 times without smoothing', async () => {
  const pixels = await sharp((await getWhipIcon()).rawPayload)
    .raw()
    .toBuffer();

  const expectedRow = [BLACK, BLACK, BLACK, BLACK, WHITE, WHITE, WHITE, WHITE].flat();
  expect([...pixels]).toEqual(Array(4).fill(expectedRow).flat());
});

test('an icon is cacheable for 30 days', async () => {
  expect((await getWhipIcon()).headers['cache-control']).toBe('public, max-age=2592000');
});

test('a map clue is requested by its encoded wiki name and keeps its size', async () => {
  const response = await app.inject("/images/map-clues/Map_clue_Dark_Warriors'_Fortress.png");

  expect(upstream.paths).toEqual(['/map-clues/Map_clue_Dark_Warriors%27_Fortress.png']);
  expect((await sharp(response.rawPayload).metadata()).width).toBe(2);
});

test('another instance serves a downloaded icon from the database', async () => {
  await getWhipIcon();
  ({ app } = await startImageInstance());

  expect((await getWhipIcon()).statusCode).toBe(200);
  expect(upstream.paths).toHaveLength(1);
});

test('the 120 icons of a first Hiscores screen are within the rate limit', async () => {
  const responses = await runConcurrently(120, (index) =>
    app.inject(`/images/metrics/boss_${index}.png`),
  );

  expect(countOutcomes(responses)).toEqual({ 200: 120 });
});

test('an absent icon is requested upstream once', async () => {
  upstream.statusCode = 404;
  await getWhipIcon();

  expect((await getWhipIcon()).statusCode).toBe(404);
  expect(upstream.paths).toHaveLength(1);
});

test('an expired icon is served during an upstream outage', async () => {
  await getWhipIcon();
  await backend.runSql('update images set expires_at = now()');
  upstream.statusCode = 500;

  expect((await getWhipIcon()).statusCode).toBe(200);
});

test.each([
  ['status 500', { statusCode: 500 }],
  ['an HTML body', { body: '<html>Maintenance</html>' }],
  ['a body of 3 MB', { body: Buffer.alloc(3_000_000) }],
  ['a redirect', { statusCode: 302, headers: { location: '/elsewhere.png' } }],
])('an upstream response with %s gives status 502 and is not cached', async (_name, response) => {
  Object.assign(upstream, response);

  expect((await getWhipIcon()).statusCode).toBe(502);
  expect(upstream.paths).toEqual(['/items/4151.png']);
  expect(await backend.runSql('select * from images')).toEqual([]);
});

test.each([
  'items/whip.png',
  'items/04151.png',
  'items/4151.gif',
  'metrics/..%2Fitems%2F1.png',
  'modes/a%3Fb.png',
  'map-clues/Abyssal_whip.png',
  'constructor/1.png',
  'itemFallback/1.png',
])('/images/%s gets status 404 without an upstream request', async (path) => {
  expect((await app.inject(`/images/${path}`)).statusCode).toBe(404);
  expect(upstream.paths).toEqual([]);
});
