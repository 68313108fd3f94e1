import type { SkillAction, SkillBonus } from '../../features/skills/skillActions';
import { getActionCount } from '../../game/experience';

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

/** Keeps the order of `actions`. */
export function getActionRows(
  actions: readonly SkillAction[],
  { currentLevel, remainingXp, activeBonuses, isFreeOnly, isAvailableOnly }: ActionRowOptions,
): ActionRowData[] {
  return actions
    .map((action) => {
      const xpPerAction = activeBonuses.reduce(
        (xp, { id, multiplier }) => (action.bonusIds?.includes(id) ? xp * multiplier : xp),
        action.xp,
      );
      return {
        action,
        xpPerAction,
        actionCount: remainingXp === null ? null : getActionCount(remainingXp, xpPerAction),
        isLocked: currentLevel !== null && action.level > currentLevel,
      };
    })
    .filter((row) => !(isFreeOnly && row.action.isMembers) && !(isAvailableOnly && row.isLocked));
}
