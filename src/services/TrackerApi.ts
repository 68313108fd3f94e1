export type TrackerPeriod = 'day' | 'week' | 'month' | 'year';

export interface SkillGain {
  /** As in `HiscoreSkill`: a `SkillId`, `overall`, or a skill that a later update adds. */
  skill: string;
  /** Null, like `levelsGained`, when the value at the start of the period is unknown. */
  xpGained: number | null;
  levelsGained: number | null;
  /** Positive for a climb. Null when the skill was unranked at either end. */
  rankChange: number | null;
}

export interface ActivityGain {
  /** See `getActivityMetric`. */
  metric: string;
  isBoss: boolean;
  /** Kills or score. */
  scoreGained: number;
}

export interface TrackerResult {
  name: string;
  period: TrackerPeriod;
  /** The first and the last snapshot in the period. Null when it has none. */
  coverage: { startMs: number; endMs: number } | null;
  gains: SkillGain[];
  /** Only those with a gain. */
  activityGains: ActivityGain[];
}

export interface XpSnapshot {
  timeMs: number;
  xp: number;
}

export interface TrackerApi {
  /** Rejects with kind `notFound` for a player who is not tracked yet. */
  getGains(name: string, period: TrackerPeriod): Promise<TrackerResult>;
  /** Overall XP at each snapshot in the period, oldest first. */
  getXpTimeline(name: string, period: TrackerPeriod): Promise<XpSnapshot[]>;
  /** Takes a snapshot, which also starts tracking. Call it only on the player's request. */
  updatePlayer(name: string): Promise<void>;
}
