import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getGameServerOrigins } from '../../dev/gameServers/gameServerOrigins';
import { readRecording } from '../../dev/gameServers/referenceData';
import { startGameServers } from '../../dev/gameServers/startGameServers';
import { REFERENCE_DATA_DIRECTORY } from '../../scripts/projectPaths';
import { createRemoteServices } from '../../src/adapters/createRemoteServices';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { createWikiApi } from '../../src/adapters/wiki/createWikiApi';
import { getActivityMetric, getActivityName } from '../../src/features/player/activityMetrics';
import { formatLevelSummary } from '../../src/features/player/formatLevels';
import { getHiscoresRows } from '../../src/features/player/hiscoresRows';
import { getTotalGain, getTrainedSkills } from '../../src/features/tracker/gains';
import { getWikiArticleUrl } from '../../src/game/wikiUrls';
import { describePartialCoverage } from '../../src/tools/tracker/periods';
import { describeWithReferenceData } from '../support/describeWithReferenceData';
import { setUpHttpServers } from '../support/startHttpServer';

describeWithReferenceData('recordings through the real adapters', () => {
  const startHttpServer = setUpHttpServers();
  let servers;
  let services;
  beforeAll(async () => {
    servers = await startGameServers();
    const origins = { ...getGameServerOrigins(servers.baseUrl), backend: '', images: '' };
    services = createRemoteServices(createHttpClient('test'), origins);
  });
  afterAll(() => servers.stop());

  describe('hiscores', () => {
    const getHiscores = (name) => services.hiscoresApi.getHiscores(name, 'normal');
    const getRows = async (name) => getHiscoresRows(await getHiscores(name));

    test.each([
      ['Example Max', { value: 2278, xp: 4_600_000_000, rank: 126_139 }],
      ['Example Boss', { value: 2376, xp: 1_244_528_255, rank: 2916 }],
      ['Example Gap', { value: 1466, xp: 27_957_906, rank: 1_641_835 }],
      ['Example Low', { value: 426, xp: 978_804, rank: null }],
    ])('%s has the recorded Overall row', async (name, expectedRow) => {
      expect((await getRows(name))[0]).toMatchObject({ id: 'overall', ...expectedRow });
    });

    test('the current layout has 25 skill rows, 72 bosses, 7 clue rows and 13 minigames', async () => {
      const rows = await getRows('Example Boss');

      const counts = ['skills', 'bosses', 'clues', 'minigames'].map(
        (group) => rows.filter((row) => row.group === group).length,
      );
      expect(counts).toEqual([25, 72, 7, 13]);
    });

    test('an untrained skill is level 1', async () => {
      const sailing = (await getRows('Example Max')).find(({ id }) => id === 'sailing');

      expect(sailing).toMatchObject({ value: 1, xp: 0, rank: null });
    });

    test('withheld Hitpoints make the combat level a lower bound', async () => {
      expect(formatLevelSummary(await getHiscores('Example Gap'))).toMatch(
        /^Total 1,466 · Combat at least \d+$/,
      );
    });

    test('the combat level is the one that Wise Old Man recorded for the account', async () => {
      expect(formatLevelSummary(await getHiscores('Example Low'))).toBe('Total 426 · Combat 24');
    });

    test('each activity has the metric of its icon', () => {
      const iconIndexPath = path.join(REFERENCE_DATA_DIRECTORY, 'icons/metric-names.json');
      const entries = Object.entries(JSON.parse(readFileSync(iconIndexPath, 'utf8'))).slice(25);

      expect(entries.map(([name]) => [name, getActivityMetric(name)])).toEqual(entries);
    });

    test('each tracked metric is named as on the hiscores', async () => {
      const { bosses, activities } = JSON.parse(
        readRecording('wise-old-man/gained-week-2026-10.json'),
      ).data;
      const hiscoresNames = (await getRows('Example Boss')).map(({ name }) => name);

      const names = Object.keys({ ...bosses, ...activities }).map(getActivityName);

      expect(names.filter((name) => !hiscoresNames.includes(name))).toEqual([]);
    });
  });

  describe('Wise Old Man', () => {
    const getWeek = () => services.trackerApi.getGains('Example Boss', 'week');

    test('the week has the recorded totals', async () => {
      expect(getTotalGain(await getWeek())).toEqual({
        xpGained: 21_850_499,
        levelsGained: 30,
        rankChange: 8615,
      });
    });

    test('the trained skills are ordered by gain', async () => {
      expect(getTrainedSkills(await getWeek())).toEqual([
        { skill: 'firemaking', xpGained: 19_832_419, levelsGained: 0, rankChange: 15_390 },
        { skill: 'fletching', xpGained: 1_216_938, levelsGained: 9, rankChange: 99_868 },
        { skill: 'woodcutting', xpGained: 684_842, levelsGained: 8, rankChange: 122_457 },
        { skill: 'construction', xpGained: 116_300, levelsGained: 13, rankChange: 110_346 },
      ]);
    });

    test('Runecraft has the id that the hiscores use', async () => {
      expect((await getWeek()).gains.map(({ skill }) => skill)).toContain('runecraft');
    });

    test('only bosses with kills are listed', async () => {
      expect((await getWeek()).activityGains).toEqual([
        { metric: 'wintertodt', isBoss: true, scoreGained: 895 },
      ]);
    });

    test('snapshots that span three and a half days are reported as partial', async () => {
      expect(describePartialCoverage(await getWeek())).toMatch(/only 3 days of the past week/);
    });

    test('a period without snapshots has no coverage and no gain', async () => {
      const result = await services.trackerApi.getGains('Example Max', 'week');

      expect([result.coverage, getTotalGain(result)]).toEqual([
        null,
        { xpGained: 0, levelsGained: 0, rankChange: null },
      ]);
    });

    test.each(['Example Gap', 'Example Low'])('the player %s confirms an update', async (name) => {
      await expect(services.trackerApi.updatePlayer(name)).resolves.toBeUndefined();
    });
  });

  describe('news', () => {
    test('the recorded headlines keep their links, categories and dates', async () => {
      const headlines = JSON.parse(readRecording('news/headlines-derived-2027-01-02.json'));

      expect(await services.newsApi.getArticles()).toMatchObject(
        headlines.map(({ ts, url, category }) => ({ publishedAtMs: ts, url, category })),
      );
    });

    test('an entity in a recorded title is decoded', async () => {
      expect((await services.newsApi.getArticles())[6].title).toBe(
        'New Player Mobile Updates & More',
      );
    });
  });

  describe('wiki', () => {
    test.each(['many-results', 'apostrophe', 'ampersand', 'no-results'])(
      'the suggestions of opensearch-%s lead to the URLs that the wiki gives',
      async (name) => {
        const [query, , , expectedUrls] = JSON.parse(readRecording(`wiki/opensearch-${name}.json`));

        const titles = await services.wikiApi.getSuggestions(query);

        expect(titles.map(getWikiArticleUrl)).toEqual(expectedUrls);
      },
    );

    test('an API error with status 200 is a failure', async () => {
      const origin = await startHttpServer((_request, response) =>
        response.end(readRecording('wiki/error-missing-title.json')),
      );

      await expect(
        createWikiApi(createHttpClient('test'), origin).getSuggestions('a'),
      ).rejects.toMatchObject({ kind: 'malformed' });
    });
  });
});
