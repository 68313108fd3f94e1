import { boolean } from 'yup';
import { definePlayerCollection } from '../player/playerCollection';

/** Keyed by task id. Only completed tasks have a record. */
export const completedDiaryTasksCollection = definePlayerCollection<boolean>({
  name: 'diary-tasks',
  version: 1,
  schema: boolean().required(),
});
