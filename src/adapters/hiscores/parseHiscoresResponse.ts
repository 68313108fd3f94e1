import type { HiscoreActivity, Hiscores, HiscoreSkill } from '../../services/HiscoresApi';
import { readArray, readNumber, readObject, readString } from '../jsonFields';

function parseSkill(row: unknown): HiscoreSkill {
  const { name, rank, level, xp } = readObject(row, 'skill');
  return {
    skill: readString(name, 'name').toLowerCase(),
    rank: readNumber(rank, 'rank'),
    level: readNumber(level, 'level'),
    xp: readNumber(xp, 'xp'),
  };
}

function parseActivity(row: unknown): HiscoreActivity {
  const { name, rank, score } = readObject(row, 'activity');
  return {
    activity: readString(name, 'name'),
    rank: readNumber(rank, 'rank'),
    score: readNumber(score, 'score'),
  };
}

/**
 * Parses an `index_lite.json` body, given as text or as parsed JSON. Rows are identified by name,
 * because game updates insert rows.
 */
export function parseHiscoresResponse(body: unknown): Hiscores {
  const json = readObject(typeof body === 'string' ? JSON.parse(body) : body, 'body');
  const skills = readArray(json.skills, 'skills').map(parseSkill);
  if (skills.length === 0) throw new TypeError('Hiscores field "skills" is empty');
  return { skills, activities: readArray(json.activities, 'activities').map(parseActivity) };
}
