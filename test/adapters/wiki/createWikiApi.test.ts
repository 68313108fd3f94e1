import * as fc from 'fast-check';
import { createHttpClient } from '../../../src/adapters/http/createHttpClient';
import { createWikiApi } from '../../../src/adapters/wiki/createWikiApi';
import { setUpHttpServers } from '../../support/startHttpServer';

const startHttpServer = setUpHttpServers();

test('any search text reaches the wiki as text', async () => {
  const origin = await startHttpServer((request, response) => {
    const search = new URL(request.url, 'http://localhost').searchParams.get('search');
    response.end(JSON.stringify([search, [search], [''], ['']]));
  });
  const api = createWikiApi(createHttpClient('test'), origin);

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 1 }), async (text) => {
      expect(await api.getSuggestions(text)).toEqual([text]);
    }),
    { seed: 1, numRuns: 30, examples: [['a&action=parse#x'], ['100% +1'], ['<b>שלום</b>']] },
  );
});
