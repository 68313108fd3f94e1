import archiveResearchIcon from '@iconify-icons/game-icons/archive-research';
import { MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const wikiDescriptor: ToolDescriptor<'wiki'> = {
  id: 'wiki',
  title: 'Wiki',
  group: 'everyday',
  icon: archiveResearchIcon,
  // A web page cannot adapt to the default size as a tool's own screens do.
  defaultSize: { width: 380, height: 320 },
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./WikiTool') as typeof import('./WikiTool')).WikiTool,
};
