import mushroomsIcon from '@iconify-icons/game-icons/mushrooms';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const fairyRingsDescriptor: ToolDescriptor<'fairy-rings'> = {
  id: 'fairy-rings',
  title: 'Fairy rings',
  group: 'adventure',
  icon: mushroomsIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () =>
    (require('./FairyRingsTool') as typeof import('./FairyRingsTool')).FairyRingsTool,
};
