import type { Lookback } from '../../../services/PricesApi';

export interface PriceRange {
  value: Lookback;
  label: string;
  /** Completes "Volume …" and "No trades …". */
  period: string;
}

export const PRICE_RANGES: Record<Lookback, PriceRange> = {
  '24h': { value: '24h', label: '1D', period: 'in 24 hours' },
  '7d': { value: '7d', label: '1W', period: 'in 7 days' },
  '30d': { value: '30d', label: '1M', period: 'in 30 days' },
  '6m': { value: '6m', label: '6M', period: 'in 6 months' },
  '1y': { value: '1y', label: '1Y', period: 'in a year' },
};
