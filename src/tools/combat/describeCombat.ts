import {
  getCombatLevel,
  getDominantStyle,
  getExactCombatLevel,
  MAX_COMBAT_LEVEL,
} from '../../game/combatLevel';
import { formatNumber, MISSING_VALUE } from '../../game/quantity';
import type { CombatForm } from './useCombatForm';

const STYLE_NAMES = { melee: 'Melee', ranged: 'Ranged', magic: 'Magic' };

interface CombatDescription {
  levelText: string;
  detail: string;
  /** The progress towards the next combat level, from 0 to 1. */
  fraction: number;
}

export function describeCombat({
  fields,
  levels,
  isLowerBound,
  hasWithheldLevel,
}: CombatForm): CombatDescription {
  if (levels === null) {
    const invalidInput = fields.find(({ input }) => input.error !== null)?.input;
    const detail = `${invalidInput?.label}: ${invalidInput?.error}`;
    return { levelText: MISSING_VALUE, detail, fraction: 0 };
  }
  const level = getCombatLevel(levels);
  if (isLowerBound) {
    const detail = hasWithheldLevel
      ? 'Fill in the levels the hiscores don’t list'
      : 'Fill in the empty levels';
    return { levelText: `At least ${level}`, detail, fraction: 0 };
  }
  const exactLevel = getExactCombatLevel(levels);
  return {
    levelText: String(level),
    detail: `Exactly ${formatNumber(exactLevel, 3)} · ${STYLE_NAMES[getDominantStyle(levels)]} based`,
    fraction: level === MAX_COMBAT_LEVEL ? 1 : exactLevel - level,
  };
}
