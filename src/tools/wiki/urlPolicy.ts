import { WIKI_ORIGIN } from '../../game/wikiUrls';

const EMBEDDED_ORIGINS = [
  WIKI_ORIGIN,
  'https://oldschool.runescape.com',
  'https://secure.runescape.com',
  'https://www.runescape.com',
];

const WEB_PROTOCOLS = ['https:', 'http:'];

/** `embed`: load in the WebView. `external`: hand to the system. `block`: do neither. */
export type UrlDecision = 'embed' | 'external' | 'block';

/** Expo installs a WHATWG `URL` on the phone, so this agrees with the WebView's own parser. */
export function parseUrl(text: string): URL | null {
  return URL.canParse(text) ? new URL(text) : null;
}

export function getUrlDecision(text: string): UrlDecision {
  const url = parseUrl(text);
  if (url === null || !WEB_PROTOCOLS.includes(url.protocol)) return 'block';
  // Credentials in a URL serve only to disguise its host.
  if (url.username !== '' || url.password !== '') return 'block';
  return EMBEDDED_ORIGINS.includes(url.origin) ? 'embed' : 'external';
}
