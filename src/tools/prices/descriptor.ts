import twoCoinsIcon from '@iconify-icons/game-icons/two-coins';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const pricesDescriptor: ToolDescriptor<'prices'> = {
  id: 'prices',
  title: 'Prices',
  group: 'account',
  icon: twoCoinsIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./PricesTool') as typeof import('./PricesTool')).PricesTool,
};
