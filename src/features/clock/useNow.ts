import { useCallback, useSyncExternalStore } from 'react';
import { useToolHost } from '../../host/ToolHost';
import { useSingleton } from '../../services/runtime';

const AGE_LABEL_INTERVAL_MS = 30_000;
/** How long a reading of the time is reused, so that one render sees one value. */
const READING_LIFETIME_MS = 250;

interface Clock {
  getNow: () => number;
  subscribe: (intervalMs: number, listener: () => void) => () => void;
}

/** Runs one timer for each interval that has a listener. */
function createClock(): Clock {
  const tickers = new Map<
    number,
    { listeners: Set<() => void>; timer: ReturnType<typeof setInterval> }
  >();
  let nowMs = Date.now();

  return {
    getNow() {
      if (Math.abs(Date.now() - nowMs) >= READING_LIFETIME_MS) nowMs = Date.now();
      return nowMs;
    },
    subscribe(intervalMs, listener) {
      const listeners = tickers.get(intervalMs)?.listeners ?? new Set();
      if (listeners.size === 0) {
        const timer = setInterval(() => listeners.forEach((notify) => notify()), intervalMs);
        tickers.set(intervalMs, { listeners, timer });
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearInterval(tickers.get(intervalMs)?.timer);
        tickers.delete(intervalMs);
      };
    },
  };
}

/** The current time. It causes a render every `intervalMs` while visible, and none for null. */
export function useNow(intervalMs: number | null = AGE_LABEL_INTERVAL_MS): number {
  const clock = useSingleton(createClock);
  const { isVisible } = useToolHost();
  const subscribe = useCallback(
    (listener: () => void) =>
      isVisible && intervalMs !== null ? clock.subscribe(intervalMs, listener) : () => undefined,
    [clock, isVisible, intervalMs],
  );
  return useSyncExternalStore(subscribe, clock.getNow);
}
