import type { ChoiceOption } from '../../host/ToolHost';
import type { MarketId } from '../../services/PricesApi';

export const MARKET_OPTIONS: ChoiceOption<MarketId>[] = [
  { value: 'main', label: 'Main', description: 'The regular Grand Exchange' },
  { value: 'hardcore', label: 'Hardcore', description: 'The separate market of Hardcore Worlds' },
];

/** The main market needs no label. */
export function getMarketNotice(marketId: MarketId): string | null {
  return marketId === 'hardcore' ? 'Hardcore Worlds' : null;
}
