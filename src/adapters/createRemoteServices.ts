import type { RemoteServices } from '../services/Services';
import { createAccountApi } from './backend/createAccountApi';
import { createContentApi } from './backend/createContentApi';
import { createEntitlementApi } from './backend/createEntitlementApi';
import { createFeedbackApi } from './backend/createFeedbackApi';
import { createMapApi } from './backend/createMapApi';
import { createHiscoresApi } from './hiscores/createHiscoresApi';
import type { HttpClient } from './http/HttpClient';
import { createNewsApi } from './news/createNewsApi';
import { createPricesApi } from './prices/createPricesApi';
import type { ServiceOrigins } from './serviceOrigins';
import { createTrackerApi } from './tracker/createTrackerApi';
import { createWikiApi } from './wiki/createWikiApi';

export function createRemoteServices(
  httpClient: HttpClient,
  origins: ServiceOrigins,
): RemoteServices {
  return {
    hiscoresApi: createHiscoresApi(httpClient, origins.jagex),
    newsApi: createNewsApi(httpClient, origins.jagex),
    pricesApi: createPricesApi(httpClient, origins.prices),
    trackerApi: createTrackerApi(httpClient, origins.tracker),
    wikiApi: createWikiApi(httpClient, origins.wiki),
    accountApi: createAccountApi(httpClient, origins.backend),
    entitlementApi: createEntitlementApi(httpClient, origins.backend),
    feedbackApi: createFeedbackApi(httpClient, origins.backend),
    contentApi: createContentApi(httpClient, origins.backend),
    mapApi: createMapApi(httpClient, origins.backend),
    getGameImageUrl: (kind, id) => `${origins.images}/images/${kind}/${encodeURIComponent(id)}.png`,
  };
}
