import type { FastifyInstance } from 'fastify';
import { getWikiArticleUrl } from '../../src/game/wikiUrls';
import { readRecording } from './referenceData';

const RECORDING_BY_QUERY = new Map([
  ['desert treasure', 'opensearch-many-results.json'],
  ["daddy's home", 'opensearch-apostrophe.json'],
  ['lumbridge & draynor diary', 'opensearch-ampersand.json'],
  ['guam leaf shop', 'opensearch-no-results.json'],
]);

const SAMPLE_TITLES = [
  'Abyssal whip',
  'Agility training',
  'Barrows',
  'Desert Treasure I',
  'Dragon bones',
  'Dragon defender',
  'Dragon scimitar',
  'Dragon Slayer I',
  'Dragon Slayer II',
  'Fairy rings',
  'Slayer training',
  'Vorkath',
  'Zulrah',
  'Zulrah/Strategies',
];

export function registerWikiRoutes(app: FastifyInstance): void {
  app.get<{ Querystring: { search?: string } }>('/api.php', ({ query: { search = '' } }, reply) => {
    const prefix = search.toLowerCase();
    const recordingName = RECORDING_BY_QUERY.get(prefix);
    const recording = recordingName === undefined ? null : readRecording(`wiki/${recordingName}`);
    if (recording !== null) return reply.type('application/json').send(recording);
    const titles = SAMPLE_TITLES.filter((title) => title.toLowerCase().startsWith(prefix));
    return [search, titles, titles.map(() => ''), titles.map(getWikiArticleUrl)];
  });
}
