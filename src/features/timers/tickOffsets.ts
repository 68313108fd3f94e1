import { number, object } from 'yup';
import { MAX_TICK_OFFSET_MINUTES } from '../../game/growthTicks';
import type { Runtime } from '../../services/runtime';
import { readDefaultPlayer } from '../player/defaultPlayer';
import type { Player } from '../player/player';
import { definePlayerCollection } from '../player/playerCollection';
import { getPlayerKey } from '../player/playerProgress';
import { getCollection } from '../storage/collection';

export const TICK_OFFSET_ID = 'default';

/** One record per player. */
export const tickOffsetsCollection = definePlayerCollection<{ offsetMinutes: number }>({
  name: 'growth-tick-offset',
  version: 1,
  schema: object({
    offsetMinutes: number().integer().min(0).max(MAX_TICK_OFFSET_MINUTES).required(),
  }).required(),
});

/** A timer stores only a name: the default player's, or null for them, or a main character's. */
function findTimerPlayer(runtime: Runtime, playerName: string | null): Player | null {
  const defaultPlayer = readDefaultPlayer(runtime);
  const isDefaultPlayer = playerName === null || playerName === defaultPlayer?.name;
  return isDefaultPlayer ? defaultPlayer : { name: playerName, mode: 'normal' };
}

export function readTickOffsetMinutes(runtime: Runtime, playerName: string | null): number {
  const playerKey = getPlayerKey(findTimerPlayer(runtime, playerName));
  const offsets = getCollection(runtime, tickOffsetsCollection);
  return offsets.get(`${playerKey}/${TICK_OFFSET_ID}`)?.offsetMinutes ?? 0;
}
