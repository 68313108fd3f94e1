import { number, object } from 'yup';
import { MAX_TICK_OFFSET_MINUTES } from '../../game/growthTicks';
import type { Runtime } from '../../services/runtime';
import { getPlayerKey } from '../player/playerProgress';
import { definePlayerCollection } from '../player/playerCollection';
import { settingsDocument } from '../settings/settings';
import { getCollection } from '../storage/collection';
import { readDocument } from '../storage/document';

export const TICK_OFFSET_ID = 'default';

/** One record per player. */
export const tickOffsetsCollection = definePlayerCollection<{ offsetMinutes: number }>({
  name: 'growth-tick-offset',
  version: 1,
  schema: object({
    offsetMinutes: number().integer().min(0).max(MAX_TICK_OFFSET_MINUTES).required(),
  }).required(),
});

/** A null `playerName` stands for the default player. */
export function readTickOffsetMinutes(runtime: Runtime, playerName: string | null): number {
  const playerKey = getPlayerKey(
    playerName ?? readDocument(runtime, settingsDocument).defaultPlayer,
  );
  const offsets = getCollection(runtime, tickOffsetsCollection);
  return offsets.get(`${playerKey}/${TICK_OFFSET_ID}`)?.offsetMinutes ?? 0;
}
