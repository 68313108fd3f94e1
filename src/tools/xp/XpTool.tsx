import type { ReactNode } from 'react';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { NumberForm } from '../../features/numberEntry/NumberForm';
import { RateField } from '../../features/numberEntry/RateField';
import { useDraftInput } from '../../features/numberEntry/useDraftInput';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { useKnownSkills } from '../../features/skills/useKnownSkills';
import { useXpGoal } from '../../features/skills/useXpGoal';
import { describeXpGoal } from '../../features/skills/xpGoal';
import { XpGoalCard } from '../../features/skills/XpGoalCard';
import { XpGoalFields } from '../../features/skills/XpGoalFields';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { MAX_XP } from '../../game/experience';
import { MISSING_VALUE } from '../../game/quantity';
import { getSkillName, isSkillId, SKILL_IDS, type SkillId } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { useResizeHandleMargin } from '../../ui/useResizeHandleMargin';
import { Screen, ScrollBody } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { formatTrainingTime } from './formatTrainingTime';
import { UnlistedSkillBanner } from './UnlistedSkillBanner';

const XP_RATE_RANGE = { min: 1, max: MAX_XP };
const ALPHABETICAL_SKILL_IDS = [...SKILL_IDS].sort();

const xpToolState = defineToolState<{ skillId: SkillId }>({ skillId: 'attack' });

export function XpTool({ params }: ToolProps<'xp'>): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const handleMargin = useResizeHandleMargin();
  const [state, setState] = useToolState(xpToolState);
  const skillId = isSkillId(params.skillId) ? params.skillId : state.skillId;
  const skills = useKnownSkills();
  const goal = useXpGoal(skillId);
  const rateInput = useDraftInput(`rate/${skillId}`, 'XP per hour', XP_RATE_RANGE);
  const trainingTime =
    goal.remainingXp !== null && rateInput.value !== null
      ? formatTrainingTime(goal.remainingXp, rateInput.value)
      : null;
  // In a small window, the skill picker is scrolled out of view.
  useToolHeader({ title: isCompact ? `${getSkillName(skillId)} XP` : undefined });

  function selectSkill(selectedSkillId: SkillId): void {
    if (params.skillId === undefined) setState({ skillId: selectedSkillId });
    else navigateToTool({ toolId: 'xp', params: { skillId: selectedSkillId } }, 'replace');
  }

  const skillRow = (
    <Row style={[{ flexWrap: 'wrap', justifyContent: 'space-between' }, handleMargin]}>
      <Picker
        label="Skill"
        options={ALPHABETICAL_SKILL_IDS.map((id) => ({
          value: id,
          label: getSkillName(id),
          description: skills[id] && `Level ${skills[id].level}`,
          leading: <SkillIcon skillId={id} />,
        }))}
        selectedValue={skillId}
        onSelect={selectSkill}
      />
      <Button
        variant="text"
        label="Ways to train"
        style={{ paddingHorizontal: 0 }}
        onPress={() => navigateToTool({ toolId: 'skills', params: { skillId } })}
      />
    </Row>
  );

  return (
    <NumberForm
      inputs={[...goal.inputs, rateInput]}
      answer={describeXpGoal(goal) + (trainingTime === null ? '' : `\n${trainingTime}`)}
    >
      <Screen>
        <ScrollBody>
          {!isCompact && skillRow}
          <XpGoalCard
            goal={goal}
            leading={<SkillIcon skillId={skillId} size={isCompact ? 36 : 56} />}
          />
          <UnlistedSkillBanner skillId={skillId} />
          <XpGoalFields goal={goal} />
          <RateField
            input={rateInput}
            placeholder="e.g. 60k"
            resultLabel="Time to target"
            result={trainingTime ?? MISSING_VALUE}
          />
          {isCompact && skillRow}
          <PlayerPicker />
        </ScrollBody>
      </Screen>
    </NumberForm>
  );
}
