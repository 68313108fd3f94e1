import { WIKI_ORIGIN } from '../game/wikiUrls';

export const GAME_SERVICE_ORIGINS = {
  jagex: 'https://secure.runescape.com',
  prices: 'https://prices.runescape.wiki',
  tracker: 'https://api.wiseoldman.net',
  wiki: WIKI_ORIGIN,
};

export type GameServiceName = keyof typeof GAME_SERVICE_ORIGINS;

/** The base URL of each remote service, without a trailing slash. */
export type ServiceOrigins = Record<GameServiceName | 'backend' | 'images', string>;

/** The providers ask for the app's name and a contact address. */
export function formatUserAgent(appVersion: string, supportEmail: string): string {
  return `Runeside/${appVersion} (companion app; ${supportEmail})`;
}
