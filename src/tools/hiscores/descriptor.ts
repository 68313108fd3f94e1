import laurelsTrophyIcon from '@iconify-icons/game-icons/laurels-trophy';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const hiscoresDescriptor: ToolDescriptor<'hiscores'> = {
  id: 'hiscores',
  title: 'Hiscores',
  group: 'account',
  icon: laurelsTrophyIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  // Four rows of skills need the default height to keep their touch size.
  minSize: { ...MIN_WINDOW_SIZE, height: DEFAULT_WINDOW_SIZE.height },
  loadComponent: () => (require('./HiscoresTool') as typeof import('./HiscoresTool')).HiscoresTool,
};
