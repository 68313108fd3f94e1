import { number, object, string } from 'yup';
import { definePlayerCollection } from '../player/playerCollection';

export interface GuidePosition {
  stepId: string;
  /** The fallback when a content update removes `stepId`. */
  stepIndex: number;
  /** The chosen route of a guide that has several. */
  variant?: string;
  visitedAtMs: number;
}

/** Keyed by quest id. */
export const guidePositionsCollection = definePlayerCollection<GuidePosition>({
  name: 'quest-guide-positions',
  version: 1,
  schema: object({
    stepId: string().required(),
    stepIndex: number().integer().min(0).required(),
    variant: string(),
    visitedAtMs: number().required(),
  }).required(),
});
