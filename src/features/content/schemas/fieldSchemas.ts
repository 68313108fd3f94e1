import { array, number, object, string, type ObjectSchema, type StringSchema } from 'yup';
import { SKILL_IDS } from '../../../game/skills';
import type { ListedItem } from '../../requirements/ListedItem';

/** The game stores each coordinate of a square in 14 bits. */
const MAX_COORDINATE = 16_383;

/** Rejects an empty or blank string. */
export const textSchema = string().matches(/\S/, '${path} must not be blank');
export const textListSchema = array(textSchema.required());
export const countSchema = number().integer().min(1);
export const itemIdSchema = number().integer().min(0);
export const levelSchema = countSchema.max(99);
export const skillIdSchema = string().oneOf(SKILL_IDS);
export const coordinateSchema = countSchema.max(MAX_COORDINATE).required();

export const worldPointSchema = object({
  x: coordinateSchema,
  y: coordinateSchema,
  plane: number().oneOf([0, 1, 2, 3]).required(),
})
  .optional()
  .default(undefined);

export const listedItemSchema: ObjectSchema<ListedItem> = object({
  name: textSchema.required(),
  itemId: itemIdSchema,
  quantity: countSchema,
  note: textSchema,
});

/** Accepts the keys of `names`. */
export function defineKeySchema<Key extends string>(
  names: Record<Key, unknown>,
): StringSchema<Key> {
  return string<Key>()
    .oneOf(Object.keys(names) as Key[])
    .required();
}
