import { getMissingPrerequisites, getPrerequisites } from '../../src/features/quests/questProgress';
import { createQuestsById, questsContent } from '../../src/features/quests/quests';
import { formatItem } from '../../src/features/requirements/ListedItem';
import { createTestRuntime } from '../support/createTestRuntime';

const runtime = createTestRuntime();
const { records: quests } = runtime.getSingleton(questsContent);
const questsById = runtime.getSingleton(createQuestsById);

test('lists 221 quests with distinct ids', () => {
  expect([quests.length, questsById.size]).toEqual([221, 221]);
});

test('the full quests give 357 quest points', () => {
  const fullQuests = quests.filter(({ type }) => type === 'quest');

  expect(fullQuests.reduce((total, { questPoints }) => total + questPoints, 0)).toBe(357);
});

test('no quest is its own transitive prerequisite', () => {
  expect(
    quests.filter(({ id }) => getMissingPrerequisites(id, questsById, new Map()).has(id)),
  ).toEqual([]);
});

test.each(['main', 'ironman'] as const)(
  'the %s order ranks no quest before one that it needs finished',
  (order) => {
    const misorderedQuests = quests.filter((quest) =>
      getPrerequisites(quest).some(
        ({ questId, state }) =>
          state === 'finished' &&
          (questsById.get(questId)?.optimalOrder[order] ?? 0) >
            (quest.optimalOrder[order] ?? Infinity),
      ),
    );

    expect(misorderedQuests).toEqual([]);
  },
);

test('no checklist lists an item twice, which would share one tick', () => {
  const questsWithDuplicates = quests.filter((quest) => {
    const items = [...quest.requiredItems, ...quest.ironmanItems, ...quest.recommendedItems];
    return new Set(items.map(formatItem)).size < items.length;
  });

  expect(questsWithDuplicates.map(({ id }) => id)).toEqual([]);
});
