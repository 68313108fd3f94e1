import { array, object, type ObjectSchema } from 'yup';
import type { GuideSection, GuideStep } from '../../quests/questGuide';
import { listedItemSchema, textListSchema, textSchema, worldPointSchema } from './fieldSchemas';

const itemsSchema = array(listedItemSchema.omit(['note']));

const stepSchema: ObjectSchema<GuideStep> = object({
  id: textSchema.required(),
  text: textSchema.required(),
  details: textListSchema,
  dialogueOptions: textListSchema,
  items: itemsSchema,
  worldPoint: worldPointSchema,
});

export const guideSectionSchema: ObjectSchema<GuideSection> = object({
  id: textSchema.required(),
  title: textSchema.required(),
  variant: textSchema,
  variantHint: textSchema,
  items: itemsSchema.required(),
  steps: array(stepSchema).min(1).required(),
});
