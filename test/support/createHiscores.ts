import { normalizePlayerName } from '../../src/game/playerName';
import { getXpForLevel } from '../../src/game/experience';
import { SKILL_IDS } from '../../src/game/skills';
import { ServiceError } from '../../src/services/ServiceError';

/** Hiscores with every skill at `level`. `skills` overrides or adds rows by id. */
export function createHiscores({ level = 50, skills = {}, scores = {} } = {}) {
  const xp = getXpForLevel(level);
  const rows = {
    overall: { rank: 1000, level: level * SKILL_IDS.length, xp: xp * SKILL_IDS.length },
    ...Object.fromEntries(SKILL_IDS.map((skill) => [skill, { rank: 2000, level, xp }])),
    ...skills,
  };
  return {
    skills: Object.entries(rows).map(([skill, row]) => ({ skill, ...row })),
    activities: Object.entries(scores).map(([activity, score]) => ({
      activity,
      rank: score > 0 ? 3000 : -1,
      score,
    })),
  };
}

/** `tables` maps `<mode>:<normalised name>` to hiscores, a promise of them, or an error. */
export function createFakeHiscoresApi(tables) {
  return {
    async getHiscores(name, mode) {
      const result = tables[`${mode}:${normalizePlayerName(name)}`];
      if (result === undefined) throw new ServiceError('notFound', `${name} is not in ${mode}`);
      if (result instanceof Error) throw result;
      return result;
    },
  };
}
