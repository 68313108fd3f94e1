import * as fc from 'fast-check';
import { formatDuration, parseDuration } from '../../src/game/duration';

const SEED = 6;

test.each([
  ['80m', 4800],
  ['1h20', 4800],
  ['1:20:00', 4800],
  ['80', 4800],
  [' 1 H 20 min ', 4800],
  ['1 hour and 20 minutes', 4800],
  ['1h, 20m', 4800],
  ['５ｍ', 300],
  ['5:30', 330],
  ['2m30', 150],
  ['1.5h', 5400],
  ['1,5h', 5400],
  ['1,200s', 1200],
  ['10s', 10],
  ['1d', 86_400],
])('parses "%s" as %d seconds', (text, expectedSeconds) => {
  expect(parseDuration(text)).toBe(expectedSeconds);
});

test.each([
  '',
  ' ',
  'h',
  '-5m',
  '1:75',
  '1:2:3:4',
  '20m1h',
  '5m5m',
  '1 20',
  '10s5',
  '5x',
  '⏰',
  '<b>1m</b>',
])('rejects "%s"', (text) => {
  expect(parseDuration(text)).toBeNull();
});

test('rejects a 100,000-character paste', () => {
  expect(parseDuration('1'.repeat(100_000))).toBeNull();
});

test('reads back every formatted duration', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 4_000_000 }), (tenths) => {
      expect(parseDuration(formatDuration(tenths / 10))).toBe(tenths / 10);
    }),
    { seed: SEED },
  );
});

test('returns null or a finite, non-negative number for any text', async () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789dhms:., -') });
  await fc.assert(
    fc.property(texts, (text) => {
      const seconds = parseDuration(text);
      expect(seconds === null || (Number.isFinite(seconds) && seconds >= 0)).toBe(true);
    }),
    { seed: SEED, numRuns: 2000 },
  );
});
