import { number, object } from 'yup';
import { defineCollection } from '../storage/collection';

/** Keyed by preset id. It outlives the timers that the presets started. */
export const recentPresetsCollection = defineCollection<{ usedAtMs: number }>({
  name: 'recent-timer-presets',
  version: 1,
  schema: object({ usedAtMs: number().required() }).required(),
});
