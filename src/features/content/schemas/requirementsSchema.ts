import { array, boolean, lazy, object, string, type ISchema } from 'yup';
import type { Requirement } from '../../../game/Requirement';
import { defineUnionSchema } from './defineUnionSchema';
import { countSchema, levelSchema, skillIdSchema, textSchema } from './fieldSchemas';

const MAX_COMBAT_LEVEL = 126;

export const requirementsSchema = array(lazy((): ISchema<Requirement> => requirementSchema));

const groupSchema = object({ options: requirementsSchema.min(2).required() });

const requirementSchema = defineUnionSchema<Requirement>({
  skill: object({
    skillId: skillIdSchema.required(),
    level: levelSchema.required(),
    isBoostable: boolean().nullable().defined(),
    note: textSchema,
  }),
  quest: object({
    questId: textSchema.required(),
    state: string().oneOf(['started', 'finished']).required(),
  }),
  questPoints: object({ value: countSchema.required() }),
  combatLevel: object({ value: countSchema.max(MAX_COMBAT_LEVEL).required() }),
  anySkillLevel: object({ value: levelSchema.required() }),
  combinedLevel: object({
    skillIds: array(skillIdSchema.required()).required(),
    value: countSchema.required(),
  }),
  allQuests: object({}),
  unlock: object({ name: textSchema.required() }),
  anyOf: groupSchema,
  allOf: groupSchema,
});
