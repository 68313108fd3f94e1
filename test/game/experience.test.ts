import * as fc from 'fast-check';
import {
  getActionCount,
  getLevelForXp,
  getLevelProgress,
  getXpForLevel,
  MAX_XP,
} from '../../src/game/experience';

const LEVELS = Array.from({ length: 126 }, (_, index) => index + 1);

test.each([
  [1, 0],
  [2, 83],
  [50, 101_333],
  [92, 6_517_253],
  [99, 13_034_431],
  [126, 188_884_740],
])('level %i starts at %i XP', (level, xp) => {
  expect(getXpForLevel(level)).toBe(xp);
});

test.each([0, 127, 1.5, NaN])('getXpForLevel rejects level %d', (level) => {
  expect(() => getXpForLevel(level)).toThrow(RangeError);
});

test.each([
  [173, 2],
  [174, 3],
  [MAX_XP, 126],
])('%i XP is level %i', (xp, level) => {
  expect(getLevelForXp(xp)).toBe(level);
});

test('the first XP of every level maps back to that level', () => {
  expect(LEVELS.map((level) => getLevelForXp(getXpForLevel(level)))).toEqual(LEVELS);
});

test('one XP below every boundary maps to the previous level', () => {
  expect(LEVELS.slice(1).map((level) => getLevelForXp(getXpForLevel(level) - 1))).toEqual(
    LEVELS.slice(0, -1),
  );
});

test('any XP lies between the start of its level and the start of the next', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: getXpForLevel(126) - 1 }), (xp) => {
      expect(getXpForLevel(getLevelForXp(xp))).toBeLessThanOrEqual(xp);
      expect(getXpForLevel(getLevelForXp(xp) + 1)).toBeGreaterThan(xp);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('progress at level 126 counts towards the XP cap', () => {
  expect(getLevelProgress(188_884_740)).toEqual({
    level: 126,
    remainingXp: 11_115_260,
    fraction: 0,
  });
});

test('999 XP at 33.3 XP each takes 30 actions', () => {
  expect(getActionCount(999, 33.3)).toBe(30);
});

test('the action count equals the count in integer arithmetic', async () => {
  const tenthsArbitrary = fc.integer({ min: 1, max: 50_000 });
  await fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 40_000 }),
      tenthsArbitrary,
      fc.integer({ min: 0, max: 1 }),
      (count, tenthsPerAction, extraTenths) => {
        const remainingXp = (count * tenthsPerAction + extraTenths) / 10;

        expect(getActionCount(remainingXp, tenthsPerAction / 10)).toBe(count + extraTenths);
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('a reached target takes no actions', () => {
  expect(getActionCount(-5, 10)).toBe(0);
});
