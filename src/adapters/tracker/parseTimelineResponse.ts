import type { XpSnapshot } from '../../services/TrackerApi';
import { readNumber, readObject, readTimeMs } from './readFields';

/** Omits snapshots whose value is the -1 sentinel. */
export function parseTimelineResponse(body: unknown): XpSnapshot[] {
  if (!Array.isArray(body)) throw new TypeError('Tracker timeline is not an array');
  return body
    .map((row) => {
      const { date, value } = readObject(row, 'snapshot');
      return { timeMs: readTimeMs(date, 'date'), xp: readNumber(value, 'value') };
    })
    .filter(({ xp }) => xp > 0)
    .sort((first, second) => first.timeMs - second.timeMs);
}
