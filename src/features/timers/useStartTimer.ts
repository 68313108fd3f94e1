import { formatDuration } from '../../game/duration';
import { truncateText } from '../../game/truncateText';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { getCollection } from '../storage/collection';
import { usePermissionPrompt } from './alertPermissions';
import { createTimer, restartTimer, type TimerInput } from './timerActions';
import { MAX_TIMER_NAME_LENGTH, timersCollection, type Timer } from './timersCollection';
import { getRemainingMs, isTimerInProgress } from './timerState';

/**
 * Returns a function that starts a timer from another tool, and confirms with a toast. It restarts
 * the timer with the same name and duration if there is one, after asking if that is in progress. A
 * name over 40 characters is shortened.
 */
export function useStartTimer(): (input: TimerInput) => void {
  const runtime = useRuntime();
  const { showToast, navigateToTool, openApp, requestConfirmation } = useToolHost();
  const promptForPermissions = usePermissionPrompt();

  function confirmStart(durationSeconds: number, canAlert: boolean): void {
    const route = { toolId: 'timers' } as const;
    showToast(
      canAlert
        ? {
            message: `${formatDuration(durationSeconds)} timer started`,
            action: { label: 'View', onPress: () => navigateToTool(route) },
          }
        : {
            message: 'Timer started, but notifications are off',
            action: { label: 'Fix', onPress: () => openApp(route) },
          },
    );
  }

  function confirmRestart(timer: Timer): Promise<boolean> {
    const remainingSeconds = Math.ceil(getRemainingMs(timer, Date.now()) / 60_000) * 60;
    return requestConfirmation({
      title: 'Restart this timer?',
      message: `“${timer.name}” has ${formatDuration(remainingSeconds)} left.`,
      confirmLabel: 'Restart',
    });
  }

  async function startTimer({ name: fullName, durationSeconds }: TimerInput): Promise<void> {
    const name = truncateText(fullName.trim(), MAX_TIMER_NAME_LENGTH);
    const record = getCollection(runtime, timersCollection)
      .getRecords()
      .find(({ value }) => value.name === name && value.durationSeconds === durationSeconds);
    const isInProgress = record !== undefined && isTimerInProgress(record.value, Date.now());
    if (isInProgress && !(await confirmRestart(record.value))) return;
    restartTimer(runtime, record?.id ?? createTimer(runtime, { name, durationSeconds }));
    confirmStart(durationSeconds, await promptForPermissions());
  }

  return (input) => void startTimer(input);
}
