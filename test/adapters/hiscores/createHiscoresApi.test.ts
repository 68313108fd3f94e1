import * as fc from 'fast-check';
import { createHiscoresApi } from '../../../src/adapters/hiscores/createHiscoresApi';
import { parseHiscoresResponse } from '../../../src/adapters/hiscores/parseHiscoresResponse';
import { createHttpClient } from '../../../src/adapters/http/createHttpClient';
import { GAME_MODES } from '../../../src/game/gameModes';
import { setUpHttpServers } from '../../support/startHttpServer';

const startHttpServer = setUpHttpServers();
const BODY = { skills: [{ name: 'Overall', rank: 1, level: 2, xp: 3 }], activities: [] };

async function startApi(status = 200) {
  const urls = [];
  const origin = await startHttpServer((request, response) => {
    urls.push(new URL(request.url, 'http://localhost'));
    response.writeHead(status).end(JSON.stringify(BODY));
  });
  return { api: createHiscoresApi(createHttpClient('test'), origin), urls };
}

test('each of the 11 modes has its own table', async () => {
  const { api, urls } = await startApi();

  for (const mode of GAME_MODES) await api.getHiscores('a', mode);

  expect(new Set(urls.map(({ pathname }) => pathname)).size).toBe(11);
});

test('a name copied from the game is requested with ordinary spaces', async () => {
  const { api, urls } = await startApi();

  await api.getHiscores('Oak\u00A0Tree', 'normal');

  expect(urls[0].searchParams.get('player')).toBe('oak tree');
});

test('status 404 means that the player is not in the table', async () => {
  const { api } = await startApi(404);

  await expect(api.getHiscores('a', 'normal')).rejects.toMatchObject({ kind: 'notFound' });
});

test('every activity keeps its own name and score, wherever it is inserted', async () => {
  const rowArbitrary = fc.record({ name: fc.string(), rank: fc.integer(), score: fc.integer() });
  await fc.assert(
    fc.property(fc.array(rowArbitrary), (activities) => {
      expect(parseHiscoresResponse({ ...BODY, activities }).activities).toEqual(
        activities.map(({ name, rank, score }) => ({ activity: name, rank, score })),
      );
    }),
    { seed: 1 },
  );
});
