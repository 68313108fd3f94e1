import { useLayoutEffect, type ReactNode } from 'react';
import { useXpGoal } from '../../features/skills/useXpGoal';
import { parseTargetLevel } from '../../features/skills/xpGoal';
import { useToolState } from '../../features/storage/toolState';
import { XP_PER_HITPOINT } from '../../game/killXp';
import { getSkillName, isSkillId, type SkillId } from '../../game/skills';
import type { ToolProps } from '../../host/toolRoutes';
import { useToolHeader } from '../../host/useToolHeader';
import { useSingleton } from '../../services/runtime';
import { ActionsTab } from './ActionsTab';
import { KillsTab } from './KillsTab';
import { SkillChooser } from './SkillChooser';
import { actionQueriesState, skillsToolState } from './skillsToolState';
import { TableTab } from './TableTab';

function SkillCalculator({
  skillId,
  params,
}: ToolProps<'skills'> & { skillId: SkillId }): ReactNode {
  const [{ tab }, setState] = useToolState(skillsToolState);
  const { setState: setQueries } = useSingleton(actionQueriesState);
  const goal = useXpGoal(skillId, parseTargetLevel(params.targetLevel));
  const xpPerHitpoint = XP_PER_HITPOINT[skillId];
  useToolHeader({ title: getSkillName(skillId) });

  // A link to a target or an action must show it, whichever tab and query were left behind.
  useLayoutEffect(() => {
    if (params.targetLevel === undefined && params.actionId === undefined) return;
    setState({ tab: 'actions' });
    setQueries({ [skillId]: '' });
  }, [skillId, params.targetLevel, params.actionId, setState, setQueries]);

  if (tab === 'table') return <TableTab currentXp={goal.current.xp} />;
  if (xpPerHitpoint !== undefined) {
    return <KillsTab skillId={skillId} goal={goal} xpPerHitpoint={xpPerHitpoint} />;
  }
  return <ActionsTab skillId={skillId} goal={goal} pinnedActionId={params.actionId} />;
}

export function SkillsTool({ params }: ToolProps<'skills'>): ReactNode {
  if (isSkillId(params.skillId))
    return <SkillCalculator skillId={params.skillId} params={params} />;
  return <SkillChooser isSkillUnknown={params.skillId !== undefined} />;
}
