import { getLevelForXp } from '../../game/experience';
import { getSkillName, isSkillId } from '../../game/skills';
import type { Hiscores, HiscoreSkill } from '../../services/HiscoresApi';
import { getPlayerSkills } from './playerSkills';

export const HISCORES_GROUPS = [
  { value: 'skills', label: 'Skills' },
  { value: 'bosses', label: 'Bosses' },
  { value: 'clues', label: 'Clues' },
  { value: 'minigames', label: 'Minigames' },
] as const;

export type HiscoresGroup = (typeof HISCORES_GROUPS)[number]['value'];

/** Bosses and minigames list the highest score first. Other groups keep the order of the hiscores. */
export function isOrderedByScore(group: HiscoresGroup): boolean {
  return group === 'bosses' || group === 'minigames';
}

/** A skill or an activity, with null in place of each of the hiscores' sentinel values. */
export interface HiscoresRow {
  /** The skill id, `overall`, or the activity's name. */
  id: string;
  name: string;
  group: HiscoresGroup;
  /** The level of a skill or the score of an activity. */
  value: number | null;
  /** Null for an activity. */
  xp: number | null;
  rank: number | null;
}

export const OVERALL_ID = 'overall';

/** The hiscores list every minigame before the first boss. These are the last of them. */
const LAST_MINIGAME_NAMES = ['Rifts closed', 'Colosseum Glory', 'Collections Logged'];

function toPositiveOrNull(value: number): number | null {
  return value > 0 ? value : null;
}

function getSkillRows(hiscores: Hiscores): HiscoresRow[] {
  const playerSkills = getPlayerSkills(hiscores);
  function isKnown({ skill, level, xp }: HiscoreSkill): boolean {
    if (isSkillId(skill)) return playerSkills[skill] !== undefined;
    return level > 0 && (skill === OVERALL_ID ? xp > 0 : xp >= 0);
  }
  return hiscores.skills.map((row) => ({
    id: row.skill,
    name: getSkillName(row.skill),
    group: 'skills',
    value: isKnown(row) ? row.level : null,
    xp: isKnown(row) ? row.xp : null,
    rank: toPositiveOrNull(row.rank),
  }));
}

function getActivityRows({ activities }: Hiscores): HiscoresRow[] {
  const lastMinigameIndex = activities.findLastIndex(({ activity }) =>
    LAST_MINIGAME_NAMES.includes(activity),
  );
  function getGroup(name: string, index: number): HiscoresGroup {
    if (name.startsWith('Clue Scrolls')) return 'clues';
    return index > lastMinigameIndex ? 'bosses' : 'minigames';
  }
  return activities.map(({ activity, rank, score }, index) => ({
    id: activity,
    name: activity,
    group: getGroup(activity, index),
    value: toPositiveOrNull(score),
    xp: null,
    rank: toPositiveOrNull(rank),
  }));
}

/** Every row of the response in its order, including rows that a later game update adds. */
export function getHiscoresRows(hiscores: Hiscores): HiscoresRow[] {
  return [...getSkillRows(hiscores), ...getActivityRows(hiscores)];
}

function getLevelsBeyondCap({ id, value, xp }: HiscoresRow): number {
  if (id === OVERALL_ID || value === null || xp === null) return 0;
  return Math.max(getLevelForXp(xp) - value, 0);
}

/** Continues each skill's level beyond 99, and adds those levels to Overall. */
export function applyVirtualLevels(rows: readonly HiscoresRow[]): HiscoresRow[] {
  const totalLevelCount = rows.reduce((sum, row) => sum + getLevelsBeyondCap(row), 0);
  return rows.map((row) => {
    const levelCount = row.id === OVERALL_ID ? totalLevelCount : getLevelsBeyondCap(row);
    return row.value === null ? row : { ...row, value: row.value + levelCount };
  });
}

export function findOverallRow(rows: readonly HiscoresRow[]): HiscoresRow | undefined {
  return rows.find(({ id }) => id === OVERALL_ID);
}
