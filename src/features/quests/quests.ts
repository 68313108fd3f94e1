import type { Requirement } from '../../game/Requirement';
import type { SkillId } from '../../game/skills';
import type { WorldPoint } from '../../game/worldPoint';
import type { Runtime } from '../../services/runtime';
import { defineContent, type ContentFile } from '../content/content';
import type { ListedItem } from '../requirements/ListedItem';
import { createTextSearch, type TextSearch } from '../search/textSearch';

export const QUEST_DIFFICULTY_NAMES = {
  novice: 'Novice',
  intermediate: 'Intermediate',
  experienced: 'Experienced',
  master: 'Master',
  grandmaster: 'Grandmaster',
  special: 'Special',
} as const;

export const QUEST_LENGTH_NAMES = {
  veryShort: 'Very short',
  short: 'Short',
  medium: 'Medium length',
  long: 'Long',
  veryLong: 'Very long',
} as const;

export interface Quest {
  id: string;
  name: string;
  type: 'quest' | 'miniquest' | 'subquest';
  /** Set on a subquest. The parent's `questPoints` include those of its subquests. */
  parentId?: string;
  isMembers: boolean;
  difficulty: keyof typeof QUEST_DIFFICULTY_NAMES;
  length: keyof typeof QUEST_LENGTH_NAMES;
  questPoints: number;
  series?: string;
  wikiTitle: string;
  /** The rank in each of the wiki's optimal orders; null when the order omits the quest. */
  optimalOrder: { main: number | null; ironman: number | null };
  start: { name: string; area?: string; worldPoint?: WorldPoint };
  /** Prerequisite quests are direct, not transitive. */
  requirements: Requirement[];
  /** In addition to `requirements`. */
  ironmanRequirements: Requirement[];
  /** Conditions that do not block the quest, such as a spellbook or free inventory slots. */
  notes: string[];
  requiredItems: ListedItem[];
  /** In addition to `requiredItems`. */
  ironmanItems: ListedItem[];
  recommendedItems: ListedItem[];
  enemies: { name: string; count?: number; note?: string }[];
  rewards: {
    experience: { skillId: SkillId; amount: number }[];
    /** Lamps and other rewards whose skill the player chooses. */
    experienceChoices: string[];
    items: ListedItem[];
  };
}

export const questsContent = defineContent<ContentFile<Quest>>('quests');

export function createQuestsById(runtime: Runtime): ReadonlyMap<string, Quest> {
  return new Map(runtime.getSingleton(questsContent).records.map((quest) => [quest.id, quest]));
}

const SEQUEL_NUMBERS: Record<string, string> = { I: '1', II: '2' };
/** What players type for a part of a name. */
const ALTERNATE_SPELLINGS: [RegExp, string][] = [
  [/\bI\b/, '1'],
  [/\bII\b/, '2'],
  [/&/, 'and'],
  [/Fairytale/, 'fairy tale'],
  [/Dig Site/, 'digsite'],
];

function getAlternateSpellings(name: string): string[] {
  return ALTERNATE_SPELLINGS.filter(([pattern]) => pattern.test(name)).map(([, text]) => text);
}

/** The initials that players use for a quest: "mm2" for Monkey Madness II, "rfd", "sote". */
function getAbbreviation(name: string): string {
  const [title = ''] = name.split(' - ');
  return title
    .split(' ')
    .map((word) => SEQUEL_NUMBERS[word] ?? word.charAt(0))
    .join('');
}

export function createQuestSearch(runtime: Runtime): TextSearch<Quest> {
  return createTextSearch(runtime.getSingleton(questsContent).records, ({ name, series = '' }) => ({
    name,
    keywords: [getAbbreviation(name), series, ...getAlternateSpellings(name)].join(' '),
  }));
}
