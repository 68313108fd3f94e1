import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { NumberForm } from '../../features/numberEntry/NumberForm';
import { RateField } from '../../features/numberEntry/RateField';
import { useDraftInput } from '../../features/numberEntry/useDraftInput';
import type { EditableXpGoal } from '../../features/skills/useXpGoal';
import { describeXpGoal } from '../../features/skills/xpGoal';
import { useToolState } from '../../features/storage/toolState';
import { MAX_XP } from '../../game/experience';
import type { SkillId } from '../../game/skills';
import { useHasTwoPanes, useScaledContentSize } from '../../ui/adaptiveLayout';
import { Fill } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { ActionFilters } from './ActionFilters';
import { ActionRow } from './ActionRow';
import { ActionsHeader } from './ActionsHeader';
import { formatActionCount } from './formatActionCount';
import { GoalLine, GoalSummary } from './GoalSummary';
import { NoMatchingActions } from './NoMatchingActions';
import { actionQueriesState, skillsToolState } from './skillsToolState';
import { useActionRows } from './useActionRows';

const CUSTOM_XP_RANGE = { min: 0.01, max: MAX_XP };
/** On a shorter screen, the goal card would push the first actions out of view. */
const GOAL_CARD_MIN_HEIGHT = 640;

interface ActionsTabProps {
  skillId: SkillId;
  goal: EditableXpGoal;
  pinnedActionId: string | undefined;
}

export function ActionsTab({ skillId, goal, pinnedActionId }: ActionsTabProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const hasGoalCard = useScaledContentSize().height >= GOAL_CARD_MIN_HEIGHT && !isCompact;
  const [{ areOptionsOpen, isCustomXpShown }, setState] = useToolState(skillsToolState);
  const [queries, setQueries] = useToolState(actionQueriesState);
  const query = queries[skillId]?.trim() ?? '';
  const rows = useActionRows(skillId, goal, pinnedActionId);
  const customXpInput = useDraftInput(`custom/${skillId}`, 'Custom XP each', CUSTOM_XP_RANGE);
  const customCount = formatActionCount(goal.remainingXp, customXpInput.value);
  const customAnswer = isCustomXpShown ? `\nActions needed: ${customCount}` : '';

  // Search results need the room, above all while the keyboard is open.
  const hasTwoPanes = useHasTwoPanes();
  const isGoalCollapsed = isCompact ? areOptionsOpen : query !== '' && !hasTwoPanes;

  function showAllActions(): void {
    setQueries({ [skillId]: '' });
    setState({ isFreeOnly: false, isAvailableOnly: false });
  }

  const filters = <ActionFilters skillId={skillId} />;
  const form = (
    <View style={styles.form}>
      {isGoalCollapsed ? (
        !isCompact && <GoalLine goal={goal} />
      ) : (
        <GoalSummary skillId={skillId} goal={goal} hasCard={hasGoalCard} isInPane={hasTwoPanes} />
      )}
      {!hasTwoPanes && (!isCompact || areOptionsOpen) && filters}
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

  return (
    <NumberForm
      inputs={isCustomXpShown ? [...goal.inputs, customXpInput] : goal.inputs}
      answer={describeXpGoal(goal) + customAnswer}
    >
      <Screen header={<ActionsHeader skillId={skillId} />}>
        <View style={styles.panes}>
          {hasTwoPanes && (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.formPane}>
              {form}
            </ScrollView>
          )}
          <Fill>
            <ListBody
              scrollResetKey={`${areOptionsOpen}/${query}`}
              data={rows}
              keyExtractor={({ action }) => action.id}
              renderItem={({ item }) => (
                <ActionRow {...item} isPinned={item.action.id === pinnedActionId} />
              )}
              ListHeaderComponent={
                hasTwoPanes ? <View style={styles.filters}>{filters}</View> : form
              }
              ListEmptyComponent={<NoMatchingActions onShowAll={showAllActions} />}
            />
          </Fill>
        </View>
      </Screen>
    </NumberForm>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: { flexGrow: 0, width: '50%' },
  filters: { paddingHorizontal: gutter },
  form: { paddingHorizontal: gutter, paddingTop: SPACING.xs, gap: isCompact ? 2 : SPACING.sm },
}));
