import { getCropReadyAtMs, type GrowthCycle } from '../../game/growthTicks';
import type { Timer } from './timersCollection';

export type TimerState = 'idle' | 'running' | 'paused' | 'finished';

export function getTimerState({ run, pausedRemainingMs }: Timer, nowMs: number): TimerState {
  if (run !== null) return run.endsAtMs > nowMs ? 'running' : 'finished';
  return pausedRemainingMs === null ? 'idle' : 'paused';
}

export function getRemainingMs(timer: Timer, nowMs: number): number {
  if (timer.run !== null) return Math.max(timer.run.endsAtMs - nowMs, 0);
  return timer.pausedRemainingMs ?? timer.durationSeconds * 1000;
}

/** The elapsed share, from 0 to 1. */
export function getElapsedFraction(timer: Timer, nowMs: number): number {
  return Math.max(1 - getRemainingMs(timer, nowMs) / (timer.durationSeconds * 1000), 0);
}

/** When a full run that starts at `nowMs` ends. */
export function getRunEndMs(
  { durationSeconds, growth }: { durationSeconds: number; growth?: GrowthCycle | null },
  nowMs: number,
  tickOffsetMinutes: number,
): number {
  return growth
    ? getCropReadyAtMs(growth, nowMs, tickOffsetMinutes)
    : nowMs + Math.round(durationSeconds * 1000);
}

/** Whether a reset or a restart would discard elapsed time. */
export function isTimerInProgress(timer: Timer, nowMs: number): boolean {
  return ['running', 'paused'].includes(getTimerState(timer, nowMs));
}
