import * as fc from 'fast-check';
import {
  COMBAT_SKILL_IDS,
  getCombatLevel,
  getDominantStyle,
  getExactCombatLevel,
  getLevelsToNextCombatLevel,
  type CombatLevels,
} from '../../src/game/combatLevel';

/** `levels` are Attack, Strength, Defence, Hitpoints, Ranged, Magic and Prayer. */
function toLevels(levels: number[]) {
  return Object.fromEntries(
    COMBAT_SKILL_IDS.map((id, index) => [id, levels[index]]),
  ) as CombatLevels;
}

test.each([
  [[1, 1, 1, 10, 1, 1, 1], 3],
  [[99, 99, 99, 99, 99, 99, 99], 126],
  [[99, 99, 99, 99, 99, 99, 89], 124],
  [[99, 99, 90, 90, 90, 98, 70], 118],
  [[126, 126, 126, 126, 126, 126, 126], 126],
])('levels %j give combat level %i', (levels, combatLevel) => {
  expect(getCombatLevel(toLevels(levels))).toBe(combatLevel);
});

test('a maxed account is exactly 126.1', () => {
  expect(getExactCombatLevel(toLevels(Array(7).fill(99)))).toBe(126.1);
});

test.each([
  [[60, 60, 1, 10, 70, 70, 1], 'melee'],
  [[40, 40, 1, 10, 70, 60, 1], 'ranged'],
  [[40, 40, 1, 10, 60, 70, 1], 'magic'],
])('levels %j are %s based', (levels, style) => {
  expect(getDominantStyle(toLevels(levels))).toBe(style);
});

test('an odd Prayer level needs only one more', () => {
  expect(getLevelsToNextCombatLevel(toLevels([99, 99, 99, 99, 99, 99, 89]))).toEqual({ prayer: 1 });
});

test('omits skills that would have to pass level 99', () => {
  expect(getLevelsToNextCombatLevel(toLevels([99, 99, 90, 90, 90, 98, 70]))).toEqual({
    defence: 4,
    hitpoints: 4,
    prayer: 8,
  });
});

describe('for any levels and skill', () => {
  const levelsArbitrary = fc
    .array(fc.integer({ min: 1, max: 99 }), { minLength: 7, maxLength: 7 })
    .map(toLevels);
  const skillIdArbitrary = fc.constantFrom(...COMBAT_SKILL_IDS);

  test('the levels needed raise the combat level, and one fewer does not', async () => {
    await fc.assert(
      fc.property(levelsArbitrary, skillIdArbitrary, (levels, skillId) => {
        const levelCount = getLevelsToNextCombatLevel(levels)[skillId];
        fc.pre(levelCount !== undefined);
        const getGain = (count: number) =>
          getCombatLevel({ ...levels, [skillId]: levels[skillId] + count }) -
          getCombatLevel(levels);

        expect([getGain(levelCount - 1), getGain(levelCount)]).toEqual([0, 1]);
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  test('the skill is omitted exactly when level 99 in it changes nothing', async () => {
    await fc.assert(
      fc.property(levelsArbitrary, skillIdArbitrary, (levels, skillId) => {
        const canRaise = getCombatLevel({ ...levels, [skillId]: 99 }) > getCombatLevel(levels);

        expect(skillId in getLevelsToNextCombatLevel(levels)).toBe(canRaise);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
