import { useMemo } from 'react';
import { useDefaultPlayer } from '../../features/player/defaultPlayer';
import { useRecords } from '../../features/storage/storageHooks';
import { levelGoalsCollection, todosCollection } from '../../features/todos/todoCollections';
import { mergeTodoRecords, type TodoRecord } from '../../features/todos/todoList';

/** The default player's list, and the number of goals that other players hold. */
export function useTodos(): { records: TodoRecord[]; otherGoalCount: number } {
  const sharedRecords = useRecords(todosCollection);
  const goalRecords = useRecords(levelGoalsCollection);
  const player = useDefaultPlayer();
  return useMemo(
    () => ({
      records: mergeTodoRecords(sharedRecords, goalRecords, player),
      otherGoalCount: goalRecords.length - mergeTodoRecords([], goalRecords, player).length,
    }),
    [sharedRecords, goalRecords, player],
  );
}
