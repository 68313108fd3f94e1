import type { NewsApi } from '../../services/NewsApi';
import { ServiceError } from '../../services/ServiceError';
import type { HttpClient } from '../http/HttpClient';

/** The feed declares it, and `Response.text()` would assume UTF-8. Hermes decodes it natively. */
const FEED_ENCODING = 'iso-8859-1';

export function createNewsApi(httpClient: HttpClient, origin: string): NewsApi {
  const url = `${origin}/m=news/latest_news.rss`;
  return {
    async getArticles() {
      const { bytes } = await httpClient.requestBytes(url, { query: { oldschool: 'true' } });
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the XML parser out of start-up.
      const { parseNewsFeed } = require('./parseNewsFeed') as typeof import('./parseNewsFeed');
      try {
        return parseNewsFeed(new TextDecoder(FEED_ENCODING).decode(bytes));
      } catch (cause) {
        throw new ServiceError('malformed', `${url} responded with a malformed body`, { cause });
      }
    },
  };
}
