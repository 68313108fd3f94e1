import { createQuestsById, questsContent } from '../../../src/features/quests/quests';
import { getPrerequisiteTree } from '../../../src/tools/quests/prerequisiteTree';
import {
  filterQuests,
  NO_QUEST_FILTERS,
  sortQuests,
  type QuestFilters,
} from '../../../src/tools/quests/questList';
import { createTestRuntime } from '../../support/createTestRuntime';
import { createAccount } from '../../support/gameAccounts';

const runtime = createTestRuntime();
const questsById = runtime.getSingleton(createQuestsById);

function getQuests(questIds: string[]) {
  return questIds.map((id) => questsById.get(id)!);
}

describe('filterQuests', () => {
  const quests = getQuests(['cooks-assistant', 'plague-city', 'biohazard', 'underground-pass']);
  const questStates = new Map([
    ['plague-city', 'finished'],
    ['cooks-assistant', 'started'],
  ] as const);

  test.each<[Partial<QuestFilters>, string[]]>([
    [{ membership: 'free' }, ['cooks-assistant']],
    [{ membership: 'members' }, ['plague-city', 'biohazard', 'underground-pass']],
    [{ difficulty: 'experienced' }, ['underground-pass']],
    [{ progress: 'finished' }, ['plague-city']],
    [{ progress: 'started' }, ['cooks-assistant']],
    [{ progress: 'notStarted' }, ['biohazard', 'underground-pass']],
    [{ progress: 'unfinished' }, ['cooks-assistant', 'biohazard', 'underground-pass']],
    [{ isDoableOnly: true }, ['cooks-assistant', 'biohazard']],
  ])('%j keeps %j', (filters, expectedIds) => {
    const result = filterQuests(
      quests,
      { ...NO_QUEST_FILTERS, ...filters },
      createAccount({}, { questStates }),
    );

    expect(result.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('sortQuests', () => {
  test('ignores a leading article in name order', () => {
    const expectedIds = ['biohazard', 'the-feud', 'a-kingdom-divided', 'lost-city'];

    expect(sortQuests(getQuests([...expectedIds].reverse()), 'name').map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });

  test.each(['main', 'ironman'] as const)(
    'follows the %s order, with unranked quests last',
    (order) => {
      const ranks = sortQuests(runtime.getSingleton(questsContent).records, order).map(
        ({ optimalOrder }) => optimalOrder[order] ?? 1000,
      );

      expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
    },
  );
});

describe('getPrerequisiteTree', () => {
  test('nests the prerequisites of a prerequisite', () => {
    expect(getPrerequisiteTree(questsById.get('underground-pass')!, questsById)).toMatchObject([
      { requirement: { questId: 'biohazard' }, depth: 0 },
      { requirement: { questId: 'plague-city' }, depth: 1 },
    ]);
  });

  test('lists a shared prerequisite once', () => {
    const nodes = getPrerequisiteTree(questsById.get('recipe-for-disaster')!, questsById);

    expect(
      nodes.filter(({ requirement }) => requirement.questId === 'cooks-assistant'),
    ).toHaveLength(1);
  });
});
