import { array, number, object, string } from 'yup';
import { diariesContent } from '../../src/features/diaries/diaries';
import { createTestRuntime } from '../support/createTestRuntime';
import {
  itemsSchema,
  levelSchema,
  requirementsSchema,
  worldPointSchema,
} from '../support/requirementSchema';

const { records: tiers } = createTestRuntime().getSingleton(diariesContent);

const taskSchema = object({
  id: string().required(),
  text: string().required(),
  requirements: requirementsSchema.required(),
  ironmanRequirements: requirementsSchema,
  ultimateIronmanRequirements: requirementsSchema,
  notes: array(string().required()),
  items: itemsSchema,
  worldPoint: worldPointSchema,
}).exact();

const tierSchema = object({
  id: string().required(),
  regionName: string().required(),
  difficulty: string().required(),
  taskmaster: string().required(),
  wikiTitle: string().required(),
  rewards: object({
    itemName: string().required(),
    lampXp: number().positive().required(),
    lampMinimumLevel: levelSchema,
  }).required(),
  tasks: array(taskSchema).min(1).required(),
}).exact();

test('every tier matches the schema', () => {
  expect(() => array(tierSchema).validateSync(tiers, { strict: true })).not.toThrow();
});

test('each of 12 regions lists its tiers from easy to elite', () => {
  const regionNames = [...new Set(tiers.map(({ regionName }) => regionName))];

  expect(regionNames).toHaveLength(12);
  expect(tiers.map(({ regionName, difficulty }) => [regionName, difficulty])).toEqual(
    regionNames.flatMap((name) =>
      ['easy', 'medium', 'hard', 'elite'].map((difficulty) => [name, difficulty]),
    ),
  );
});

test('lists 492 tasks with distinct ids', () => {
  const taskIds = tiers.flatMap(({ tasks }) => tasks.map(({ id }) => id));

  expect([taskIds.length, new Set(taskIds).size]).toEqual([492, 492]);
});
