import type { HiscoreActivity, Hiscores, HiscoreSkill } from '../../services/HiscoresApi';

type Row = Record<string, unknown>;

function readRows(body: unknown, key: string): Row[] {
  const rows = (body as Row | null | undefined)?.[key];
  if (!Array.isArray(rows)) throw new TypeError(`Hiscores field "${key}" is not an array`);
  return rows as Row[];
}

function readName(row: Row): string {
  if (typeof row.name !== 'string') throw new TypeError('Hiscores row has no "name" string');
  return row.name;
}

function readNumber(row: Row, key: string): number {
  const value = row[key];
  if (typeof value !== 'number') {
    throw new TypeError(`Field "${key}" of hiscores row "${readName(row)}" is not a number`);
  }
  return value;
}

function parseSkill(row: Row): HiscoreSkill {
  return {
    skill: readName(row).toLowerCase(),
    rank: readNumber(row, 'rank'),
    level: readNumber(row, 'level'),
    xp: readNumber(row, 'xp'),
  };
}

function parseActivity(row: Row): HiscoreActivity {
  return {
    activity: readName(row),
    rank: readNumber(row, 'rank'),
    score: readNumber(row, 'score'),
  };
}

/**
 * Parses an `index_lite.json` body, given as text or as parsed JSON. Rows are identified by name,
 * because game updates insert rows.
 */
export function parseHiscoresResponse(body: unknown): Hiscores {
  const json: unknown = typeof body === 'string' ? JSON.parse(body) : body;
  const skills = readRows(json, 'skills').map(parseSkill);
  if (skills.length === 0) throw new TypeError('Hiscores field "skills" is empty');
  return { skills, activities: readRows(json, 'activities').map(parseActivity) };
}
