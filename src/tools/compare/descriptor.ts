import scalesIcon from '@iconify-icons/game-icons/scales';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const compareDescriptor: ToolDescriptor<'compare'> = {
  id: 'compare',
  title: 'Compare',
  group: 'account',
  icon: scalesIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./CompareTool') as typeof import('./CompareTool')).CompareTool,
};
