import { number } from 'yup';
import { MAX_LEVEL } from '../../game/experience';
import { definePlayerCollection } from '../player/playerCollection';

/** Keyed by skill id. A typed level applies only while the hiscores lack that skill. */
export const typedLevelsCollection = definePlayerCollection<number>({
  name: 'typed-levels',
  version: 1,
  schema: number().integer().min(1).max(MAX_LEVEL).required(),
});
