import checklistIcon from '@iconify-icons/game-icons/checklist';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const todoDescriptor: ToolDescriptor<'todo'> = {
  id: 'todo',
  title: 'To-do',
  group: 'everyday',
  icon: checklistIcon,
  iconScale: 1.3,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./TodoTool') as typeof import('./TodoTool')).TodoTool,
};
