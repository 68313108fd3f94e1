import { mixed, object, string } from 'yup';
import { MARKET_IDS, type MarketId } from '../../services/PricesApi';
import { defineCollection } from '../storage/collection';
import { defineDocument } from '../storage/document';

/** The name lets a list show the item before the item mapping has loaded. */
const listedItemSchema = object({ name: string().required() });

/** By item id. */
export const watchlistCollection = defineCollection({
  name: 'price-watchlist',
  version: 1,
  schema: listedItemSchema,
});

/** By item id. */
export const recentItemsCollection = defineCollection({
  name: 'price-recent-items',
  version: 1,
  schema: listedItemSchema,
});

export const marketChoiceDocument = defineDocument<{ marketId: MarketId }>({
  name: 'price-market',
  version: 1,
  schema: object({ marketId: mixed<MarketId>().oneOf(MARKET_IDS).required() }),
  defaultValue: { marketId: 'main' },
});
