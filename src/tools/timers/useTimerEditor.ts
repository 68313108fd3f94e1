import { useState } from 'react';
import { defineDrafts, useDraft } from '../../features/storage/useDraft';
import { useCollection } from '../../features/storage/storageHooks';
import { usePermissionPrompt } from '../../features/timers/alertPermissions';
import { createTimer, editTimer, restartTimer } from '../../features/timers/timerActions';
import { timersCollection } from '../../features/timers/timersCollection';
import { formatDuration } from '../../game/duration';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import {
  getDefaultTimerName,
  validateTimerDraft,
  type TimerDraft,
  type TimerFormErrors,
} from './timerForm';
import type { TimerRecord } from './timerOrder';

const timerDrafts = defineDrafts<TimerDraft>();

interface TimerEditorModel {
  draft: TimerDraft;
  errors: TimerFormErrors;
  updateDraft: (changes: Partial<TimerDraft>) => void;
  submit: (options: { shouldStart: boolean }) => void;
  leave: () => void;
}

export function useTimerEditor(record?: Pick<TimerRecord, 'id' | 'value'>): TimerEditorModel {
  const runtime = useRuntime();
  const { navigateBack } = useToolHost();
  const promptForPermissions = usePermissionPrompt();
  const timers = useCollection(timersCollection);
  const [defaultName] = useState(() =>
    getDefaultTimerName(timers.getRecords().map(({ value }) => value.name)),
  );
  const { draft, updateDraft, clearDraft, leave } = useDraft(timerDrafts, record?.id ?? 'new', {
    name: record?.value.name ?? defaultName,
    durationText: record ? formatDuration(record.value.durationSeconds) : '',
  });
  const [phase, setPhase] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const { input, errors } = validateTimerDraft(draft, record?.value.durationSeconds);

  async function saveAndLeave(shouldStart: boolean): Promise<void> {
    if (phase === 'saved') return;
    setPhase(input === null ? 'rejected' : 'saved');
    if (input === null) return;
    if (record) editTimer(runtime, record.id, input);
    const timerId = record?.id ?? createTimer(runtime, input);
    if (shouldStart) {
      restartTimer(runtime, timerId);
      await promptForPermissions();
    }
    clearDraft();
    navigateBack();
  }

  return {
    draft,
    errors: phase === 'rejected' ? errors : {},
    updateDraft,
    submit: ({ shouldStart }) => void saveAndLeave(shouldStart),
    leave,
  };
}
