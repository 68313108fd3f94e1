import progressionIcon from '@iconify-icons/game-icons/progression';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const trackerDescriptor: ToolDescriptor<'tracker'> = {
  id: 'tracker',
  title: 'Tracker',
  group: 'account',
  icon: progressionIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./TrackerTool') as typeof import('./TrackerTool')).TrackerTool,
};
