import hourglassIcon from '@iconify-icons/game-icons/hourglass';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const timersDescriptor: ToolDescriptor<'timers'> = {
  id: 'timers',
  title: 'Timers',
  group: 'everyday',
  icon: hourglassIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./TimersTool') as typeof import('./TimersTool')).TimersTool,
};
