import { formatDuration } from '../../game/duration';
import { truncateText } from '../../game/truncateText';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { getCollection } from '../storage/collection';
import { usePermissionPrompt } from './alertPermissions';
import { createTimer, restartTimer, type TimerInput } from './timerActions';
import { MAX_TIMER_NAME_LENGTH, timersCollection } from './timersCollection';

/**
 * Returns a function that starts a timer from another tool, and confirms with a toast. It restarts
 * the timer with the same name and duration if there is one. A name over 40 characters is shortened.
 */
export function useStartTimer(): (input: TimerInput) => void {
  const runtime = useRuntime();
  const { showToast, navigateToTool, openApp } = useToolHost();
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

  return function startTimer({ name: fullName, durationSeconds }) {
    const name = truncateText(fullName.trim(), MAX_TIMER_NAME_LENGTH);
    const record = getCollection(runtime, timersCollection)
      .getRecords()
      .find(({ value }) => value.name === name && value.durationSeconds === durationSeconds);
    restartTimer(runtime, record?.id ?? createTimer(runtime, { name, durationSeconds }));
    void promptForPermissions().then((canAlert) => confirmStart(durationSeconds, canAlert));
  };
}
