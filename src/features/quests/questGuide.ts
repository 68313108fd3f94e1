import type { WorldPoint } from '../../game/worldPoint';
import type { Runtime } from '../../services/runtime';
import { findContent, type ContentFile } from '../content/content';

export interface GuideItem {
  name: string;
  itemId?: number;
  /** Absent for one, or for an unspecified amount. */
  quantity?: number;
}

export interface GuideStep {
  /** Unique within the guide. Saved progress refers to it, so an edit must keep it. */
  id: string;
  /** One or two imperative sentences. */
  text: string;
  /** Further lines, in order: a puzzle's solution, tactics, or what to do in another case. */
  details?: string[];
  /** The game's own strings. They are a set, and not always in conversation order. */
  dialogueOptions?: string[];
  items?: GuideItem[];
  worldPoint?: WorldPoint;
}

export interface GuideSection {
  id: string;
  title: string;
  /** The label of the route, such as a gang, that the section belongs to. Absent when shared. */
  variant?: string;
  /** Says how to tell the route, where the game assigns it. One section of a guide has it. */
  variantHint?: string;
  items: GuideItem[];
  steps: GuideStep[];
}

export type QuestGuide = ContentFile<GuideSection>;

/** Reads the guide's file on each call, so a component memoises the result. */
export function loadQuestGuide(runtime: Runtime, questId: string): QuestGuide | null {
  return findContent<QuestGuide>(runtime, `quest-guides/${questId}`);
}
