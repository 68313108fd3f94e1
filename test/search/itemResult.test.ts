import { toItemResult } from '../../src/search/itemResult';

const MINUTE_MS = 60_000;
const NOW_MS = 1000 * MINUTE_MS;
const ITEM = { id: 4151, name: 'Abyssal whip' };

function getResult({ buyAgeMinutes = 1, sellAgeMinutes = 1, marketId = 'main' }) {
  const price = {
    high: 900,
    highTimeMs: NOW_MS - buyAgeMinutes * MINUTE_MS,
    low: 800,
    lowTimeMs: NOW_MS - sellAgeMinutes * MINUTE_MS,
  };
  return toItemResult({ item: ITEM, price, marketId }, NOW_MS);
}

test('an old buy price has its own age, although the item sold since', () => {
  expect(getResult({ buyAgeMinutes: 180 }).answer).toEqual({
    label: 'Buy',
    text: '900',
    note: 'stale · 3 h ago',
    isStale: true,
  });
});

test('prices from ten million are abbreviated', () => {
  const price = { high: 1_011_984_676, highTimeMs: NOW_MS, low: 14_600_000, lowTimeMs: NOW_MS };
  expect(toItemResult({ item: ITEM, price, marketId: 'main' }, NOW_MS)).toMatchObject({
    answer: { text: '1.012b' },
    subtitle: 'Sell 14.6m',
  });
});

test('an old sell price is marked stale', () => {
  expect(getResult({ sellAgeMinutes: 180 }).subtitle).toBe('Sell 800 stale');
});

test('a price of another market names it', () => {
  expect(getResult({ marketId: 'hardcore' }).subtitle).toBe('Hardcore Worlds · Sell 800');
});
