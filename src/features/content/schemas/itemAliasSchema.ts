import { object, type ObjectSchema } from 'yup';
import type { ItemAlias } from '../../search/items/itemIndex';
import { itemIdSchema, textSchema } from './fieldSchemas';

/** `name` tells an editor which item `itemId` is. The app does not read it. */
export const itemAliasSchema: ObjectSchema<ItemAlias & { name: string }> = object({
  alias: textSchema.lowercase().min(2).required(),
  itemId: itemIdSchema.required(),
  name: textSchema.required(),
});
