import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import { QUEST_DIFFICULTY_NAMES, QUEST_LENGTH_NAMES, type Quest } from '../../quests/quests';
import {
  countSchema,
  defineKeySchema,
  listedItemSchema,
  skillIdSchema,
  textListSchema,
  textSchema,
  worldPointSchema,
} from './fieldSchemas';
import { requirementsSchema } from './requirementsSchema';

const rankSchema = number().integer().nullable().defined();
const itemsSchema = array(listedItemSchema).required();

export const questSchema: ObjectSchema<Quest> = object({
  id: string()
    .matches(/^[a-z0-9-]+$/)
    .required(),
  name: textSchema.required(),
  type: string().oneOf(['quest', 'miniquest', 'subquest']).required(),
  parentId: textSchema,
  isMembers: boolean().required(),
  difficulty: defineKeySchema(QUEST_DIFFICULTY_NAMES),
  length: defineKeySchema(QUEST_LENGTH_NAMES),
  questPoints: number().integer().min(0).required(),
  series: textSchema,
  wikiTitle: textSchema.required(),
  optimalOrder: object({ main: rankSchema, ironman: rankSchema }).required(),
  start: object({
    name: textSchema.required(),
    area: textSchema,
    worldPoint: worldPointSchema,
  }).required(),
  requirements: requirementsSchema.required(),
  ironmanRequirements: requirementsSchema.required(),
  notes: textListSchema.required(),
  requiredItems: itemsSchema,
  ironmanItems: itemsSchema,
  recommendedItems: itemsSchema,
  enemies: array(
    object({ name: textSchema.required(), count: countSchema, note: textSchema }),
  ).required(),
  rewards: object({
    experience: array(
      object({ skillId: skillIdSchema.required(), amount: number().positive().required() }),
    ).required(),
    experienceChoices: textListSchema.required(),
    items: itemsSchema,
  }).required(),
});
