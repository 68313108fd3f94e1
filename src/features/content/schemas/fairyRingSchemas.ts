import { array, object, string, type ObjectSchema } from 'yup';
import type {
  FairyRing,
  FairyRingRequirement,
  FairyRingSequence,
} from '../../fairyRings/fairyRings';
import { defineUnionSchema } from './defineUnionSchema';
import { levelSchema, textListSchema, textSchema, worldPointSchema } from './fieldSchemas';

const codeSchema = string()
  .matches(/^[A-D][I-L][P-S]$/)
  .required();
const nameSchema = textSchema.required();

const requirementSchema = defineUnionSchema<FairyRingRequirement>({
  quest: object({
    name: nameSchema,
    state: string().oneOf(['completed', 'progressed']).required(),
  }),
  construction: object({ name: nameSchema, level: levelSchema.required() }),
  visit: object({ name: nameSchema }),
});

export const fairyRingSchema: ObjectSchema<FairyRing> = object({
  id: codeSchema,
  code: codeSchema,
  name: nameSchema,
  point: worldPointSchema,
  tags: textListSchema,
  requirements: array(requirementSchema),
});

export const fairyRingSequenceSchema: ObjectSchema<FairyRingSequence> = object({
  codes: array(codeSchema).min(2).required(),
  name: nameSchema,
  point: worldPointSchema.required(),
});
