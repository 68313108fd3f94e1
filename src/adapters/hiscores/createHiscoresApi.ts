import type { GameMode } from '../../game/gameModes';
import { normalizePlayerName } from '../../game/playerName';
import type { HiscoresApi } from '../../services/HiscoresApi';
import type { HttpClient } from '../http/HttpClient';
import { parseHiscoresResponse } from './parseHiscoresResponse';

export const HISCORES_TABLES: Record<GameMode, string> = {
  normal: 'hiscore_oldschool',
  ironman: 'hiscore_oldschool_ironman',
  hardcore: 'hiscore_oldschool_hardcore_ironman',
  ultimate: 'hiscore_oldschool_ultimate',
  deadman: 'hiscore_oldschool_deadman',
  seasonal: 'hiscore_oldschool_seasonal',
  tournament: 'hiscore_oldschool_tournament',
  freshStart: 'hiscore_oldschool_fresh_start',
  skiller: 'hiscore_oldschool_skiller',
  oneDefence: 'hiscore_oldschool_skiller_defence',
  hardcoreWorlds: 'hiscore_oldschool_hardcore_mains',
};

export function createHiscoresApi(httpClient: HttpClient, origin: string): HiscoresApi {
  return {
    getHiscores(name, mode) {
      const url = `${origin}/m=${HISCORES_TABLES[mode]}/index_lite.json`;
      const query = { player: normalizePlayerName(name) };
      return httpClient.requestJson(url, parseHiscoresResponse, { query });
    },
  };
}
