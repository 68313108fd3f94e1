import upgradeIcon from '@iconify-icons/game-icons/upgrade';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const xpDescriptor: ToolDescriptor<'xp'> = {
  id: 'xp',
  title: 'XP calculator',
  shortTitle: 'XP',
  group: 'calculators',
  icon: upgradeIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./XpTool') as typeof import('./XpTool')).XpTool,
};
