import type { ReactNode } from 'react';
import type { DiaryTask } from '../../features/diaries/diaries';
import { getTaskRequirements } from '../../features/diaries/evaluateTier';
import { createQuestsById } from '../../features/quests/quests';
import { formatRequirement } from '../../features/requirements/describeRequirement';
import { formatItem } from '../../features/requirements/ListedItem';
import { MapPinButton } from '../../features/requirements/MapPinButton';
import { STATUS_APPEARANCES } from '../../features/requirements/StatusLabel';
import { evaluateRequirement, type Account } from '../../game/evaluateRequirement';
import { useSingleton } from '../../services/runtime';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { CheckboxMark } from '../../ui/toggles';
import { Touchable } from '../../ui/Touchable';

interface TaskRowProps {
  task: DiaryTask;
  account: Account;
  isCompleted: boolean;
  onChange: (isCompleted: boolean) => void;
}

/** The task's items and notes, and each requirement that is not met. */
function TaskNeeds({ task, account }: Pick<TaskRowProps, 'task' | 'account'>): ReactNode {
  const questsById = useSingleton(createQuestsById);
  const itemTexts = [
    ...task.items.map((item) => formatItem(item) + (item.note ? ` (${item.note})` : '')),
    ...(task.notes ?? []),
  ];
  return (
    <>
      {itemTexts.length > 0 && (
        <Text variant="small" color="textMuted">
          Needs: {itemTexts.join(', ')}
        </Text>
      )}
      {getTaskRequirements(task, account.mode).map((requirement, index) => {
        const status = evaluateRequirement(requirement, account);
        const { label, color } = STATUS_APPEARANCES[status];
        return (
          status !== 'met' && (
            <Text key={index} variant="small" color={color}>
              {label}: {formatRequirement(requirement, account, questsById)}
            </Text>
          )
        );
      })}
    </>
  );
}

export function TaskRow({ task, account, isCompleted, onChange }: TaskRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-checked={isCompleted}
        onPress={() => onChange(!isCompleted)}
        style={styles.task}
      >
        <CheckboxMark isChecked={isCompleted} />
        <Fill style={styles.texts}>
          <Text
            variant={isCompleted ? 'body' : 'strong'}
            color={isCompleted ? 'textMuted' : 'text'}
          >
            {task.text}
          </Text>
          {!isCompleted && <TaskNeeds task={task} account={account} />}
        </Fill>
      </Touchable>
      <MapPinButton point={task.worldPoint} label="Diary task" />
    </Row>
  );
}

const useStyles = createStylesHook(({ gutter, touchSize, isCompact }) => ({
  task: {
    flex: 1,
    minHeight: touchSize,
    paddingLeft: gutter,
    paddingRight: SPACING.xs,
    paddingVertical: isCompact ? SPACING.sm : SPACING.md,
    flexDirection: 'row',
    gap: isCompact ? SPACING.sm : SPACING.md,
  },
  texts: { gap: 2 },
}));
