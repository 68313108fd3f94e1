export const MAX_LEVEL = 99;
export const MAX_VIRTUAL_LEVEL = 126;
export const MAX_XP = 200_000_000;

/** Absorbs binary rounding in a quotient such as 999 / 33.3, which is 30.000000000000004. */
const QUOTIENT_RELATIVE_TOLERANCE = 1e-14;

function buildXpTable(): number[] {
  const xpTable = [0];
  let points = 0;
  for (let level = 1; level < MAX_VIRTUAL_LEVEL; level += 1) {
    points += Math.floor(level + 300 * 2 ** (level / 7));
    xpTable.push(Math.floor(points / 4));
  }
  return xpTable;
}

/** Index 0 is level 1. */
const XP_TABLE = buildXpTable();

export function getXpForLevel(level: number): number {
  const xp = XP_TABLE[level - 1];
  if (xp === undefined) {
    throw new RangeError(`level must be an integer from 1 to ${MAX_VIRTUAL_LEVEL}, got ${level}`);
  }
  return xp;
}

/** Returns the virtual level, from 1 to 126. */
export function getLevelForXp(xp: number): number {
  let lowLevel = 1;
  let highLevel = MAX_VIRTUAL_LEVEL;
  while (lowLevel < highLevel) {
    const middleLevel = Math.ceil((lowLevel + highLevel) / 2);
    if (getXpForLevel(middleLevel) <= xp) lowLevel = middleLevel;
    else highLevel = middleLevel - 1;
  }
  return lowLevel;
}

export function getActionCount(remainingXp: number, xpPerAction: number): number {
  if (!(xpPerAction > 0)) throw new RangeError(`xpPerAction must be positive, got ${xpPerAction}`);
  if (remainingXp <= 0) return 0;
  return Math.ceil((remainingXp / xpPerAction) * (1 - QUOTIENT_RELATIVE_TOLERANCE));
}

interface LevelProgress {
  /** Virtual level. */
  level: number;
  /** XP to the next level; at level 126, to the XP cap. */
  remainingXp: number;
  /** From 0 to 1. */
  fraction: number;
}

export function getLevelProgress(xp: number): LevelProgress {
  const level = getLevelForXp(xp);
  const startXp = getXpForLevel(level);
  const endXp = level === MAX_VIRTUAL_LEVEL ? MAX_XP : getXpForLevel(level + 1);
  return { level, remainingXp: endXp - xp, fraction: (xp - startXp) / (endXp - startXp) };
}
