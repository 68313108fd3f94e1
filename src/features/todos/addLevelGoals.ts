import { getSkillName, type SkillId } from '../../game/skills';
import type { Runtime } from '../../services/runtime';
import { addTodos, readTodos, type TodoInput } from './todoList';

export interface LevelGoal {
  skillId: SkillId;
  targetLevel: number;
}

/** Adds the goals that the default player's list lacks. Returns how many were added. */
export function addLevelGoals(runtime: Runtime, goals: readonly LevelGoal[]): number {
  const existingItems = readTodos(runtime).map(({ value }) => value);
  const newItems: TodoInput[] = [];
  for (const { skillId, targetLevel } of goals) {
    const isDuplicate = [...existingItems, ...newItems].some(
      (item) => item.skillId === skillId && item.targetLevel === targetLevel,
    );
    if (isDuplicate) continue;
    newItems.push({ text: `Get ${targetLevel} ${getSkillName(skillId)}`, skillId, targetLevel });
  }
  addTodos(runtime, newItems);
  return newItems.length;
}
