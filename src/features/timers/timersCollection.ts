import { number, object, string } from 'yup';
import { GAME_MODES, type GameMode } from '../../game/gameModes';
import type { GrowthCycle } from '../../game/growthTicks';
import { defineCollection } from '../storage/collection';

export const MAX_TIMER_NAME_LENGTH = 40;
/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP_MS = 8.64e15;

export interface TimerPreset {
  id: string;
  category: 'crop' | 'birdHouse' | 'bossRespawn' | 'effect';
  name: string;
  /** The kind of preset in the player's words, such as `Fruit tree`. */
  group: string;
  /** For a crop, the upper bound. */
  durationSeconds: number;
  itemId?: number;
  /** The id of a boss's sprite. */
  metricId?: string;
  growth?: GrowthCycle;
}

/** What a timer keeps of its preset, so that a restart loads no content file. */
interface PresetOrigin {
  id: string;
  itemId: number | null;
  metricId?: string;
  growth: GrowthCycle | null;
  /** Whose tick offset applies; null stands for the default player. */
  playerName: string | null;
  /** Absent in a timer from storage version 1. */
  playerMode?: GameMode;
}

/** The state is not stored: `getTimerState` derives it from `run` and `pausedRemainingMs`. */
export interface Timer {
  name: string;
  durationSeconds: number;
  preset: PresetOrigin | null;
  /** Set while running, and kept after the end for the notification's Restart button. */
  run: { endsAtMs: number; notificationId: string } | null;
  pausedRemainingMs: number | null;
  createdAtMs: number;
}

/** Keyed by a UUID. */
export const timersCollection = defineCollection<Timer>({
  name: 'timers',
  version: 1,
  schema: object({
    name: string().max(MAX_TIMER_NAME_LENGTH).required(),
    durationSeconds: number().min(1).required(),
    preset: object({
      id: string().required(),
      itemId: number().integer().nullable().defined(),
      metricId: string().optional(),
      growth: object({
        tickMinutes: number().integer().positive().required(),
        tickCount: number().integer().positive().required(),
      })
        .nullable()
        .defined(),
      playerName: string().nullable().defined(),
      playerMode: string().oneOf(GAME_MODES),
    })
      .nullable()
      .defined(),
    run: object({
      endsAtMs: number().min(0).max(MAX_TIMESTAMP_MS).required(),
      notificationId: string().required(),
    })
      .nullable()
      .defined(),
    pausedRemainingMs: number().positive().nullable().defined(),
    createdAtMs: number().required(),
  }).required(),
});
