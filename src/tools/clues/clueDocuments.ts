import { array, object, string } from 'yup';
import { defineDocument } from '../../features/storage/document';
import { CLUE_TIERS, type ClueTier } from '../../game/clue';

export type TierFilter = ClueTier | 'all';

export const clueTierDocument = defineDocument<{ tier: TierFilter }>({
  name: 'clue-tier',
  version: 1,
  schema: object({
    tier: string<TierFilter>()
      .oneOf(['all', ...CLUE_TIERS])
      .required(),
  }).required(),
  defaultValue: { tier: 'all' },
});

/** Newest first. */
export const recentCluesDocument = defineDocument<{ clueIds: string[] }>({
  name: 'recent-clues',
  version: 1,
  schema: object({ clueIds: array(string().required()).required() }).required(),
  defaultValue: { clueIds: [] },
});
