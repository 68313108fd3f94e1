import { boolean } from 'yup';
import { definePlayerCollection } from '../player/playerCollection';

/** Keyed by the name of an `unlock` requirement. Only confirmed unlocks have a record. */
export const unlocksCollection = definePlayerCollection<boolean>({
  name: 'unlocks',
  version: 1,
  schema: boolean().required(),
});
