import { formatNumber } from '../../game/quantity';
import type { Hiscores } from '../../services/HiscoresApi';
import { findOverallRow, getHiscoresRows } from './hiscoresRows';
import { getPlayerCombatLevel, getPlayerSkills } from './playerSkills';

/** "112", or "at least 70" when the hiscores withhold a combat skill. */
export function formatCombatLevel(hiscores: Hiscores): string {
  const { level, isLowerBound } = getPlayerCombatLevel(getPlayerSkills(hiscores));
  return isLowerBound ? `at least ${level}` : String(level);
}

/** "112", or "70+" when the hiscores withhold a combat skill. */
export function formatShortCombatLevel(hiscores: Hiscores): string {
  const { level, isLowerBound } = getPlayerCombatLevel(getPlayerSkills(hiscores));
  return isLowerBound ? `${level}+` : String(level);
}

/** "Total 1,972 · Combat 112". */
export function formatLevelSummary(hiscores: Hiscores): string {
  const totalLevel = findOverallRow(getHiscoresRows(hiscores))?.value;
  return `Total ${formatNumber(totalLevel)} · Combat ${formatCombatLevel(hiscores)}`;
}
