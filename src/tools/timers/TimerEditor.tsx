import checkIcon from '@iconify-icons/lucide/check';
import playIcon from '@iconify-icons/lucide/play';
import tagIcon from '@iconify-icons/lucide/tag';
import timerIcon from '@iconify-icons/lucide/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, parseDuration } from '../../game/duration';
import type { IconData } from '../../host/ToolHost';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Keypad } from '../../ui/Keypad';
import { Row } from '../../ui/layout';
import { useResizeHandleMargin } from '../../ui/useResizeHandleMargin';
import { Screen, ScrollBody } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { SPACING, useTheme } from '../../ui/theme';
import { DurationHint } from './DurationHint';
import { applyDurationKey, createWideKeypad, TALL_KEYPAD } from './durationKeypad';
import type { TimerRecord } from './timerOrder';
import { useTimerEditor } from './useTimerEditor';

const SUBMIT_KEY_VALUE = 'submit';

/** Shows how the duration was read, such as `1h 20m timer` for `80`. */
function getTitle(durationText: string, isNew: boolean): string {
  const seconds = parseDuration(durationText);
  if (seconds) return `${formatDuration(seconds)} timer`;
  return isNew ? 'New timer' : 'Edit timer';
}

/** Edits `record`, or creates a timer without one. */
export function TimerEditor({ record }: { record?: Pick<TimerRecord, 'id' | 'value'> }): ReactNode {
  const { isCompact, gap } = useTheme();
  const { draft, errors, updateDraft, submit, leave } = useTimerEditor(record);
  const handleMargin = useResizeHandleMargin();
  const isNew = record === undefined;
  const isTall = useIsTallScreen();
  const hasErrors = Object.values(errors).some(Boolean);
  useToolHeader({ title: getTitle(draft.durationText, isNew), onBack: leave });

  const mainAction = {
    label: isNew ? 'Start' : 'Save',
    icon: isNew ? playIcon : checkIcon,
    onPress: () => submit({ shouldStart: isNew }),
  };
  const { label, icon } = mainAction;
  const wideKeypad = createWideKeypad(
    isCompact ? { value: SUBMIT_KEY_VALUE, label, icon, kind: 'primary' } : undefined,
  );

  function pressKey(keyValue: string): void {
    if (keyValue === SUBMIT_KEY_VALUE) mainAction.onPress();
    else updateDraft({ durationText: applyDurationKey(draft.durationText, keyValue) });
  }

  /** Identifies a filled field whose label is hidden. An empty one shows its placeholder. */
  function renderFieldIcon(fieldIcon: IconData, text: string): ReactNode {
    return !isTall && text !== '' && <Icon icon={fieldIcon} size={16} color="textMuted" />;
  }

  const footer = (
    <Row>
      {isNew && (
        <Button
          variant="secondary"
          label="Save"
          onPress={() => submit({ shouldStart: false })}
          style={styles.fill}
        />
      )}
      <Button {...mainAction} style={styles.fill} />
    </Row>
  );
  return (
    <Screen footer={!isCompact && footer}>
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={[styles.form, handleMargin]}>
          <View style={[{ gap }, !isTall && styles.fieldRow]}>
            <TextField
              label="Name"
              placeholder="Name"
              isLabelVisible={isTall}
              leading={renderFieldIcon(tagIcon, draft.name)}
              selectTextOnFocus
              value={draft.name}
              error={errors.name}
              onChangeText={(name) => updateDraft({ name })}
              containerStyle={!isTall && styles.nameColumn}
            />
            <TextField
              label="Duration"
              placeholder={isCompact ? '80m or 1h20' : '80m, 1h20, 1:20:00'}
              isLabelVisible={isTall}
              leading={renderFieldIcon(timerIcon, draft.durationText)}
              maxFontSizeMultiplier={1.3}
              autoCapitalize="none"
              autoCorrect={false}
              value={draft.durationText}
              error={errors.durationSeconds}
              onChangeText={(durationText) => updateDraft({ durationText })}
              onSubmitEditing={mainAction.onPress}
              containerStyle={!isTall && styles.durationColumn}
              style={isTall && styles.largeInput}
            />
          </View>
          {/* The hint and the errors share one line, so that the keypad stays in place. */}
          {!hasErrors && <DurationHint durationText={draft.durationText} timer={record?.value} />}
        </View>
        <Keypad
          rows={isTall ? TALL_KEYPAD : wideKeypad}
          onPressKey={pressKey}
          style={[styles.keypad, handleMargin]}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs, justifyContent: 'space-between' },
  fill: { flex: 1 },
  form: { gap: SPACING.xs },
  fieldRow: { flexDirection: 'row' },
  nameColumn: { flex: 3 },
  durationColumn: { flex: 4 },
  largeInput: { fontSize: 22, minHeight: 60 },
  keypad: { flexGrow: 1, maxHeight: 360 },
});
