import { array, boolean, number, object, string } from 'yup';
import { getMissingPrerequisites, getPrerequisites } from '../../src/features/quests/questProgress';
import {
  createQuestsById,
  QUEST_DIFFICULTY_NAMES,
  QUEST_LENGTH_NAMES,
  questsContent,
} from '../../src/features/quests/quests';
import { formatItem } from '../../src/features/requirements/ListedItem';
import { createTestRuntime } from '../support/createTestRuntime';
import {
  itemsSchema,
  questIdSchema,
  requirementsSchema,
  skillIdSchema,
  worldPointSchema,
} from '../support/requirementSchema';

const runtime = createTestRuntime();
const { records: quests } = runtime.getSingleton(questsContent);
const questsById = runtime.getSingleton(createQuestsById);

const rankSchema = number().integer().nullable().defined();
const questSchema = object({
  id: string()
    .matches(/^[a-z0-9-]+$/)
    .required(),
  name: string().required(),
  type: string().oneOf(['quest', 'miniquest', 'subquest']).required(),
  parentId: questIdSchema,
  isMembers: boolean().required(),
  difficulty: string().oneOf(Object.keys(QUEST_DIFFICULTY_NAMES)).required(),
  length: string().oneOf(Object.keys(QUEST_LENGTH_NAMES)).required(),
  questPoints: number().integer().min(0).required(),
  series: string(),
  wikiTitle: string().required(),
  optimalOrder: object({ main: rankSchema, ironman: rankSchema }).required(),
  start: object({
    name: string().required(),
    area: string(),
    worldPoint: worldPointSchema,
  }).required(),
  requirements: requirementsSchema.required(),
  ironmanRequirements: requirementsSchema.required(),
  notes: array(string().required()).required(),
  requiredItems: itemsSchema,
  ironmanItems: itemsSchema,
  recommendedItems: itemsSchema,
  enemies: array(
    object({ name: string().required(), count: number().integer(), note: string() }),
  ).required(),
  rewards: object({
    experience: array(
      object({ skillId: skillIdSchema, amount: number().positive().required() }),
    ).required(),
    experienceChoices: array(string().required()).required(),
    items: itemsSchema,
  }).required(),
}).exact();

test('every quest matches the schema', () => {
  expect(() => array(questSchema).validateSync(quests, { strict: true })).not.toThrow();
});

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
