import { SAMPLE_ITEMS } from '../../dev/gameServers/samplePricedItems';
import { serializeRecord } from '../../src/features/storage/collection';
import { getXpForLevel } from '../../src/game/experience';
import { SKILL_IDS } from '../../src/game/skills';
import { BUNDLED_CONTENT } from '../../src/generated/bundledContent';
import { createTestServices } from './createTestRuntime';

const SCALED_CONTENT_NAMES = ['clues', 'quests', 'skill-actions', 'map-locations', 'timer-presets'];
const ITEM_COUNT = 4682;
const ITEM_VARIANTS = [
  'ornament kit',
  'set',
  'mould',
  'seed',
  'page',
  'tips',
  'mix',
  'shard',
  'hilt',
  'scroll',
  'dust',
];
const HOUR_MS = 3_600_000;

function createList(count, createEntry) {
  return Array.from({ length: count }, (_, index) => createEntry(index));
}

function createRemoteApis(scale) {
  const nowMs = Date.now();
  const items = createList(ITEM_COUNT * scale, (id) => {
    const baseName = SAMPLE_ITEMS[id % SAMPLE_ITEMS.length][1];
    const name = `${baseName} ${ITEM_VARIANTS[id % ITEM_VARIANTS.length]} ${Math.floor(id / 400)}`;
    return { id, name, isMembers: true, buyLimit: 70, highAlchValue: 900 };
  });
  const prices = new Map(
    items.map(({ id }) => [
      id,
      { high: 1000 + id, low: 990 + id, highTimeMs: nowMs, lowTimeMs: nowMs },
    ]),
  );
  const points = createList(168, (hour) => ({
    timeMs: nowMs - (168 - hour) * HOUR_MS,
    high: 1000 + hour,
    low: 990,
    volume: hour,
  }));
  const skillNames = ['overall', ...SKILL_IDS];
  const hiscores = {
    skills: skillNames.map((skill, index) => ({
      skill,
      rank: 1000,
      level: 60 + index,
      xp: getXpForLevel(60 + index),
    })),
    activities: createList(92 * scale, (index) => ({
      activity: `Boss ${index}`,
      rank: 500,
      score: index,
    })),
  };
  const gains = skillNames.map((skill) => ({
    skill,
    xpGained: 50_000,
    levelsGained: 1,
    rankChange: -10,
  }));
  const coverage = { startMs: points[0].timeMs, endMs: nowMs };
  const articles = createList(15 * scale, (index) => ({
    url: `https://secure.runescape.com/m=news/${index}`,
    title: `Update ${index}`,
    summary: 'This week’s changes.',
    category: 'Game Updates',
    publishedAtMs: nowMs,
    imageUrl: null,
  }));
  return {
    hiscoresApi: { getHiscores: async () => hiscores },
    newsApi: { getArticles: async () => articles },
    pricesApi: {
      getItems: async () => items,
      getLatestPrices: async () => prices,
      getPriceHistory: async () => ({ points, ...coverage, stepMs: HOUR_MS }),
    },
    trackerApi: {
      getGains: async (name, period) => ({ name, period, coverage, gains, activityGains: [] }),
      getXpTimeline: async () =>
        createList(20 * scale, (index) => ({
          timeMs: coverage.startMs + index * 60_000,
          xp: index * 100,
        })),
    },
  };
}

/** Services with a player's ordinary data when `scale` is 1, and `scale` times as much otherwise. */
export function createFilledServices(scale) {
  const services = createTestServices(createRemoteApis(scale));
  const storeRecord = (key, value) =>
    services.userStorage.set(key, serializeRecord(1, Date.now(), value));
  const storeRecords = (name, count, createValue) =>
    createList(count * scale, (index) => storeRecord(`${name}/${index}`, createValue(index)));

  storeRecord('settings/default', {
    defaultPlayer: 'Oak Tree',
    defaultMode: 'normal',
    overlayOpacity: 90,
    timerSound: true,
    theme: 'dark',
  });
  storeRecords('notes', 20, (index) => ({
    title: `Raid notes ${index}`,
    body: 'Bring a rune pouch. '.repeat(50),
    createdAtMs: 1,
  }));
  storeRecords('todos', 30, (order) => ({
    text: `Run ${order}`,
    isDone: false,
    skillId: 'farming',
    targetLevel: null,
    hasReachedTarget: false,
    order,
    createdAtMs: 1,
  }));
  storeRecords('timers', 6, (index) => ({
    name: `Patch ${index}`,
    durationSeconds: 4800,
    preset: null,
    run: null,
    pausedRemainingMs: null,
    createdAtMs: index,
  }));
  storeRecords('price-watchlist', 10, (index) => ({ name: `Item ${index}` }));
  storeRecords('favourite-players', 5, (index) => ({ name: `Player ${index}`, mode: 'normal' }));

  for (const name of scale > 1 ? SCALED_CONTENT_NAMES : []) {
    const file = BUNDLED_CONTENT[name].load();
    const records = createList(scale, (copyIndex) =>
      file.records.map((record) =>
        copyIndex === 0 ? record : { ...record, id: `${record.id}-${copyIndex}` },
      ),
    ).flat();
    services.contentStorage.set(
      `${name}@${file.schemaVersion}@9999`,
      JSON.stringify({ ...file, records }),
    );
  }
  return services;
}
