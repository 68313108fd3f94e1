import laurelsTrophyIcon from '@iconify-icons/game-icons/laurels-trophy';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const hiscoresDescriptor: ToolDescriptor<'hiscores'> = {
  id: 'hiscores',
  title: 'Hiscores',
  group: 'account',
  icon: laurelsTrophyIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./HiscoresTool') as typeof import('./HiscoresTool')).HiscoresTool,
};
