import * as fc from 'fast-check';
import { addTodos, readTodos, saveTodo } from '../../../src/features/todos/todoList';
import { completeReachedGoals, editTodo, moveTodo } from '../../../src/tools/todo/todoActions';
import { createTestRuntime } from '../../support/createTestRuntime';

const GOAL = { text: 'Get 70 Agility', skillId: 'agility', targetLevel: 70 } as const;
const LEVEL_70_XP = 737_627;

function createList(inputs) {
  const runtime = createTestRuntime();
  addTodos(runtime, inputs);
  return { runtime, getFirst: () => readTodos(runtime)[0]! };
}

const getAgility = (xp) => ({ agility: { level: 1, xp } });

test('a move changes the position of one item and keeps all others in order', async () => {
  const inputs = [...'abcdefgh'].map((text, index) => ({
    text,
    skillId: 'agility',
    targetLevel: index % 2 === 0 ? 70 : null,
  }));
  await fc.assert(
    fc.property(fc.nat(7), fc.nat(7), (fromIndex, toIndex) => {
      const { runtime } = createList(inputs);
      const ids = readTodos(runtime).map(({ id }) => id);
      const isOther = (id) => id !== ids[fromIndex];

      moveTodo(runtime, ids[fromIndex]!, ids[toIndex]!);

      const movedIds = readTodos(createTestRuntime(runtime.services)).map(({ id }) => id);
      expect(movedIds[toIndex]).toBe(ids[fromIndex]);
      expect(movedIds.filter(isOther)).toEqual(ids.filter(isOther));
    }),
    { seed: 6 },
  );
});

test.each([
  [LEVEL_70_XP - 1, false],
  [LEVEL_70_XP, true],
])('at %d XP, the goal of level 70 is done: %s', (xp, expectedIsDone) => {
  const { runtime, getFirst } = createList([GOAL]);

  completeReachedGoals(runtime, getAgility(xp));

  expect(getFirst().value.isDone).toBe(expectedIsDone);
});

test('a goal that the player reopened does not complete itself again', () => {
  const { runtime, getFirst } = createList([GOAL]);
  completeReachedGoals(runtime, getAgility(LEVEL_70_XP));
  saveTodo(runtime, getFirst().id, { ...getFirst().value, isDone: false });

  completeReachedGoals(runtime, getAgility(LEVEL_70_XP));

  expect(getFirst().value.isDone).toBe(false);
});

test('a reached goal reopens when its target is raised', () => {
  const { runtime, getFirst } = createList([GOAL]);
  completeReachedGoals(runtime, getAgility(LEVEL_70_XP));

  editTodo(runtime, getFirst().id, getFirst().value, { ...GOAL, targetLevel: 80 });

  expect(getFirst().value).toMatchObject({ isDone: false, hasReachedTarget: false });
});

test('removing the target leaves one stored record', () => {
  const { runtime, getFirst } = createList([GOAL]);

  editTodo(runtime, getFirst().id, getFirst().value, { ...GOAL, targetLevel: null });

  expect(runtime.services.userStorage.getAllKeys()).toEqual([`todos/${getFirst().id}`]);
});
