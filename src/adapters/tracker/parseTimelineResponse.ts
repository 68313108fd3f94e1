import type { XpSnapshot } from '../../services/TrackerApi';
import { readArray, readNumber, readObject, readTimeMs } from '../jsonFields';

/** Omits snapshots whose value is the -1 sentinel. */
export function parseTimelineResponse(body: unknown): XpSnapshot[] {
  return readArray(body, 'body')
    .map((row) => {
      const { date, value } = readObject(row, 'snapshot');
      return { timeMs: readTimeMs(date, 'date'), xp: readNumber(value, 'value') };
    })
    .filter(({ xp }) => xp > 0)
    .sort((first, second) => first.timeMs - second.timeMs);
}
