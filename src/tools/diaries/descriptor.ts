import bookmarkletIcon from '@iconify-icons/game-icons/bookmarklet';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const diariesDescriptor: ToolDescriptor<'diaries'> = {
  id: 'diaries',
  title: 'Diary calculator',
  shortTitle: 'Diaries',
  group: 'calculators',
  icon: bookmarkletIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./DiariesTool') as typeof import('./DiariesTool')).DiariesTool,
};
