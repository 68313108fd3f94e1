import { defineToolState } from '../../features/storage/toolState';
import type { Lookback } from '../../services/PricesApi';

export const DEFAULT_LOOKBACK: Lookback = '7d';

export const searchState = defineToolState({ searchText: '' });
export const chartState = defineToolState<{ lookback: Lookback }>({ lookback: DEFAULT_LOOKBACK });
