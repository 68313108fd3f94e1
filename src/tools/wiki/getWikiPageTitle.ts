import { WIKI_ORIGIN } from '../../game/wikiUrls';
import { parseUrl } from './urlPolicy';

const ARTICLE_PATH_PREFIX = '/w/';

/** The inverse of `getWikiArticleUrl`. Null for the main page, a special page and any other site. */
export function getWikiPageTitle(text: string): string | null {
  const url = parseUrl(text);
  if (url?.origin !== WIKI_ORIGIN || !url.pathname.startsWith(ARTICLE_PATH_PREFIX)) return null;
  try {
    const path = decodeURIComponent(url.pathname.slice(ARTICLE_PATH_PREFIX.length));
    return path === '' || path.startsWith('Special:') ? null : path.replaceAll('_', ' ');
  } catch {
    // The path has an invalid percent-encoding.
    return null;
  }
}
