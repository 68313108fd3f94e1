import type { MarketId, PricesApi } from '../../services/PricesApi';
import type { HttpClient } from '../http/HttpClient';
import {
  parseLatestResponse,
  parseMappingResponse,
  parseTimeseriesResponse,
} from './parsePricesResponses';

const MARKET_PATHS: Record<MarketId, string> = {
  main: '/api/v2/osrs',
  hardcore: '/api/v2/osrs-hc',
};

/** The OSRS Wiki's real-time prices. Both markets trade the same items. */
export function createPricesApi(httpClient: HttpClient, origin: string): PricesApi {
  function getUrl(marketId: MarketId, route: string): string {
    return `${origin}${MARKET_PATHS[marketId]}/${route}`;
  }

  return {
    getItems: () => httpClient.requestJson(getUrl('main', 'mapping'), parseMappingResponse),
    getLatestPrices: (marketId) =>
      httpClient.requestJson(getUrl(marketId, 'latest'), parseLatestResponse),
    getPriceHistory: (marketId, itemId, lookback) =>
      httpClient.requestJson(getUrl(marketId, 'timeseries'), parseTimeseriesResponse, {
        query: { id: itemId, lookback },
      }),
  };
}
