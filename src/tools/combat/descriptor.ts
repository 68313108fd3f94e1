import crossedSwordsIcon from '@iconify-icons/game-icons/crossed-swords';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const combatDescriptor: ToolDescriptor<'combat'> = {
  id: 'combat',
  title: 'Combat calculator',
  shortTitle: 'Combat',
  group: 'calculators',
  icon: crossedSwordsIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./CombatTool') as typeof import('./CombatTool')).CombatTool,
};
