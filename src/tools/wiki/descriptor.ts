import archiveResearchIcon from '@iconify-icons/game-icons/archive-research';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const wikiDescriptor: ToolDescriptor<'wiki'> = {
  id: 'wiki',
  title: 'Wiki',
  group: 'everyday',
  icon: archiveResearchIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./WikiTool') as typeof import('./WikiTool')).WikiTool,
};
