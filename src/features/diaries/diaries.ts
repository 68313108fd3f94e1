import type { Requirement } from '../../game/Requirement';
import type { WorldPoint } from '../../game/worldPoint';
import type { Runtime } from '../../services/runtime';
import { defineContent, type ContentFile } from '../content/content';
import type { ListedItem } from '../requirements/ListedItem';
import { createTextSearch, type TextSearch } from '../search/textSearch';

export const DIARY_DIFFICULTY_NAMES = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
  elite: 'Elite',
} as const;

export interface DiaryTask {
  /** Unique among all tiers. */
  id: string;
  text: string;
  requirements: Requirement[];
  /** In addition to `requirements`. */
  ironmanRequirements?: Requirement[];
  /** In place of `requirements`. */
  ultimateIronmanRequirements?: Requirement[];
  /** Conditions that do not block the task, such as a spellbook. */
  notes?: string[];
  items: ListedItem[];
  worldPoint?: WorldPoint;
}

export interface DiaryTier {
  id: string;
  regionName: string;
  difficulty: keyof typeof DIARY_DIFFICULTY_NAMES;
  taskmaster: string;
  wikiTitle: string;
  rewards: { itemName: string; lampXp: number; lampMinimumLevel: number };
  tasks: DiaryTask[];
}

/** Sorted by region, then from easy to elite. */
export const diariesContent = defineContent<ContentFile<DiaryTier>>('diaries');

/** "Varrock Hard". */
export function getDiaryTierName({ regionName, difficulty }: DiaryTier): string {
  return `${regionName} ${DIARY_DIFFICULTY_NAMES[difficulty]}`;
}

export function createDiaryTierSearch(runtime: Runtime): TextSearch<DiaryTier> {
  return createTextSearch(runtime.getSingleton(diariesContent).records, (tier) => ({
    name: getDiaryTierName(tier),
    keywords: `achievement diary diaries ${tier.rewards.itemName}`,
  }));
}
