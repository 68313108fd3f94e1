import hourglassIcon from '@iconify-icons/game-icons/hourglass';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';
import { useNextCountdown } from './useNextCountdown';

export const timersDescriptor: ToolDescriptor<'timers'> = {
  id: 'timers',
  title: 'Timers',
  group: 'everyday',
  icon: hourglassIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  // The height fits the editor's fields, one line of errors and the keypad.
  minSize: { ...MIN_WINDOW_SIZE, height: 228 },
  loadComponent: () => (require('./TimersTool') as typeof import('./TimersTool')).TimersTool,
  useCountdown: useNextCountdown,
};
