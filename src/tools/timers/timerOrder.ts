import type { StoredRecord } from '../../features/storage/collection';
import type { Timer } from '../../features/timers/timersCollection';
import { getRemainingMs, getTimerState } from '../../features/timers/timerState';

const RECENT_FINISH_WINDOW_MS = 3_600_000;

export type TimerRecord = StoredRecord<Timer>;

/** The running timer that ends first. */
export function findNextTimer(timers: readonly Timer[], nowMs: number): Timer | undefined {
  return timers
    .filter((timer) => getTimerState(timer, nowMs) === 'running')
    .sort((first, second) => getRemainingMs(first, nowMs) - getRemainingMs(second, nowMs))[0];
}

function getSortKey(timer: Timer, nowMs: number): [group: number, position: number] {
  const state = getTimerState(timer, nowMs);
  if (state === 'idle') return [3, -timer.createdAtMs];
  if (state !== 'finished') return [1, getRemainingMs(timer, nowMs)];
  const ageMs = nowMs - (timer.run?.endsAtMs ?? 0);
  return [ageMs < RECENT_FINISH_WINDOW_MS ? 0 : 2, ageMs];
}

/**
 * Recently finished timers, then running and paused ones by remaining time, so that a pause does not
 * move a row, then older finished ones and idle ones.
 */
export function sortTimers(records: readonly TimerRecord[], nowMs: number): TimerRecord[] {
  return [...records].sort((first, second) => {
    const [firstGroup, firstPosition] = getSortKey(first.value, nowMs);
    const [secondGroup, secondPosition] = getSortKey(second.value, nowMs);
    return firstGroup - secondGroup || firstPosition - secondPosition;
  });
}
