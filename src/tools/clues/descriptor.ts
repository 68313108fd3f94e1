import treasureMapIcon from '@iconify-icons/game-icons/treasure-map';
import { DEFAULT_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const cluesDescriptor: ToolDescriptor<'clues'> = {
  id: 'clues',
  title: 'Clues',
  group: 'adventure',
  icon: treasureMapIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  // The keypad and the shortcuts beside it need this much room.
  minSize: { width: 304, height: 212 },
  loadComponent: () => (require('./CluesTool') as typeof import('./CluesTool')).CluesTool,
};
