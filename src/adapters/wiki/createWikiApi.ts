import type { WikiApi } from '../../services/WikiApi';
import type { HttpClient } from '../http/HttpClient';

/** The body is `[query, titles, descriptions, urls]`, or an object for an API error. */
function parseSuggestions(body: unknown): string[] {
  const titles: unknown = Array.isArray(body) ? body[1] : undefined;
  if (!Array.isArray(titles) || !titles.every((title) => typeof title === 'string')) {
    throw new TypeError('Wiki suggestions have no array of titles at index 1');
  }
  return [...new Set(titles)];
}

export function createWikiApi(httpClient: HttpClient, origin: string): WikiApi {
  return {
    getSuggestions: (search) =>
      httpClient.requestJson(`${origin}/api.php`, parseSuggestions, {
        query: { action: 'opensearch', format: 'json', redirects: 'resolve', search },
      }),
  };
}
