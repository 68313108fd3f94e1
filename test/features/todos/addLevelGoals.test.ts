import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { addLevelGoals } from '../../../src/features/todos/addLevelGoals';
import { addTodos, readTodos } from '../../../src/features/todos/todoList';
import { createTestRuntime } from '../../support/createTestRuntime';

const AGILITY = { skillId: 'agility', targetLevel: 70 } as const;
const MINING = { skillId: 'mining', targetLevel: 60 } as const;

const readTexts = (runtime) => readTodos(runtime).map(({ value }) => value.text);
const selectPlayer = (runtime, name) => setDefaultPlayer(runtime, { name, mode: 'normal' });

test('adds the goals in the given order', () => {
  const runtime = createTestRuntime();

  addLevelGoals(runtime, [AGILITY, MINING]);

  expect(readTexts(runtime)).toEqual(['Get 70 Agility', 'Get 60 Mining']);
});

test('counts only the goals that are new', () => {
  const runtime = createTestRuntime();
  addLevelGoals(runtime, [AGILITY]);

  expect(addLevelGoals(runtime, [AGILITY, MINING, MINING])).toBe(1);
});

test('another player sees the shared items but not the goal', () => {
  const runtime = createTestRuntime();
  selectPlayer(runtime, 'Oak Tree');
  addLevelGoals(runtime, [AGILITY]);
  addTodos(runtime, [{ text: 'Buy seeds', skillId: 'farming', targetLevel: null }]);

  selectPlayer(runtime, 'Yew Tree');

  expect(readTexts(runtime)).toEqual(['Buy seeds']);
});

test('a goal made before any player was set belongs to the first one chosen', () => {
  const runtime = createTestRuntime();
  addLevelGoals(runtime, [AGILITY]);

  selectPlayer(runtime, 'Oak Tree');
  selectPlayer(runtime, 'Yew Tree');
  expect(readTexts(runtime)).toEqual([]);

  selectPlayer(runtime, 'oak_tree');
  expect(readTexts(runtime)).toEqual(['Get 70 Agility']);
});
