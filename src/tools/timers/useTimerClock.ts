import { useState } from 'react';
import { useNow } from '../../features/clock/useNow';
import type { Timer } from '../../features/timers/timersCollection';
import { getRemainingMs } from '../../features/timers/timerState';
import { findNextTimer } from './timerOrder';

/** The current time. It ticks as fast as the next of `timers` needs, and not while none runs. */
export function useTimerClock(
  timers: readonly Timer[],
  getIntervalMs: (remainingMs: number) => number,
): number {
  const [intervalMs, setIntervalMs] = useState<number | null>(null);
  const nowMs = useNow(intervalMs);
  const nextTimer = findNextTimer(timers, nowMs);
  const requiredIntervalMs = nextTimer ? getIntervalMs(getRemainingMs(nextTimer, nowMs)) : null;
  if (requiredIntervalMs !== intervalMs) setIntervalMs(requiredIntervalMs);
  return nowMs;
}
