import pauseIcon from '@iconify-icons/lucide/pause';
import playIcon from '@iconify-icons/lucide/play';
import rotateCwIcon from '@iconify-icons/lucide/rotate-cw';
import { usePermissionPrompt } from '../../features/timers/alertPermissions';
import { pauseTimer, restartTimer, resumeTimer } from '../../features/timers/timerActions';
import type { TimerState } from '../../features/timers/timerState';
import type { HeaderAction } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';

const MAIN_ACTIONS = {
  idle: { label: 'Start', icon: playIcon, applyAction: restartTimer },
  running: { label: 'Pause', icon: pauseIcon, applyAction: pauseTimer },
  paused: { label: 'Resume', icon: playIcon, applyAction: resumeTimer },
  finished: { label: 'Restart', icon: rotateCwIcon, applyAction: restartTimer },
};

/** The one-tap action of a timer in `state`. */
export function useMainAction(timerId: string, state: TimerState): HeaderAction {
  const runtime = useRuntime();
  const promptForPermissions = usePermissionPrompt();
  const { label, icon, applyAction } = MAIN_ACTIONS[state];
  return {
    label,
    icon,
    onPress() {
      applyAction(runtime, timerId);
      if (state !== 'running') void promptForPermissions();
    },
  };
}
