import type { SkillAction, SkillBonus } from '../../features/skills/skillActions';
import { getActionCount } from '../../game/experience';

/** Keeps a floating-point product such as 263.99999999999994 from losing a tenth. */
const ROUNDING_TOLERANCE = 1e-6;

export interface ActionRowData {
  action: SkillAction;
  /** With the active bonuses that apply to the action. */
  xpPerAction: number;
  /** Null while the goal is incomplete. */
  actionCount: number | null;
  isLocked: boolean;
}

interface ActionRowOptions {
  /** Null when unknown; no action is then locked. */
  currentLevel: number | null;
  remainingXp: number | null;
  activeBonuses: readonly SkillBonus[];
  isFreeOnly: boolean;
  isAvailableOnly: boolean;
}

/** Switches `bonus` on or off. Switching it on drops each bonus that it does not stack with. */
export function toggleBonus(activeBonusIds: readonly string[], bonus: SkillBonus): string[] {
  if (activeBonusIds.includes(bonus.id)) return activeBonusIds.filter((id) => id !== bonus.id);
  return [...activeBonusIds.filter((id) => bonus.stacksWith.includes(id)), bonus.id];
}

/** The game awards XP in tenths, and rounds a bonus down. */
function getXpPerAction(action: SkillAction, activeBonuses: readonly SkillBonus[]): number {
  const bonuses = activeBonuses.filter(({ id }) => action.bonusIds?.includes(id));
  if (bonuses.length === 0) return action.xp;
  const xp = bonuses.reduce((product, { multiplier }) => product * multiplier, action.xp);
  return Math.floor(xp * 10 + ROUNDING_TOLERANCE) / 10;
}

/** The actions that `currentLevel` allows, highest level first, then the locked ones, lowest first. */
export function sortActions(
  actions: readonly SkillAction[],
  currentLevel: number | null,
): SkillAction[] {
  const sortedActions = [...actions].sort(
    (first, second) => first.level - second.level || first.xp - second.xp,
  );
  if (currentLevel === null) return sortedActions;
  return [
    ...sortedActions.filter(({ level }) => level <= currentLevel).reverse(),
    ...sortedActions.filter(({ level }) => level > currentLevel),
  ];
}

/** Keeps the order of `actions`. */
export function getActionRows(
  actions: readonly SkillAction[],
  { currentLevel, remainingXp, activeBonuses, isFreeOnly, isAvailableOnly }: ActionRowOptions,
): ActionRowData[] {
  return actions
    .map((action) => {
      const xpPerAction = getXpPerAction(action, activeBonuses);
      return {
        action,
        xpPerAction,
        actionCount: remainingXp === null ? null : getActionCount(remainingXp, xpPerAction),
        isLocked: currentLevel !== null && action.level > currentLevel,
      };
    })
    .filter((row) => !(isFreeOnly && row.action.isMembers) && !(isAvailableOnly && row.isLocked));
}
