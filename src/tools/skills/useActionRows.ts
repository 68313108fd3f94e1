import { useEffect, useMemo } from 'react';
import { useContent } from '../../features/content/content';
import { skillActionsContent } from '../../features/skills/skillActions';
import type { XpGoal } from '../../features/skills/xpGoal';
import { useToolState } from '../../features/storage/toolState';
import type { SkillId } from '../../game/skills';
import { getActionRows, sortActions, type ActionRowData } from './actionRows';
import { actionQueriesState, skillsToolState } from './skillsToolState';
import { useActionsOfSkill } from './useActionsOfSkill';

/**
 * The rows of the Actions tab. Without a query, they have the order of `sortActions`, and
 * `pinnedActionId` comes first whatever the filters say.
 */
export function useActionRows(
  skillId: SkillId,
  { current, remainingXp }: XpGoal,
  pinnedActionId: string | undefined,
): ActionRowData[] {
  const { bonuses } = useContent(skillActionsContent);
  const { actions, searchActions } = useActionsOfSkill(skillId);
  const [queries] = useToolState(actionQueriesState);
  const [{ activeBonusIds, isFreeOnly, isAvailableOnly }] = useToolState(skillsToolState);
  const query = queries[skillId]?.trim() ?? '';
  const bonusIds = activeBonusIds[skillId];
  const currentLevel = current.levelInput.value;

  useEffect(() => void searchActions.warmUp(), [searchActions]);

  return useMemo(() => {
    const activeBonuses = bonuses.filter(({ id }) => bonusIds?.includes(id));
    const options = { currentLevel, remainingXp, activeBonuses, isFreeOnly, isAvailableOnly };
    if (query !== '') return getActionRows(searchActions(query), options);

    const pinnedActions = actions.filter(({ id }) => id === pinnedActionId);
    const otherActions = actions.filter(({ id }) => id !== pinnedActionId);
    return [
      ...getActionRows(pinnedActions, { ...options, isFreeOnly: false, isAvailableOnly: false }),
      ...getActionRows(sortActions(otherActions, currentLevel), options),
    ];
  }, [
    actions,
    searchActions,
    query,
    pinnedActionId,
    bonuses,
    bonusIds,
    currentLevel,
    remainingXp,
    isFreeOnly,
    isAvailableOnly,
  ]);
}
