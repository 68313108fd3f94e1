import scrollUnfurledIcon from '@iconify-icons/game-icons/scroll-unfurled';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const newsDescriptor: ToolDescriptor<'news'> = {
  id: 'news',
  title: 'News',
  group: 'everyday',
  icon: scrollUnfurledIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./NewsTool') as typeof import('./NewsTool')).NewsTool,
};
