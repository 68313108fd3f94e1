import { boolean, mixed, number, object, string } from 'yup';
import { MAX_VIRTUAL_LEVEL } from '../../game/experience';
import { SKILL_IDS, type SkillId } from '../../game/skills';
import { definePlayerCollection } from '../player/playerCollection';
import { defineCollection } from '../storage/collection';

export const MAX_TODO_TEXT_LENGTH = 200;
export const MIN_TARGET_LEVEL = 2;

export interface Todo {
  text: string;
  isDone: boolean;
  skillId: SkillId | null;
  /** With `skillId`, makes the item a level goal. */
  targetLevel: number | null;
  /** A goal completes itself once, so that the player can reopen it. */
  hasReachedTarget: boolean;
  /** Ascending from the top of the list, across both collections. */
  order: number;
  createdAtMs: number;
}

const todoSchema = object({
  text: string().max(MAX_TODO_TEXT_LENGTH).required(),
  isDone: boolean().required(),
  skillId: mixed<SkillId>().oneOf(SKILL_IDS).nullable().defined(),
  targetLevel: number().integer().min(MIN_TARGET_LEVEL).max(MAX_VIRTUAL_LEVEL).nullable().defined(),
  hasReachedTarget: boolean().required(),
  order: number().required(),
  createdAtMs: number().required(),
}).required();

/** The items without a target level, which all players share. Keyed by a UUID. */
export const todosCollection = defineCollection<Todo>({
  name: 'todos',
  version: 1,
  schema: todoSchema,
});

/** The items with a target level. Keyed by `<playerKey>/<UUID>`. */
export const levelGoalsCollection = definePlayerCollection<Todo>({
  name: 'level-goals',
  version: 1,
  schema: todoSchema,
});
