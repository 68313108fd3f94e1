import { DateTime } from 'luxon';
import type { Timer } from '../../features/timers/timersCollection';
import { getRemainingMs, getTimerState } from '../../features/timers/timerState';
import { formatDuration } from '../../game/duration';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;
const SECOND_TICK_MS = 1000;
const SLOW_TICK_MS = 30_000;

/** Rounds to the nearest second, so that a tick that is slightly late skips no figure. */
function getDisplaySeconds(remainingMs: number): number {
  return Math.max(Math.round(remainingMs / 1000), 1);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `0:09`, `42:10`, `1:19:59` or `3d 2h`. */
export function formatRemainingTime(remainingMs: number): string {
  const seconds = getDisplaySeconds(remainingMs);
  const hours = Math.floor(seconds / HOUR_SECONDS);
  if (seconds > DAY_SECONDS) return `${Math.floor(hours / 24)}d ${hours % 24}h`;
  const minutes = Math.floor(seconds / 60) % 60;
  const secondsText = padTwoDigits(seconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}

/** At most four characters: `45s`, `42m`, `1h20`, `13h` or `3d`. */
export function formatShortRemainingTime(remainingMs: number): string {
  const seconds = getDisplaySeconds(remainingMs);
  if (seconds < 60) return `${seconds}s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes}m`;
  const hours = Math.floor(minutes / 60);
  if (hours < 10) return `${hours}h${padTwoDigits(minutes % 60)}`;
  return hours < 48 ? `${hours}h` : `${Math.floor(hours / 24)}d`;
}

/** How often `formatRemainingTime` needs the clock. */
export function getTickIntervalMs(remainingMs: number): number {
  return remainingMs > DAY_SECONDS * 1000 + SLOW_TICK_MS ? SLOW_TICK_MS : SECOND_TICK_MS;
}

/** How often `formatShortRemainingTime` needs the clock. */
export function getShortTickIntervalMs(remainingMs: number): number {
  return remainingMs > 60_000 + SLOW_TICK_MS ? SLOW_TICK_MS : SECOND_TICK_MS;
}

export function formatClockTime(timeMs: number): string {
  return DateTime.fromMillis(timeMs, { locale: 'en-US' }).toFormat('HH:mm');
}

/** `13:20` today, `Tue 08:10` within six days, otherwise `4 Jan`. In the device's time zone. */
export function formatEndTime(timeMs: number, nowMs: number): string {
  const time = DateTime.fromMillis(timeMs, { locale: 'en-US' });
  if (Math.abs(timeMs - nowMs) > 6 * DAY_SECONDS * 1000) return time.toFormat('d LLL');
  const isToday = time.toISODate() === DateTime.fromMillis(nowMs).toISODate();
  return isToday ? formatClockTime(timeMs) : `${time.toFormat('ccc')} ${formatClockTime(timeMs)}`;
}

/** The timer's large figure. */
export function formatTimerFigure(timer: Timer, nowMs: number): string {
  const remainingMs = getRemainingMs(timer, nowMs);
  return remainingMs === 0 ? 'Finished' : formatRemainingTime(remainingMs);
}

/** `at 13:20` today, otherwise as `formatEndTime`. */
export function formatEndPhrase(timeMs: number, nowMs: number): string {
  const endTime = formatEndTime(timeMs, nowMs);
  return endTime === formatClockTime(timeMs) ? `at ${endTime}` : endTime;
}

/** The state or the finishing time. */
export function formatShortTimerStatus(timer: Timer, nowMs: number): string {
  const state = getTimerState(timer, nowMs);
  if (timer.run === null) return state === 'paused' ? 'Paused' : 'Not started';
  const runningVerb = timer.preset?.growth ? 'Ready' : 'Ends';
  const verb = state === 'finished' ? 'Ended' : runningVerb;
  return `${verb} ${formatEndPhrase(timer.run.endsAtMs, nowMs)}`;
}

/** The short status, then the total duration with no-break spaces. */
export function formatTimerStatus(timer: Timer, nowMs: number): string {
  const totalText = `${formatDuration(timer.durationSeconds)} total`.replace(/ /g, '\u00A0');
  return `${formatShortTimerStatus(timer, nowMs)} · ${totalText}`;
}
