import searchIcon from '@iconify-icons/lucide/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NumberForm } from '../../features/numberEntry/NumberForm';
import { RateField } from '../../features/numberEntry/RateField';
import { useDraftInput } from '../../features/numberEntry/useDraftInput';
import type { EditableXpGoal } from '../../features/skills/useXpGoal';
import { describeXpGoal } from '../../features/skills/xpGoal';
import { useToolState } from '../../features/storage/toolState';
import { MAX_XP } from '../../game/experience';
import type { SkillId } from '../../game/skills';
import { EmptyState } from '../../ui/EmptyState';
import { ListBody, Screen } from '../../ui/Screen';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { ActionFilters } from './ActionFilters';
import { ActionRow } from './ActionRow';
import { formatActionCount } from './formatActionCount';
import { GoalSummary } from './GoalSummary';
import { SkillTabs } from './SkillTabs';
import { skillsToolState } from './skillsToolState';
import { useActionRows } from './useActionRows';

const CUSTOM_XP_RANGE = { min: 0.01, max: MAX_XP };

interface ActionsTabProps {
  skillId: SkillId;
  goal: EditableXpGoal;
  pinnedActionId: string | undefined;
}

export function ActionsTab({ skillId, goal, pinnedActionId }: ActionsTabProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const [{ areOptionsOpen, queries }, setState] = useToolState(skillsToolState);
  const rows = useActionRows(skillId, goal, pinnedActionId);
  const customXpInput = useDraftInput(`custom/${skillId}`, 'Custom XP each', CUSTOM_XP_RANGE);
  const customCount = formatActionCount(goal.remainingXp, customXpInput.value);
  const customAnswer = customXpInput.value === null ? '' : `\nActions needed: ${customCount}`;

  const customXpField = (
    <RateField
      input={customXpInput}
      placeholder="e.g. 33.3"
      resultLabel="Actions needed"
      result={customCount}
    />
  );
  const header = (
    <View style={styles.header}>
      {isCompact && areOptionsOpen ? (
        <ActionFilters skillId={skillId} />
      ) : (
        <GoalSummary skillId={skillId} goal={goal} />
      )}
      {(!isCompact || areOptionsOpen) && customXpField}
      {!isCompact && <ActionFilters skillId={skillId} />}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={searchIcon}
      title="No matching actions"
      action={{
        label: 'Show all actions',
        onPress: () =>
          setState({
            queries: { ...queries, [skillId]: '' },
            isFreeOnly: false,
            isAvailableOnly: false,
          }),
      }}
    />
  );

  return (
    <NumberForm
      inputs={[...goal.inputs, customXpInput]}
      answer={describeXpGoal(goal) + customAnswer}
    >
      <Screen header={<SkillTabs skillId={skillId} />}>
        <ListBody
          data={rows}
          keyExtractor={({ action }) => action.id}
          renderItem={({ item }) => (
            <ActionRow {...item} isPinned={item.action.id === pinnedActionId} />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
        />
      </Screen>
    </NumberForm>
  );
}

const useStyles = createStylesHook(({ gutter, gap, isCompact }) => ({
  header: { paddingHorizontal: gutter, paddingTop: SPACING.xs, gap: isCompact ? 2 : gap },
}));
