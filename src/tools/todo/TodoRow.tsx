import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { saveTodo, type TodoRecord } from '../../features/todos/todoList';
import { getSkillName } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { Card, Fill } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { Checkbox } from '../../ui/toggles';
import { Touchable } from '../../ui/Touchable';
import type { DragController } from './dragController';
import { DragHandle } from './DragHandle';
import type { GoalProgress } from './goalProgress';
import { GoalStatus } from './GoalStatus';

interface TodoRowProps {
  record: TodoRecord;
  /** Null for an item without a target, so that new hiscores do not render its row. */
  goalProgress: GoalProgress | null;
  dragController: DragController;
  /** `placeholder` stays in the list while its `floating` copy follows the finger. */
  dragRole?: 'placeholder' | 'floating';
}

export const TodoRow = memo(function TodoRow(props: TodoRowProps): ReactNode {
  const { record, goalProgress, dragController, dragRole } = props;
  const { id: todoId, value: todo } = record;
  const { text, isDone, skillId, targetLevel } = todo;
  const runtime = useRuntime();
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();

  return (
    <Card isPadded={false} style={[styles.card, dragRole && styles[dragRole]]}>
      <Checkbox
        label={text}
        isChecked={isDone}
        onChange={(isChecked) => saveTodo(runtime, todoId, { ...todo, isDone: isChecked })}
      />
      <Touchable
        accessibilityHint="Opens the editor"
        onPress={() => navigateToTool({ toolId: 'todo', params: { todoId } })}
        style={styles.summary}
      >
        <Fill>
          <Text
            variant={isDone ? 'body' : 'strong'}
            color={isDone ? 'textMuted' : 'text'}
            numberOfLines={isCompact ? 2 : 4}
            style={isDone && styles.doneText}
          >
            {text}
          </Text>
          {targetLevel !== null && <GoalStatus targetLevel={targetLevel} progress={goalProgress} />}
        </Fill>
        {skillId !== null && (
          <View role="img" aria-label={getSkillName(skillId)}>
            <SkillIcon skillId={skillId} size={isCompact ? 26 : 32} />
          </View>
        )}
      </Touchable>
      <DragHandle todoId={todoId} label={`Reorder ${text}`} controller={dragController} />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors, gutter, isCompact, touchSize }) => ({
  card: {
    marginHorizontal: gutter,
    marginTop: isCompact ? SPACING.xs : SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  placeholder: { opacity: 0.3 },
  floating: { backgroundColor: colors.surfaceRaised, borderColor: colors.accent, borderWidth: 1 },
  summary: {
    flex: 1,
    minHeight: touchSize,
    paddingVertical: isCompact ? SPACING.xs : SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isCompact ? SPACING.sm : SPACING.md,
  },
  doneText: { textDecorationLine: 'line-through' },
}));
