import type { Runtime } from '../../services/runtime';
import type { Player } from '../player/player';
import { getPlayerKey } from '../player/playerProgress';
import { getCollection } from '../storage/collection';
import { readTickOffsetMinutes } from './tickOffsets';
import { getTimerPlayerKey } from './timerPlayer';
import { timersCollection, type Timer } from './timersCollection';
import { getRemainingMs, getRunEndMs, getTimerState } from './timerState';

export type TimerInput = Pick<Timer, 'name' | 'durationSeconds'>;

const IDLE_FIELDS = { run: null, pausedRemainingMs: null };

/** Applies `getChanges` to the stored timer. It does nothing for null changes or a deleted timer. */
function updateTimer(
  runtime: Runtime,
  timerId: string,
  getChanges: (timer: Timer, nowMs: number) => Partial<Timer> | null,
): void {
  const timers = getCollection(runtime, timersCollection);
  const timer = timers.get(timerId);
  if (timer === undefined) return;
  const changes = getChanges(timer, Date.now());
  if (changes !== null) timers.put(timerId, { ...timer, ...changes });
}

function createRunFields(runtime: Runtime, endsAtMs: number): Partial<Timer> {
  const notificationId = runtime.services.device.createUuid();
  return { run: { endsAtMs, notificationId }, pausedRemainingMs: null };
}

/** Returns the id of the new, idle timer. */
export function createTimer(
  runtime: Runtime,
  input: TimerInput,
  preset: Timer['preset'] = null,
): string {
  const timerId = runtime.services.device.createUuid();
  getCollection(runtime, timersCollection).put(timerId, {
    name: input.name,
    durationSeconds: input.durationSeconds,
    preset,
    ...IDLE_FIELDS,
    createdAtMs: Date.now(),
  });
  return timerId;
}

/** Starts a full run, whatever the state. */
export function restartTimer(runtime: Runtime, timerId: string): void {
  updateTimer(runtime, timerId, ({ durationSeconds, preset }, nowMs) => {
    const offsetMinutes = readTickOffsetMinutes(runtime, getTimerPlayerKey(runtime, preset));
    const endsAtMs = getRunEndMs({ durationSeconds, growth: preset?.growth }, nowMs, offsetMinutes);
    return createRunFields(runtime, endsAtMs);
  });
}

export function pauseTimer(runtime: Runtime, timerId: string): void {
  updateTimer(runtime, timerId, (timer, nowMs) =>
    getTimerState(timer, nowMs) === 'running'
      ? { run: null, pausedRemainingMs: getRemainingMs(timer, nowMs) }
      : null,
  );
}

export function resumeTimer(runtime: Runtime, timerId: string): void {
  updateTimer(runtime, timerId, (timer, nowMs) =>
    getTimerState(timer, nowMs) === 'paused'
      ? createRunFields(runtime, nowMs + getRemainingMs(timer, nowMs))
      : null,
  );
}

export function resetTimer(runtime: Runtime, timerId: string): void {
  updateTimer(runtime, timerId, () => IDLE_FIELDS);
}

/** A new name keeps the run. A new duration resets the timer and detaches it from its preset. */
export function editTimer(runtime: Runtime, timerId: string, input: TimerInput): void {
  updateTimer(runtime, timerId, (timer) =>
    input.durationSeconds === timer.durationSeconds
      ? { name: input.name }
      : { ...input, preset: null, ...IDLE_FIELDS },
  );
}

export function deleteTimer(runtime: Runtime, timerId: string): void {
  getCollection(runtime, timersCollection).remove(timerId);
}

/** Keeps each crop timer of `previousPlayer` with its growth tick offset, which a rename moves. */
export function renameTimerPlayer(runtime: Runtime, previousPlayer: Player, player: Player): void {
  for (const { id } of getCollection(runtime, timersCollection).getRecords()) {
    updateTimer(runtime, id, ({ preset }) =>
      preset?.playerName && getTimerPlayerKey(runtime, preset) === getPlayerKey(previousPlayer)
        ? { preset: { ...preset, playerName: player.name, playerMode: player.mode } }
        : null,
    );
  }
}
