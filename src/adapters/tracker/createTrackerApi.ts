import { object, string } from 'yup';
import { normalizePlayerName } from '../../game/playerName';
import type { TrackerApi } from '../../services/TrackerApi';
import type { HttpClient } from '../http/HttpClient';
import { parseGainsResponse } from './parseGainsResponse';
import { parseTimelineResponse } from './parseTimelineResponse';

const playerSchema = object({ username: string().required() }).required();

/** Wise Old Man, API v2. */
export function createTrackerApi(httpClient: HttpClient, origin: string): TrackerApi {
  function getPlayerUrl(name: string): string {
    return `${origin}/v2/players/${encodeURIComponent(normalizePlayerName(name))}`;
  }

  return {
    async getGains(name, period) {
      const url = `${getPlayerUrl(name)}/gained`;
      const gains = await httpClient.requestJson(url, parseGainsResponse, { query: { period } });
      return { name, period, ...gains };
    },

    getXpTimeline(name, period) {
      const url = `${getPlayerUrl(name)}/snapshots/timeline`;
      const query = { metric: 'overall', period };
      return httpClient.requestJson(url, parseTimelineResponse, { query });
    },

    async updatePlayer(name) {
      const parseBody = (body: unknown): unknown =>
        playerSchema.validateSync(body, { strict: true });
      await httpClient.requestJson(getPlayerUrl(name), parseBody, { method: 'POST' });
    },
  };
}
