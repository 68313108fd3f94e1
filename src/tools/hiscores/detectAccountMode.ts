import type { GameMode } from '../../game/gameModes';
import type { Hiscores, HiscoresApi } from '../../services/HiscoresApi';
import { isServiceError } from '../../services/ServiceError';

/** Most restricted first. An account is also in the less restricted tables. */
const ACCOUNT_MODES: GameMode[] = ['ultimate', 'hardcore', 'ironman', 'normal'];
const NOT_LISTED = -1;

/** Overall is occasionally 0, and the sum of the skills omits withheld ones. */
function getTotalXp({ skills }: Hiscores): number {
  const overallXp = skills.find(({ skill }) => skill === 'overall')?.xp ?? 0;
  const skillXp = skills
    .filter(({ skill, xp }) => skill !== 'overall' && xp > 0)
    .reduce((sum, { xp }) => sum + xp, 0);
  return Math.max(overallXp, skillXp);
}

async function fetchTotalXp(api: HiscoresApi, name: string, mode: GameMode): Promise<number> {
  try {
    return getTotalXp(await api.getHiscores(name, mode));
  } catch (error) {
    if (isServiceError(error, 'notFound')) return NOT_LISTED;
    throw error;
  }
}

/**
 * A table freezes when the account leaves that mode, so the current mode is the most restricted one
 * with the highest XP. Resolves to null for an unlisted name. Rejects when any table is unavailable.
 */
export async function detectAccountMode(api: HiscoresApi, name: string): Promise<GameMode | null> {
  const xpValues = await Promise.all(ACCOUNT_MODES.map((mode) => fetchTotalXp(api, name, mode)));
  const highestXp = Math.max(...xpValues);
  return highestXp === NOT_LISTED ? null : (ACCOUNT_MODES[xpValues.indexOf(highestXp)] ?? null);
}
