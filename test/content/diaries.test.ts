import { diariesContent } from '../../src/features/diaries/diaries';
import { createTestRuntime } from '../support/createTestRuntime';

const { records: tiers } = createTestRuntime().getSingleton(diariesContent);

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
