import worldIcon from '@iconify-icons/game-icons/world';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const worldMapDescriptor: ToolDescriptor<'world-map'> = {
  id: 'world-map',
  title: 'World map',
  group: 'adventure',
  icon: worldIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./WorldMapTool') as typeof import('./WorldMapTool')).WorldMapTool,
};
