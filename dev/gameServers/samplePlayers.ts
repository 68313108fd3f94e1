import { getLevelForXp, getXpForLevel, MAX_LEVEL } from '../../src/game/experience';
import type { GameMode } from '../../src/game/gameModes';
import { normalizePlayerName } from '../../src/game/playerName';
import { SKILL_IDS, type SkillId } from '../../src/game/skills';

/** A synthetic account. */
export interface SamplePlayer {
  name: string;
  /** The hiscores tables that list the account. */
  modes: GameMode[];
  xpBySkill: Record<SkillId, number>;
  withheldSkills: SkillId[];
  scoreByActivity: Record<string, number>;
}

/** `levels` is in hiscores order; the fractional part is the progress to the next level. */
function toXpBySkill(levels: number[]): Record<SkillId, number> {
  const entries = SKILL_IDS.map((skillId, index) => {
    const level = levels[index] ?? 1;
    const startXp = getXpForLevel(Math.floor(level));
    const endXp = getXpForLevel(Math.floor(level) + 1);
    return [skillId, Math.round(startXp + (endXp - startXp) * (level % 1))];
  });
  return Object.fromEntries(entries) as Record<SkillId, number>;
}

const SAMPLE_PLAYERS: SamplePlayer[] = [
  {
    name: 'Oak Tree',
    modes: ['normal'],
    xpBySkill: toXpBySkill([
      90.42, 88.71, 100.3, 97.18, 96.55, 77.12, 94.36, 99.08, 82.64, 85.27, 80.83, 91.49, 78.22,
      75.58, 76.35, 78.91, 74.46, 81.13, 87.68, 84.31, 65.77, 72.24, 83.09, 47.52,
    ]),
    withheldSkills: [],
    scoreByActivity: {
      'Clue Scrolls (all)': 312,
      'Clue Scrolls (beginner)': 14,
      'Clue Scrolls (easy)': 52,
      'Clue Scrolls (medium)': 118,
      'Clue Scrolls (hard)': 97,
      'Clue Scrolls (elite)': 23,
      'Clue Scrolls (master)': 8,
      'LMS - Rank': 742,
      'Rifts closed': 134,
      'Collections Logged': 486,
      'Abyssal Sire': 88,
      'Barrows Chests': 412,
      Cerberus: 203,
      'Chambers of Xeric': 46,
      'Dagannoth Rex': 157,
      'General Graardor': 121,
      Hespori: 39,
      'King Black Dragon': 64,
      Kraken: 1045,
      Tempoross: 72,
      'The Corrupted Gauntlet': 31,
      'Tombs of Amascut': 27,
      'TzTok-Jad': 6,
      Vorkath: 638,
      Wintertodt: 214,
      Zulrah: 529,
    },
  },
  {
    name: 'Iron Birch',
    modes: ['normal', 'ironman'],
    xpBySkill: toXpBySkill([
      65.3, 61.7, 70.2, 68.5, 62.4, 46.8, 66.1, 70.6, 63.3, 58.9, 82.4, 92.2, 61.5, 50.1, 60.7,
      45.3, 76.2, 66.8, 52.4, 54.6, 38.5, 47.2, 50.3, 1,
    ]),
    withheldSkills: [],
    scoreByActivity: {
      'Clue Scrolls (all)': 61,
      'Clue Scrolls (beginner)': 22,
      'Clue Scrolls (easy)': 27,
      'Clue Scrolls (medium)': 12,
      'Collections Logged': 143,
      'Barrows Chests': 58,
      Scurrius: 44,
      Tempoross: 131,
      Wintertodt: 402,
    },
  },
  {
    name: 'Hidden Elm',
    modes: ['normal'],
    xpBySkill: toXpBySkill([
      42.5, 30.2, 55.6, 48.1, 71.4, 43.3, 75.8, 68.2, 74.5, 66.1, 70.9, 60.4, 52.7, 40.2, 61.6,
      31.5, 58.3, 53.8, 24.4, 35.1, 27.6, 1, 33.2, 1,
    ]),
    withheldSkills: ['defence', 'hitpoints', 'slayer', 'runecraft'],
    scoreByActivity: {},
  },
];

export function findSamplePlayer(name: string): SamplePlayer | undefined {
  const normalizedName = normalizePlayerName(name);
  return SAMPLE_PLAYERS.find((player) => normalizePlayerName(player.name) === normalizedName);
}

export function getSampleLevel(xp: number): number {
  return Math.min(MAX_LEVEL, getLevelForXp(xp));
}

/** A plausible rank that improves as `value` exceeds `medianValue`. */
export function getSampleRank(value: number, medianValue: number): number {
  return Math.ceil(2_000_000 / (1 + value / medianValue));
}
