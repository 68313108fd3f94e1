import type { WorldPoint } from '../../game/worldPoint';
import { defineContent, type ContentFile } from '../content/content';

export type FairyRingRequirement =
  | { type: 'quest'; name: string; state: 'completed' | 'progressed' }
  | { type: 'construction'; name: string; level: number }
  | { type: 'visit'; name: string };

export interface FairyRing {
  id: string;
  /** Three upper-case letters, one per dial. */
  code: string;
  name: string;
  /** Absent for the ring in the player's house. */
  point?: WorldPoint;
  tags?: string[];
  requirements?: FairyRingRequirement[];
}

/** A destination that is reached by dialling several codes in order. */
export interface FairyRingSequence {
  codes: string[];
  name: string;
  point: WorldPoint;
}

interface FairyRingsFile extends ContentFile<FairyRing> {
  sequences: FairyRingSequence[];
}

export const fairyRingsContent = defineContent<FairyRingsFile>('fairy-rings');
