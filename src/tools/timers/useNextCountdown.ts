import { useRecords } from '../../features/storage/storageHooks';
import { timersCollection } from '../../features/timers/timersCollection';
import { getElapsedFraction, getRemainingMs } from '../../features/timers/timerState';
import type { Countdown } from '../ToolDescriptor';
import { formatShortRemainingTime, getShortTickIntervalMs } from './timerLabels';
import { findNextTimer } from './timerOrder';
import { useTimerClock } from './useTimerClock';

/** For the bubble and the Home tile, so it must not import a screen or the presets. */
export function useNextCountdown(): Countdown | null {
  const timers = useRecords(timersCollection).map(({ value }) => value);
  const nowMs = useTimerClock(timers, getShortTickIntervalMs);
  const nextTimer = findNextTimer(timers, nowMs);
  if (nextTimer === undefined) return null;
  return {
    label: formatShortRemainingTime(getRemainingMs(nextTimer, nowMs)),
    fraction: getElapsedFraction(nextTimer, nowMs),
  };
}
