import { array, number, object, type ObjectSchema } from 'yup';
import { DIARY_DIFFICULTY_NAMES, type DiaryTask, type DiaryTier } from '../../diaries/diaries';
import {
  defineKeySchema,
  levelSchema,
  listedItemSchema,
  textListSchema,
  textSchema,
  worldPointSchema,
} from './fieldSchemas';
import { requirementsSchema } from './requirementsSchema';

const taskSchema: ObjectSchema<DiaryTask> = object({
  id: textSchema.required(),
  text: textSchema.required(),
  requirements: requirementsSchema.required(),
  ironmanRequirements: requirementsSchema,
  ultimateIronmanRequirements: requirementsSchema,
  notes: textListSchema,
  items: array(listedItemSchema).required(),
  worldPoint: worldPointSchema,
});

export const diaryTierSchema: ObjectSchema<DiaryTier> = object({
  id: textSchema.required(),
  regionName: textSchema.required(),
  difficulty: defineKeySchema(DIARY_DIFFICULTY_NAMES),
  taskmaster: textSchema.required(),
  wikiTitle: textSchema.required(),
  rewards: object({
    itemName: textSchema.required(),
    lampXp: number().positive().required(),
    lampMinimumLevel: levelSchema.required(),
  }).required(),
  tasks: array(taskSchema).min(1).required(),
});
