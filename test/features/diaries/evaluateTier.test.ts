import { createDiaryTierSearch, diariesContent } from '../../../src/features/diaries/diaries';
import { evaluateTier, getClosestTiers } from '../../../src/features/diaries/evaluateTier';
import { questsContent } from '../../../src/features/quests/quests';
import { evaluateRequirement, type Account } from '../../../src/game/evaluateRequirement';
import type { GameMode } from '../../../src/game/gameModes';
import { createTestRuntime } from '../../support/createTestRuntime';
import { createAccount } from '../../support/gameAccounts';

const runtime = createTestRuntime();
const { records: tiers } = runtime.getSingleton(diariesContent);

/** Every quest but Troubled Tortugans is finished. */
function createProgress(mode: GameMode): Partial<Account> {
  const quests = runtime
    .getSingleton(questsContent)
    .records.filter(({ id }) => id !== 'troubled-tortugans');
  return {
    mode,
    questStates: new Map(quests.map(({ id }) => [id, 'finished'])),
    unlockNames: new Set(['153 Museum Kudos']),
  };
}

function evaluateTierById(tierId: string, account: Account, completedTaskIds: string[] = []) {
  return evaluateTier(
    tiers.find(({ id }) => id === tierId)!,
    account,
    new Set(completedTaskIds),
  );
}

describe('Varrock Hard for an ironman', () => {
  test.each([
    [64, 'unmet'],
    [66, 'boostable'],
    [69, 'met'],
    [null, 'unknown'],
  ])('is, at Hunter %s, %s', (hunter, status) => {
    expect(
      evaluateTierById('varrock-hard', createAccount({ hunter }, createProgress('ironman'))).status,
    ).toBe(status);
  });

  test('lists 66 Hunter as unmet and 69 Hunter as boostable at level 64', () => {
    const account = createAccount({ hunter: 64 }, createProgress('ironman'));

    const statuses = evaluateTierById('varrock-hard', account).requirements.flatMap(
      (requirement) =>
        requirement.type === 'skill' && requirement.skillId === 'hunter'
          ? [[requirement.level, evaluateRequirement(requirement, account)]]
          : [],
    );

    expect(statuses).toEqual([
      [66, 'unmet'],
      [69, 'boostable'],
    ]);
  });
});

describe('Falador Medium with 30 Farming and without Troubled Tortugans', () => {
  test('is unmet for an ironman, who needs 47 Farming', () => {
    expect(
      evaluateTierById('falador-medium', createAccount({ farming: 30 }, createProgress('ironman'))),
    ).toMatchObject({
      status: 'unmet',
      missingLevels: [{ skillId: 'farming', level: 47 }],
    });
  });

  test('is met for a main', () => {
    expect(
      evaluateTierById('falador-medium', createAccount({ farming: 30 }, createProgress('normal')))
        .status,
    ).toBe('met');
  });
});

test.each([
  ['ironman', 'met'],
  ['ultimate', 'unmet'],
] as const)('Ardougne Medium at 20 Crafting in %s mode is %s', (mode, status) => {
  expect(
    evaluateTierById('ardougne-medium', createAccount({ crafting: 20 }, createProgress(mode)))
      .status,
  ).toBe(status);
});

test('the requirements of a completed task no longer count', () => {
  const account = createAccount({ hunter: 1 }, createProgress('normal'));

  expect(evaluateTierById('varrock-hard', account, ['varrock-hard-1']).status).toBe('met');
});

test('the closest tiers are those with XP missing, least first', () => {
  const evaluations = tiers.map((tier) =>
    evaluateTier(tier, createAccount({ smithing: 89 }), new Set()),
  );

  expect(getClosestTiers(evaluations).map(({ missingLevels }) => missingLevels[0]?.level)).toEqual([
    90, 90, 91,
  ]);
});

test('the search finds a tier by region and difficulty', () => {
  expect(runtime.getSingleton(createDiaryTierSearch)('lumb elite')[0]?.id).toBe(
    'lumbridge-and-draynor-elite',
  );
});
