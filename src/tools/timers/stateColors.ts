import type { TimerState } from '../../features/timers/timerState';
import type { ColorName } from '../../ui/colors';

export const STATE_COLORS: Record<TimerState, { ring: ColorName; figure: ColorName }> = {
  idle: { ring: 'textMuted', figure: 'textMuted' },
  running: { ring: 'accent', figure: 'text' },
  paused: { ring: 'textMuted', figure: 'textMuted' },
  finished: { ring: 'positive', figure: 'positive' },
};
