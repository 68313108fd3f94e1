import treasureMapIcon from '@iconify-icons/game-icons/treasure-map';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const cluesDescriptor: ToolDescriptor<'clues'> = {
  id: 'clues',
  title: 'Clues',
  group: 'adventure',
  icon: treasureMapIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./CluesTool') as typeof import('./CluesTool')).CluesTool,
};
