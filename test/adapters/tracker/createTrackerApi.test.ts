import * as fc from 'fast-check';
import { getGameServerOrigins } from '../../../dev/gameServers/gameServerOrigins';
import { startGameServers } from '../../../dev/gameServers/startGameServers';
import { createHttpClient } from '../../../src/adapters/http/createHttpClient';
import { createTrackerApi } from '../../../src/adapters/tracker/createTrackerApi';
import { parseGainsResponse } from '../../../src/adapters/tracker/parseGainsResponse';
import { parseTimelineResponse } from '../../../src/adapters/tracker/parseTimelineResponse';
import { getTotalGain } from '../../../src/features/tracker/gains';
import { createGainsBody } from '../../support/createGainsBody';

function parseSkill(skillId, skills) {
  return parseGainsResponse(createGainsBody(skills)).gains.find(({ skill }) => skill === skillId);
}

describe('parseGainsResponse', () => {
  test('a lower rank number is a climb', () => {
    const gain = parseSkill('overall', { overall: { xp: [1, 2], rank: [500, 400] } });

    expect(gain.rankChange).toBe(100);
  });

  test('a rank that starts at -1 has no change', () => {
    const gain = parseSkill('overall', { overall: { xp: [1, 2], rank: [-1, 900_000] } });

    expect(gain.rankChange).toBeNull();
  });

  test('a skill that becomes ranked does not count its whole XP as a gain', () => {
    const skills = { overall: { xp: [9e6, 9.1e6] }, magic: { xp: [-1, 3e6, 3e6] } };

    expect(parseSkill('magic', skills)).toMatchObject({ xpGained: null, levelsGained: null });
  });

  test('a skill trained from 0 XP counts in full', () => {
    const skills = { overall: { xp: [9e6, 9.1e6] }, sailing: { xp: [-1, 80_000, 80_000] } };

    expect(parseSkill('sailing', skills).xpGained).toBe(80_000);
  });

  test('the total is the sum of the known skills when Overall starts at -1', () => {
    const body = createGainsBody({
      overall: { xp: [-1, 9e6, 0] },
      magic: { xp: [-1, 3e6, 3e6] },
      mining: { xp: [1000, 1500] },
    });

    expect(getTotalGain(parseGainsResponse(body)).xpGained).toBe(500);
  });

  test('no sentinel makes a gain negative', async () => {
    const value = fc.oneof(fc.constant(-1), fc.nat(200_000_000));
    const skill = fc.record({ xp: fc.tuple(value, value), level: fc.tuple(value, value) });
    await fc.assert(
      fc.property(skill, skill, (overall, magic) => {
        const total = getTotalGain(parseGainsResponse(createGainsBody({ overall, magic })));
        expect(Math.min(total.xpGained, total.levelsGained)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1 },
    );
  });
});

test('a timeline is oldest first and has no sentinel values', async () => {
  const row = fc.record({ value: fc.integer({ min: -1, max: 5 }), timeMs: fc.nat() });
  await fc.assert(
    fc.property(fc.array(row), (rows) => {
      const body = rows.map(({ value, timeMs }) => ({ value, date: new Date(timeMs).toJSON() }));
      const expectedTimes = rows.filter(({ value }) => value > 0).map(({ timeMs }) => timeMs);
      expect(parseTimelineResponse(body).map(({ timeMs }) => timeMs)).toEqual(
        expectedTimes.sort((first, second) => first - second),
      );
    }),
    { seed: 1 },
  );
});

describe('over HTTP', () => {
  let servers;
  let api;
  beforeEach(async () => {
    servers = await startGameServers();
    api = createTrackerApi(createHttpClient('test'), getGameServerOrigins(servers.baseUrl).tracker);
  });
  afterEach(() => servers.stop());

  test('an untracked player is not found', async () => {
    await expect(api.getGains('Hidden Elm', 'week')).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('an update starts tracking', async () => {
    await api.updatePlayer('HIDDEN_ELM');

    expect(getTotalGain(await api.getGains('Hidden Elm', 'week')).xpGained).toBe(0);
  });

  test('a second update reports the cooldown', async () => {
    await api.updatePlayer('Oak Tree');

    await expect(api.updatePlayer('Oak Tree')).rejects.toMatchObject({
      details: { code: 'PLAYER_IS_RATE_LIMITED', retryAfterMs: expect.any(Number) },
    });
  });
});
