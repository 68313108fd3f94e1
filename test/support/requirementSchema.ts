import { array, boolean, lazy, number, object, string, type ISchema } from 'yup';
import questsFile from '../../content/quests.json';
import { SKILL_IDS } from '../../src/game/skills';

export const skillIdSchema = string().oneOf(SKILL_IDS).required();
export const questIdSchema = string().oneOf(questsFile.records.map(({ id }) => id));
export const levelSchema = number().integer().min(1).max(99).required();
const integerSchema = number().integer().min(0).required();

export const worldPointSchema = object({
  x: integerSchema,
  y: integerSchema,
  plane: integerSchema.max(3),
}).default(undefined);

export const itemsSchema = array(
  object({
    name: string().required(),
    itemId: number().integer(),
    quantity: number().integer().min(2),
    note: string().min(1),
  }).exact(),
).required();

export const requirementsSchema = array(lazy(({ type }) => getRequirementSchema(type)));

function getRequirementSchema(type: string): ISchema<unknown> {
  const groupShape = { options: requirementsSchema.min(2).required() };
  const shapes: Record<string, object> = {
    skill: {
      skillId: skillIdSchema,
      level: levelSchema,
      isBoostable: boolean().nullable().defined(),
      note: string(),
    },
    quest: {
      questId: questIdSchema.required(),
      state: string().oneOf(['started', 'finished']).required(),
    },
    questPoints: { value: integerSchema },
    combatLevel: { value: integerSchema.max(126) },
    anySkillLevel: { value: levelSchema },
    combinedLevel: { skillIds: array(skillIdSchema).required(), value: integerSchema },
    allQuests: {},
    unlock: { name: string().required() },
    anyOf: groupShape,
    allOf: groupShape,
  };
  return object({ type: string().oneOf(Object.keys(shapes)).required(), ...shapes[type] }).exact();
}
