import { readDefaultPlayer } from '../../features/player/defaultPlayer';
import { getPlayerKey } from '../../features/player/playerProgress';
import { getCollection } from '../../features/storage/collection';
import { recentPresetsCollection } from '../../features/timers/recentPresets';
import { createTimer, restartTimer } from '../../features/timers/timerActions';
import { getTimerPlayerKey } from '../../features/timers/timerPlayer';
import { timersCollection, type TimerPreset } from '../../features/timers/timersCollection';
import { getRemainingMs, isTimerInProgress } from '../../features/timers/timerState';
import type { Runtime } from '../../services/runtime';
import type { TimerRecord } from './timerOrder';

/** The default player's timers of `presetId`: one that is not in progress, or the first to end. */
export function findPresetTimer(
  runtime: Runtime,
  presetId: string,
): { timerId: string; isInProgress: boolean } | undefined {
  const nowMs = Date.now();
  const playerKey = getPlayerKey(readDefaultPlayer(runtime));
  const isInProgress = ({ value }: TimerRecord): boolean => isTimerInProgress(value, nowMs);
  const records = getCollection(runtime, timersCollection)
    .getRecords()
    .filter(
      ({ value: { preset } }) =>
        preset?.id === presetId && getTimerPlayerKey(runtime, preset) === playerKey,
    )
    .sort(
      (first, second) => getRemainingMs(first.value, nowMs) - getRemainingMs(second.value, nowMs),
    );
  const record = records.find((candidate) => !isInProgress(candidate)) ?? records[0];
  return record && { timerId: record.id, isInProgress: isInProgress(record) };
}

/** Restarts the timer `timerId` of `preset`, or starts a new one. */
export function startPreset(runtime: Runtime, preset: TimerPreset, timerId?: string): void {
  const { id, itemId = null, metricId, growth = null } = preset;
  const player = growth && readDefaultPlayer(runtime);
  const origin = {
    id,
    itemId,
    metricId,
    growth,
    playerName: player?.name ?? null,
    playerMode: player?.mode,
  };
  restartTimer(runtime, timerId ?? createTimer(runtime, preset, origin));
  getCollection(runtime, recentPresetsCollection).put(id, { usedAtMs: Date.now() });
}
