import type { WikiApi } from '../../services/WikiApi';
import type { HttpClient } from '../http/HttpClient';
import { readArray, readString } from '../jsonFields';

/** The body is `[query, titles, descriptions, urls]`, or an object for an API error. */
function parseSuggestions(body: unknown): string[] {
  const titles = readArray(readArray(body, 'body')[1], 'titles');
  return [...new Set(titles.map((title) => readString(title, 'title')))];
}

export function createWikiApi(httpClient: HttpClient, origin: string): WikiApi {
  return {
    getSuggestions: (search) =>
      httpClient.requestJson(`${origin}/api.php`, parseSuggestions, {
        query: { action: 'opensearch', format: 'json', redirects: 'resolve', search },
      }),
  };
}
