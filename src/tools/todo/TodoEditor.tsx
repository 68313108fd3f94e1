import trashIcon from '@iconify-icons/lucide/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { defineDrafts, useDraft } from '../../features/storage/useDraft';
import { deleteTodo, type TodoRecord } from '../../features/todos/todoList';
import { getSkillName, SKILL_IDS, type SkillId } from '../../game/skills';
import { useToolHost, type ChoiceOption } from '../../host/ToolHost';
import { useDeleteAction } from '../../host/useDeleteAction';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useToolHeader } from '../../host/useToolHeader';
import { useRuntime } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { Card, Fill, Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING, useTheme } from '../../ui/theme';
import { getGoalProgress } from './goalProgress';
import { GoalStatus } from './GoalStatus';
import { editTodo } from './todoActions';
import { validateTodoDraft, type TodoDraft } from './todoForm';

const SKILL_OPTIONS: ChoiceOption<SkillId | 'none'>[] = [
  { value: 'none', label: 'No skill' },
  ...[...SKILL_IDS].sort().map((skillId) => ({
    value: skillId,
    label: getSkillName(skillId),
    leading: <SkillIcon skillId={skillId} />,
  })),
];

const todoDrafts = defineDrafts<TodoDraft>();

function GoalPreview({
  skillId,
  targetLevel,
}: {
  skillId: SkillId;
  targetLevel: number;
}): ReactNode {
  const { player, skills } = usePlayerProfile();
  if (player === null) return <PlayerPicker />;
  return (
    <Card>
      <Row gap={SPACING.md}>
        <SkillIcon skillId={skillId} />
        <Fill>
          <Text variant="strong">{player.name}</Text>
          <GoalStatus
            targetLevel={targetLevel}
            progress={getGoalProgress({ skillId, targetLevel }, skills)}
          />
        </Fill>
      </Row>
    </Card>
  );
}

interface TodoEditorProps {
  record: TodoRecord;
  onBeforeDelete: () => void;
}

export function TodoEditor({ record, onBeforeDelete }: TodoEditorProps): ReactNode {
  const { id, value: todo } = record;
  const runtime = useRuntime();
  const { navigateBack } = useToolHost();
  const { isCompact } = useTheme();
  const isTall = useIsTallScreen();
  const { draft, updateDraft, clearDraft, leave } = useDraft(todoDrafts, id, {
    text: todo.text,
    skillId: todo.skillId,
    targetLevelText: String(todo.targetLevel ?? ''),
  });
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const { input, errors } = validateTodoDraft(draft);
  useToolHeader({ title: 'Edit to-do', onBack: leave });

  function saveAndLeave(): void {
    if (input === null) return setAreErrorsShown(true);
    editTodo(runtime, id, todo, input);
    clearDraft();
    navigateBack();
  }

  const confirmDelete = useDeleteAction({ title: 'Delete this to-do?', message: todo.text }, () => {
    onBeforeDelete();
    deleteTodo(runtime, id);
    clearDraft();
  });

  const footer = (
    <Row>
      <Button
        variant="destructive"
        icon={trashIcon}
        label="Delete"
        onPress={confirmDelete}
        style={styles.fill}
      />
      <Button label="Save" onPress={saveAndLeave} style={styles.fill} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody>
        <TextField
          label="To-do"
          isLabelVisible={!isCompact}
          multiline={isTall}
          value={draft.text}
          error={areErrorsShown ? errors.text : null}
          onChangeText={(text) => updateDraft({ text })}
          style={isTall && styles.textInput}
        />
        <Row style={styles.goalRow}>
          <Fill style={styles.skillColumn}>
            {!isCompact && (
              <Text variant="smallStrong" color="textMuted">
                Skill
              </Text>
            )}
            <Picker<SkillId | 'none'>
              label="Skill"
              options={SKILL_OPTIONS}
              selectedValue={draft.skillId ?? 'none'}
              onSelect={(value) => updateDraft({ skillId: value === 'none' ? null : value })}
            />
          </Fill>
          {draft.skillId !== null && (
            <TextField
              label="Target level"
              placeholder={isCompact ? 'Target level' : 'Optional'}
              isLabelVisible={!isCompact}
              leading={
                isCompact &&
                draft.targetLevelText !== '' && (
                  <Text variant="small" color="textMuted">
                    Level
                  </Text>
                )
              }
              inputMode="numeric"
              value={draft.targetLevelText}
              error={areErrorsShown ? errors.targetLevel : null}
              onChangeText={(targetLevelText) => updateDraft({ targetLevelText })}
              containerStyle={styles.fill}
            />
          )}
        </Row>
        {input?.skillId && input.targetLevel !== null ? (
          <GoalPreview skillId={input.skillId} targetLevel={input.targetLevel} />
        ) : (
          <Text variant="small" color="textMuted">
            With a skill and a target level, it ticks itself off when your hiscores get there.
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  textInput: { minHeight: 84 },
  goalRow: { alignItems: 'flex-start' },
  skillColumn: { gap: SPACING.xs },
});
