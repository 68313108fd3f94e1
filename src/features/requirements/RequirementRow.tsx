import compassIcon from '@iconify-icons/game-icons/compass';
import swordsIcon from '@iconify-icons/game-icons/crossed-swords';
import keyIcon from '@iconify-icons/game-icons/key';
import upgradeIcon from '@iconify-icons/game-icons/upgrade';
import type { ReactNode } from 'react';
import {
  evaluateRequirement,
  type Account,
  type RequirementStatus,
} from '../../game/evaluateRequirement';
import { isAboutQuests, type SingleRequirement } from '../../game/Requirement';
import { useToolHost } from '../../host/ToolHost';
import type { ToolRoute } from '../../host/toolRoutes';
import { useSingleton } from '../../services/runtime';
import { ListRow } from '../../ui/ListRow';
import { Checkbox } from '../../ui/toggles';
import { GlyphPlate } from '../icons/GlyphPlate';
import { SkillIcon } from '../icons/SkillIcon';
import { createQuestsById } from '../quests/quests';
import { useSetQuestState } from '../quests/useSetQuestState';
import { describeRequirement } from './describeRequirement';
import { StatusLabel } from './StatusLabel';
import { unlocksCollection } from './unlocks';
import { usePlayerTicks } from './usePlayerTicks';

const REQUIREMENT_ICONS = {
  quest: compassIcon,
  questPoints: compassIcon,
  allQuests: compassIcon,
  combatLevel: swordsIcon,
  combinedLevel: swordsIcon,
  anySkillLevel: upgradeIcon,
  unlock: keyIcon,
};

/** The screen that helps with the requirement, if there is one. */
function getRoute(requirement: SingleRequirement, status: RequirementStatus): ToolRoute | null {
  if (requirement.type === 'quest')
    return { toolId: 'quests', params: { questId: requirement.questId } };
  if (status === 'met' || requirement.type === 'unlock') return null;
  if (status === 'unknown') return { toolId: 'diaries', params: { view: 'levels' } };
  if (requirement.type === 'skill') {
    const { skillId, level } = requirement;
    return { toolId: 'skills', params: { skillId, targetLevel: String(level) } };
  }
  if (requirement.type === 'combatLevel') return { toolId: 'combat' };
  return { toolId: isAboutQuests(requirement) ? 'quests' : 'skills' };
}

interface RequirementCheckboxProps {
  requirement: SingleRequirement;
  label: string;
  isChecked: boolean;
}

function RequirementCheckbox({ requirement, ...props }: RequirementCheckboxProps): ReactNode {
  const setQuestState = useSetQuestState();
  const { setTicked } = usePlayerTicks(unlocksCollection);

  function tickRequirement(isTicked: boolean): void {
    if (requirement.type === 'unlock') setTicked(requirement.name, isTicked);
    if (requirement.type === 'quest')
      setQuestState(requirement.questId, isTicked ? requirement.state : null);
  }

  return <Checkbox {...props} onChange={tickRequirement} />;
}

interface RequirementRowProps {
  requirement: SingleRequirement;
  account: Account;
}

export function RequirementRow({ requirement, account }: RequirementRowProps): ReactNode {
  const { navigateToTool } = useToolHost();
  const { title, detail } = describeRequirement(
    requirement,
    account,
    useSingleton(createQuestsById),
  );
  const status = evaluateRequirement(requirement, account);
  const route = getRoute(requirement, status);
  const isTickable = requirement.type === 'quest' || requirement.type === 'unlock';

  return (
    <ListRow
      title={title}
      subtitle={detail}
      lineCount={0}
      leading={
        requirement.type === 'skill' ? (
          <SkillIcon skillId={requirement.skillId} />
        ) : (
          <GlyphPlate icon={REQUIREMENT_ICONS[requirement.type]} />
        )
      }
      trailing={!isTickable && <StatusLabel status={status} />}
      accessory={
        isTickable ? (
          <RequirementCheckbox
            requirement={requirement}
            label={title}
            isChecked={status === 'met'}
          />
        ) : undefined
      }
      onPress={route ? () => navigateToTool(route) : undefined}
    />
  );
}
