import { cleanPlayerName } from '../../game/playerName';
import type { Runtime } from '../../services/runtime';
import { defineCollection, getCollection } from '../storage/collection';
import { putRecentRecord } from '../storage/recentRecords';
import { favouritePlayersCollection } from './favouritePlayers';
import { getPlayerId, playerSchema, type Player } from './player';
import { fetchHiscores } from './useHiscores';

const MAX_RECENT_PLAYER_COUNT = 10;

/** Keyed by `getPlayerId`. */
export const recentPlayersCollection = defineCollection<Player>({
  name: 'recent-players',
  version: 1,
  schema: playerSchema,
});

/**
 * Returns `typedPlayer` with its name as it was first typed. The player joins the recent players
 * once the hiscores confirm the name, so that a typo does not.
 */
export function recordPlayerLookup(runtime: Runtime, typedPlayer: Player): Player {
  const id = getPlayerId(typedPlayer);
  const recentPlayers = getCollection(runtime, recentPlayersCollection);
  const savedPlayer =
    getCollection(runtime, favouritePlayersCollection).get(id) ?? recentPlayers.get(id);
  const player = savedPlayer ?? { name: cleanPlayerName(typedPlayer.name), mode: typedPlayer.mode };
  fetchHiscores(runtime, player).then(
    () => putRecentRecord(recentPlayers, id, player, MAX_RECENT_PLAYER_COUNT),
    // The screen's own query reports the failure.
    () => undefined,
  );
  return player;
}
