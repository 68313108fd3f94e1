import type { ReactNode } from 'react';
import { NumberForm } from '../../features/numberEntry/NumberForm';
import { RateField } from '../../features/numberEntry/RateField';
import { useDraftInput } from '../../features/numberEntry/useDraftInput';
import type { EditableXpGoal } from '../../features/skills/useXpGoal';
import { describeXpGoal } from '../../features/skills/xpGoal';
import { formatNumber } from '../../game/quantity';
import { getSkillName, type SkillId } from '../../game/skills';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { formatActionCount } from './formatActionCount';
import { GoalSummary } from './GoalSummary';
import { SkillTabs } from './SkillTabs';

const HITPOINTS_RANGE = { min: 1, max: 100_000, isInteger: true };

interface KillsTabProps {
  skillId: SkillId;
  goal: EditableXpGoal;
  xpPerHitpoint: number;
}

/** The Actions tab of a skill that is trained by combat. */
export function KillsTab({ skillId, goal, xpPerHitpoint }: KillsTabProps): ReactNode {
  const isTallScreen = useIsTallScreen();
  const hitpointsInput = useDraftInput('kills', 'Monster hitpoints', HITPOINTS_RANGE);
  const xpPerKill = hitpointsInput.value === null ? null : hitpointsInput.value * xpPerHitpoint;
  const killCount = formatActionCount(goal.remainingXp, xpPerKill);
  const killAnswer = xpPerKill === null ? '' : `\nKills needed: ${killCount}`;
  const rateText = `${formatNumber(xpPerHitpoint, 2)} ${getSkillName(skillId)} XP per hitpoint`;

  return (
    <NumberForm
      inputs={[...goal.inputs, hitpointsInput]}
      answer={describeXpGoal(goal) + killAnswer}
    >
      <Screen header={<SkillTabs />}>
        <ScrollBody>
          <GoalSummary skillId={skillId} goal={goal} hasCard={isTallScreen} />
          <RateField
            input={hitpointsInput}
            placeholder="e.g. 60"
            resultLabel="Kills needed"
            result={killCount}
          />
          <Text variant="small" color="textMuted">
            {xpPerKill === null
              ? rateText
              : `${formatNumber(xpPerKill, 1)} XP a kill, at ${rateText}`}
            . Some monsters give more.
          </Text>
        </ScrollBody>
      </Screen>
    </NumberForm>
  );
}
