import type { GameServiceName } from '../../src/adapters/serviceOrigins';

/** One server answers for all game services, each under its own path prefix. */
export function getGameServerOrigins(baseUrl: string): Record<GameServiceName, string> {
  return {
    jagex: `${baseUrl}/jagex`,
    prices: `${baseUrl}/prices`,
    tracker: `${baseUrl}/tracker`,
    wiki: `${baseUrl}/wiki`,
  };
}
