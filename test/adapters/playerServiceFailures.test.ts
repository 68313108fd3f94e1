import { createHiscoresApi } from '../../src/adapters/hiscores/createHiscoresApi';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { createNewsApi } from '../../src/adapters/news/createNewsApi';
import { createTrackerApi } from '../../src/adapters/tracker/createTrackerApi';
import { createWikiApi } from '../../src/adapters/wiki/createWikiApi';
import { setUpHttpServers } from '../support/startHttpServer';

const startHttpServer = setUpHttpServers();

const REQUESTS = {
  getHiscores: (client, origin) => createHiscoresApi(client, origin).getHiscores('a', 'normal'),
  getGains: (client, origin) => createTrackerApi(client, origin).getGains('a', 'week'),
  getXpTimeline: (client, origin) => createTrackerApi(client, origin).getXpTimeline('a', 'week'),
  updatePlayer: (client, origin) => createTrackerApi(client, origin).updatePlayer('a'),
  getArticles: (client, origin) => createNewsApi(client, origin).getArticles(),
  getSuggestions: (client, origin) => createWikiApi(client, origin).getSuggestions('a'),
};

describe.each(Object.entries(REQUESTS))('%s', (_name, sendRequest) => {
  test.each([
    ['status 429', 429, '', 'rateLimited'],
    ['status 500', 500, '', 'unavailable'],
    ['an HTML page with status 200', 200, '<html><body>Maintenance</body></html>', 'malformed'],
    ['a truncated body', 200, '{"skills":[{"na', 'malformed'],
    ['an empty body', 200, '', 'malformed'],
    ['JSON of another shape', 200, '{"error":{"code":"x"}}', 'malformed'],
  ])('rejects %s', async (_description, status, body, expectedKind) => {
    const origin = await startHttpServer((_request, response) =>
      response.writeHead(status).end(body),
    );

    await expect(sendRequest(createHttpClient('test'), origin)).rejects.toMatchObject({
      kind: expectedKind,
    });
  });
});
