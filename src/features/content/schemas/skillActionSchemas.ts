import { boolean, number, object, type ObjectSchema } from 'yup';
import type { SkillAction, SkillBonus } from '../../skills/skillActions';
import {
  itemIdSchema,
  levelSchema,
  skillIdSchema,
  textListSchema,
  textSchema,
} from './fieldSchemas';

const commonShape = {
  id: textSchema.required(),
  skillId: skillIdSchema.required(),
  name: textSchema.required(),
};

export const skillActionSchema: ObjectSchema<SkillAction> = object({
  ...commonShape,
  level: levelSchema.required(),
  xp: number().positive().required(),
  isMembers: boolean().required(),
  itemId: itemIdSchema,
  bonusIds: textListSchema,
});

export const skillBonusSchema: ObjectSchema<SkillBonus> = object({
  ...commonShape,
  multiplier: number().positive().required(),
  stacksWith: textListSchema.required(),
});
