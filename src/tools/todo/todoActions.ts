import type { PlayerSkills } from '../../features/player/playerSkills';
import type { Todo } from '../../features/todos/todoCollections';
import { readTodos, saveTodo, type TodoInput } from '../../features/todos/todoList';
import type { Runtime } from '../../services/runtime';
import { getGoalProgress } from './goalProgress';

/** A changed goal can complete itself again, so it reopens if it had completed itself. */
export function editTodo(runtime: Runtime, todoId: string, todo: Todo, input: TodoInput): void {
  const isSameGoal = input.skillId === todo.skillId && input.targetLevel === todo.targetLevel;
  const shouldReopen = !isSameGoal && todo.hasReachedTarget && input.targetLevel !== null;
  saveTodo(runtime, todoId, {
    ...todo,
    ...input,
    ...(shouldReopen && { isDone: false }),
    hasReachedTarget: isSameGoal && todo.hasReachedTarget,
  });
}

/** Moves `todoId` just past `targetId`. All other items, hidden or not, keep their relative order. */
export function moveTodo(runtime: Runtime, todoId: string, targetId: string): void {
  const records = readTodos(runtime);
  const firstOrder = records[0]?.value.order ?? 0;
  const fromIndex = records.findIndex(({ id }) => id === todoId);
  const toIndex = records.findIndex(({ id }) => id === targetId);
  if (fromIndex < 0 || toIndex < 0) return;
  records.splice(toIndex, 0, ...records.splice(fromIndex, 1));
  records.forEach(({ id, value }, index) => {
    const order = firstOrder + index;
    if (value.order !== order) saveTodo(runtime, id, { ...value, order });
  });
}

/** Completes each goal that `skills` reaches for the first time. Returns those that were open. */
export function completeReachedGoals(runtime: Runtime, skills: PlayerSkills): Todo[] {
  const records = readTodos(runtime).filter(
    ({ value }) => !value.hasReachedTarget && getGoalProgress(value, skills)?.remainingXp === 0,
  );
  for (const { id, value } of records) {
    saveTodo(runtime, id, { ...value, isDone: true, hasReachedTarget: true });
  }
  return records.map(({ value }) => value).filter(({ isDone }) => !isDone);
}
