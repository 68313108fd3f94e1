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
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { ActionFilters } from './ActionFilters';
import { ActionRow } from './ActionRow';
import { ActionsHeader } from './ActionsHeader';
import { formatActionCount } from './formatActionCount';
import { GoalLine, GoalSummary } from './GoalSummary';
import { actionQueriesState, skillsToolState } from './skillsToolState';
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
  const [{ areOptionsOpen, isCustomXpShown }, setState] = useToolState(skillsToolState);
  const [queries, setQueries] = useToolState(actionQueriesState);
  const query = queries[skillId]?.trim() ?? '';
  const rows = useActionRows(skillId, goal, pinnedActionId);
  const customXpInput = useDraftInput(`custom/${skillId}`, 'Custom XP each', CUSTOM_XP_RANGE);
  const customCount = formatActionCount(goal.remainingXp, customXpInput.value);
  const customAnswer = isCustomXpShown ? `\nActions needed: ${customCount}` : '';

  // Search results need the room, above all while the keyboard is open.
  const isGoalCollapsed = isCompact ? areOptionsOpen : query !== '';

  function showAllActions(): void {
    setQueries({ [skillId]: '' });
    setState({ isFreeOnly: false, isAvailableOnly: false });
  }

  const listHeader = (
    <View style={styles.header}>
      {isGoalCollapsed ? (
        !isCompact && <GoalLine goal={goal} />
      ) : (
        <GoalSummary skillId={skillId} goal={goal} />
      )}
      {(!isCompact || areOptionsOpen) && <ActionFilters skillId={skillId} />}
      {isCustomXpShown && (
        <RateField
          input={customXpInput}
          placeholder="e.g. 33.3"
          resultLabel="Actions needed"
          result={customCount}
        />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={searchIcon}
      title="No matching actions"
      action={{ label: 'Show all actions', onPress: showAllActions }}
    />
  );

  return (
    <NumberForm
      inputs={isCustomXpShown ? [...goal.inputs, customXpInput] : goal.inputs}
      answer={describeXpGoal(goal) + customAnswer}
    >
      <Screen header={<ActionsHeader skillId={skillId} />}>
        <ListBody
          scrollResetKey={`${areOptionsOpen}/${query}`}
          data={rows}
          keyExtractor={({ action }) => action.id}
          renderItem={({ item }) => (
            <ActionRow {...item} isPinned={item.action.id === pinnedActionId} />
          )}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={emptyState}
        />
      </Screen>
    </NumberForm>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  header: { paddingHorizontal: gutter, paddingTop: SPACING.xs, gap: isCompact ? 2 : SPACING.sm },
}));
