import { mixed } from 'yup';
import type { QuestState } from '../../game/Requirement';
import { definePlayerCollection } from '../player/playerCollection';

/** Keyed by quest id. A quest that is not started has no record. */
export const questStatesCollection = definePlayerCollection<QuestState>({
  name: 'quest-states',
  version: 1,
  schema: mixed<QuestState>().oneOf(['started', 'finished']).required(),
});
