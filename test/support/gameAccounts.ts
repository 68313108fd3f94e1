import { setDefaultPlayer } from '../../src/features/player/defaultPlayer';
import type { Account } from '../../src/game/evaluateRequirement';
import { getLevelForXp, getXpForLevel } from '../../src/game/experience';
import type { GameMode } from '../../src/game/gameModes';
import { SKILL_IDS, type SkillId } from '../../src/game/skills';
import { createTestServices } from './createTestRuntime';
import type { RenderOptions } from './renderWindow';

/** Null marks a skill that the hiscores withhold. */
type SkillValues = Partial<Record<SkillId, number | null>>;

/** An account without quests whose skills are at level 99, except those in `levels`. */
export function createAccount(levels: SkillValues = {}, overrides: Partial<Account> = {}): Account {
  const skills = SKILL_IDS.filter((id) => levels[id] !== null).map((id) => {
    const level = levels[id] ?? 99;
    return [id, { level, xp: getXpForLevel(level) }];
  });
  return {
    mode: 'normal',
    skills: Object.fromEntries(skills),
    questStates: new Map(),
    questPoints: 0,
    hasFinishedAllQuests: false,
    unlockNames: new Set(),
    ...overrides,
  };
}

/** Sets a default player whose skills are at level 99, except those in `xpBySkill`. */
export function createPlayerOptions(
  xpBySkill: SkillValues = {},
  mode: GameMode = 'normal',
): RenderOptions {
  const skills = SKILL_IDS.map((skill) => {
    const xp = xpBySkill[skill] === undefined ? getXpForLevel(99) : xpBySkill[skill];
    return xp === null
      ? { skill, rank: -1, level: 1, xp: -1 }
      : { skill, rank: 1, level: getLevelForXp(xp), xp };
  });
  const hiscoresApi = { getHiscores: async () => ({ skills, activities: [] }) };
  return {
    services: createTestServices({ hiscoresApi }),
    arrange: (runtime) => setDefaultPlayer(runtime, { name: 'Oak Tree', mode }),
  };
}
