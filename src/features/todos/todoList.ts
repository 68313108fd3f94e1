import type { Runtime } from '../../services/runtime';
import { readDefaultPlayer } from '../player/defaultPlayer';
import type { Player } from '../player/player';
import { getPlayerKey } from '../player/playerProgress';
import { getCollection, type StoredRecord } from '../storage/collection';
import { levelGoalsCollection, todosCollection, type Todo } from './todoCollections';

export type TodoRecord = StoredRecord<Todo>;
export type TodoInput = Pick<Todo, 'text' | 'skillId' | 'targetLevel'>;

function getGoalIdPrefix(player: Player | null): string {
  return `${getPlayerKey(player)}/`;
}

/** The shared items and the goals of `player`, in list order. The ids omit the player key. */
export function mergeTodoRecords(
  sharedRecords: readonly TodoRecord[],
  goalRecords: readonly TodoRecord[],
  player: Player | null,
): TodoRecord[] {
  const idPrefix = getGoalIdPrefix(player);
  const ownGoals = goalRecords
    .filter(({ id }) => id.startsWith(idPrefix))
    .map((record) => ({ ...record, id: record.id.slice(idPrefix.length) }));
  // An imported backup can hold an item from before it gained or lost its target; the newer wins.
  const recordsById = new Map(
    [...sharedRecords, ...ownGoals]
      .sort((first, second) => first.updatedAtMs - second.updatedAtMs)
      .map((record) => [record.id, record]),
  );
  return [...recordsById.values()].sort(
    (first, second) => first.value.order - second.value.order || (first.id < second.id ? -1 : 1),
  );
}

/** The list that the default player sees. */
export function readTodos(runtime: Runtime): TodoRecord[] {
  return mergeTodoRecords(
    getCollection(runtime, todosCollection).getRecords(),
    getCollection(runtime, levelGoalsCollection).getRecords(),
    readDefaultPlayer(runtime),
  );
}

/** Stores a goal under the default player, and any other item in the shared collection. */
export function saveTodo(runtime: Runtime, todoId: string, todo: Todo): void {
  const sharedSlot = { collection: getCollection(runtime, todosCollection), id: todoId };
  const goalSlot = {
    collection: getCollection(runtime, levelGoalsCollection),
    id: getGoalIdPrefix(readDefaultPlayer(runtime)) + todoId,
  };
  const [target, other] =
    todo.targetLevel === null ? [sharedSlot, goalSlot] : [goalSlot, sharedSlot];
  if (target.collection.put(target.id, todo)) other.collection.remove(other.id);
}

/** Adds the items at the top of the list, in the given order. */
export function addTodos(runtime: Runtime, inputs: readonly TodoInput[]): void {
  const firstOrder = (readTodos(runtime)[0]?.value.order ?? 0) - inputs.length;
  inputs.forEach((input, index) =>
    saveTodo(runtime, runtime.services.device.createUuid(), {
      ...input,
      isDone: false,
      hasReachedTarget: false,
      order: firstOrder + index,
      createdAtMs: Date.now(),
    }),
  );
}

export function deleteTodo(runtime: Runtime, todoId: string): void {
  getCollection(runtime, todosCollection).remove(todoId);
  getCollection(runtime, levelGoalsCollection).remove(
    getGoalIdPrefix(readDefaultPlayer(runtime)) + todoId,
  );
}
