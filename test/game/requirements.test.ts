import * as fc from 'fast-check';
import { evaluateAllRequirements, evaluateRequirement } from '../../src/game/evaluateRequirement';
import { getXpForLevel } from '../../src/game/experience';
import { mergeRequirements } from '../../src/game/mergeRequirements';
import { getMissingLevels } from '../../src/game/missingLevels';
import type { Requirement } from '../../src/game/Requirement';
import type { SkillId } from '../../src/game/skills';
import { createAccount } from '../support/gameAccounts';

function createSkillRequirement(
  skillId: SkillId,
  level: number,
  isBoostable: boolean | null = false,
): Requirement {
  return { type: 'skill', skillId, level, isBoostable };
}

describe('evaluateRequirement', () => {
  test.each([
    [70, false, 'met'],
    [69, false, 'unmet'],
    [69, null, 'unmet'],
    [65, true, 'boostable'],
    [64, true, 'unmet'],
    [null, true, 'unknown'],
  ])('70 Mining at level %s with isBoostable %s is %s', (mining, isBoostable, status) => {
    expect(
      evaluateRequirement(
        createSkillRequirement('mining', 70, isBoostable),
        createAccount({ mining }),
      ),
    ).toBe(status);
  });

  test('a combat potion boosts by more than 5 levels', () => {
    expect(
      evaluateRequirement(
        createSkillRequirement('strength', 74, true),
        createAccount({ strength: 60 }),
      ),
    ).toBe('boostable');
  });

  test('a withheld skill meets its minimum level', () => {
    expect(
      evaluateRequirement(
        createSkillRequirement('hitpoints', 10),
        createAccount({ hitpoints: null }),
      ),
    ).toBe('met');
  });

  test.each([
    ['started', 'finished', 'met'],
    ['started', 'started', 'met'],
    ['finished', 'started', 'unmet'],
  ] as const)('a quest required %s and now %s is %s', (state, currentState, status) => {
    const account = createAccount({}, { questStates: new Map([['lost-city', currentState]]) });

    expect(evaluateRequirement({ type: 'quest', questId: 'lost-city', state }, account)).toBe(
      status,
    );
  });

  test.each([
    [100, 'met'],
    [110, 'unknown'],
    [126, 'unmet'],
  ])('combat level %i with Hitpoints withheld is %s', (value, status) => {
    expect(
      evaluateRequirement(
        { type: 'combatLevel', value },
        createAccount({ hitpoints: null, prayer: 90 }),
      ),
    ).toBe(status);
  });

  test.each([
    [65, 'met'],
    [64, 'unmet'],
  ])('130 combined levels with 65 Attack and %i Strength are %s', (strength, status) => {
    const requirement: Requirement = {
      type: 'combinedLevel',
      skillIds: ['attack', 'strength'],
      value: 130,
    };

    expect(evaluateRequirement(requirement, createAccount({ attack: 65, strength }))).toBe(status);
  });

  test.each([
    [[], 'unknown'],
    [['Dusty key'], 'met'],
  ])('an unlock with %j confirmed is %s', (names, status) => {
    expect(
      evaluateRequirement(
        { type: 'unlock', name: 'Dusty key' },
        createAccount({}, { unlockNames: new Set(names) }),
      ),
    ).toBe(status);
  });

  test.each([
    ['anyOf', 'boostable'],
    ['allOf', 'unmet'],
  ] as const)('%s over an unmet and a boostable option is %s', (type, status) => {
    const options = [
      createSkillRequirement('mining', 70),
      createSkillRequirement('fishing', 70, true),
    ];

    expect(evaluateRequirement({ type, options }, createAccount({ mining: 68, fishing: 68 }))).toBe(
      status,
    );
  });
});

describe('mergeRequirements', () => {
  test('drops a boostable level that a fixed level covers', () => {
    const fixedLevel = createSkillRequirement('hunter', 66);

    expect(mergeRequirements([createSkillRequirement('hunter', 60, true), fixedLevel])).toEqual([
      fixedLevel,
    ]);
  });

  test('keeps the finished state of a quest that is also required started', () => {
    const started: Requirement = { type: 'quest', questId: 'lost-city', state: 'started' };
    const finished: Requirement = { ...started, state: 'finished' };

    expect(mergeRequirements([finished, started])).toEqual([finished]);
  });

  test('never changes the overall status', async () => {
    const levelArbitrary = fc.integer({ min: 55, max: 70 });
    const requirementArbitrary = fc
      .tuple(fc.constantFrom<SkillId>('hunter', 'mining'), levelArbitrary, fc.option(fc.boolean()))
      .map((values) => createSkillRequirement(...values));
    await fc.assert(
      fc.property(
        fc.array(requirementArbitrary),
        fc.option(levelArbitrary),
        levelArbitrary,
        (requirements, hunter, mining) => {
          const account = createAccount({ hunter, mining });

          expect(evaluateAllRequirements(mergeRequirements(requirements), account)).toBe(
            evaluateAllRequirements(requirements, account),
          );
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('getMissingLevels', () => {
  const account = createAccount({ mining: 50, fishing: 60, hunter: null });

  test('counts only the highest level of a skill', () => {
    const requirements = [
      createSkillRequirement('mining', 70),
      createSkillRequirement('mining', 60),
    ];

    expect(getMissingLevels(requirements, account)).toEqual([
      { skillId: 'mining', level: 70, missingXp: getXpForLevel(70) - getXpForLevel(50) },
    ]);
  });

  test('omits an unknown skill', () => {
    expect(getMissingLevels([createSkillRequirement('hunter', 70)], account)).toEqual([]);
  });

  test('takes the alternative with the least XP missing', () => {
    const options = [createSkillRequirement('mining', 70), createSkillRequirement('fishing', 70)];

    expect(getMissingLevels([{ type: 'anyOf', options }], account)).toMatchObject([
      { skillId: 'fishing' },
    ]);
  });

  test('omits the alternatives of a met option', () => {
    const options = [createSkillRequirement('mining', 70), createSkillRequirement('fishing', 60)];

    expect(getMissingLevels([{ type: 'anyOf', options }], account)).toEqual([]);
  });
});
