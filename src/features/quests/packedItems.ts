import { boolean } from 'yup';
import { definePlayerCollection } from '../player/playerCollection';

/** The ticks of each quest's item checklist, keyed by `<questId>:<item text>`. */
export const packedItemsCollection = definePlayerCollection<boolean>({
  name: 'quest-items',
  version: 1,
  schema: boolean().required(),
});
