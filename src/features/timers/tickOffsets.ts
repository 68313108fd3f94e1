import { number, object } from 'yup';
import { MAX_TICK_OFFSET_MINUTES } from '../../game/growthTicks';
import type { Runtime } from '../../services/runtime';
import { definePlayerCollection } from '../player/playerCollection';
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

export function readTickOffsetMinutes(runtime: Runtime, playerKey: string): number {
  const offsets = getCollection(runtime, tickOffsetsCollection);
  return offsets.get(`${playerKey}/${TICK_OFFSET_ID}`)?.offsetMinutes ?? 0;
}
