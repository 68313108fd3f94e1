import checklistIcon from '@iconify-icons/game-icons/checklist';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { useToolState } from '../../features/storage/toolState';
import { formatCount } from '../../game/quantity';
import { useToolHost } from '../../host/ToolHost';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useRuntime } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { Row, SectionHeading } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { NewTodoField } from './NewTodoField';
import { ReorderableTodoList } from './ReorderableTodoList';
import { completeReachedGoals } from './todoActions';
import { todoFilterState, type TodoFilter } from './todoListState';
import { useTodos } from './useTodos';

const FILTER_OPTIONS: { value: TodoFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
];

const EMPTY_TEXTS = {
  all: {
    title: 'No to-dos yet',
    message:
      'Add one above. A goal like “Get 70 agility” follows your hiscores and ticks itself off.',
  },
  open: { title: 'Nothing open', message: 'Everything is done. Add your next goal above.' },
  done: { title: 'Nothing done yet', message: 'Tick a to-do and it shows up here.' },
};

function GoalOwner({ otherGoalCount }: { otherGoalCount: number }): ReactNode {
  return (
    <View style={styles.goalOwner}>
      <SectionHeading title="Levels from" />
      <PlayerPicker />
      {otherGoalCount > 0 && (
        <Text variant="small" color="textMuted" align="center">
          {formatCount(otherGoalCount, 'level goal belongs', 'level goals belong')} to another
          player.
        </Text>
      )}
    </View>
  );
}

export function TodoListScreen(): ReactNode {
  const runtime = useRuntime();
  const { showToast, isVisible } = useToolHost();
  const { isCompact, gutter } = useTheme();
  const [{ filter }, setState] = useToolState(todoFilterState);
  const { records, otherGoalCount } = useTodos();
  const { skills } = usePlayerProfile();
  const [addCount, setAddCount] = useState(0);
  const shownRecords = useMemo(
    () => records.filter(({ value }) => filter === 'all' || value.isDone === (filter === 'done')),
    [records, filter],
  );

  // `records` is a dependency because a new or edited goal may be reached already.
  useEffect(() => {
    if (!isVisible) return;
    const [firstGoal, ...otherGoals] = completeReachedGoals(runtime, skills);
    if (firstGoal === undefined) return;
    const summary = otherGoals.length === 0 ? firstGoal.text : `${otherGoals.length + 1} goals`;
    showToast({ message: `Level reached: ${summary}` });
  }, [runtime, records, skills, isVisible, showToast]);

  function showNewTodo(): void {
    if (filter === 'done') setState({ filter: 'open' });
    setAddCount(addCount + 1);
  }

  const hasTabs = useIsTallScreen();
  const filterProps = {
    options: FILTER_OPTIONS,
    selectedValue: filter,
    onSelect: (value: TodoFilter) => setState({ filter: value }),
  };
  const header = (
    <>
      <Row gap={isCompact ? SPACING.xs : SPACING.sm} style={styles.fieldRow}>
        <NewTodoField onAdd={showNewTodo} />
        {!hasTabs && <Picker label="Show" {...filterProps} />}
      </Row>
      {hasTabs && <SegmentedControl {...filterProps} />}
    </>
  );
  const hasGoals =
    otherGoalCount > 0 || shownRecords.some(({ value }) => value.targetLevel !== null);
  const goalOwner = hasGoals && <GoalOwner otherGoalCount={otherGoalCount} />;

  return (
    <Screen header={header}>
      {shownRecords.length > 0 ? (
        <ReorderableTodoList
          // A new item is at the top.
          scrollResetKey={`${filter}:${addCount}`}
          records={shownRecords}
          skills={skills}
          footer={<View style={{ paddingHorizontal: gutter }}>{goalOwner}</View>}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={checklistIcon}
            {...EMPTY_TEXTS[records.length === 0 ? 'all' : filter]}
          />
          {goalOwner}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  goalOwner: { paddingTop: SPACING.lg, gap: SPACING.sm },
});
