import type { GameMode } from '../game/gameModes';

export interface HiscoreSkill {
  /** The lower-case row name: a `SkillId`, `overall`, or a skill that a later update adds. */
  skill: string;
  /** -1 when unranked. */
  rank: number;
  level: number;
  /** -1 when the hiscores withhold the skill; `level` is then meaningless. */
  xp: number;
}

export interface HiscoreActivity {
  activity: string;
  /** -1 when unranked. */
  rank: number;
  /** 0 or -1 when there is no score. */
  score: number;
}

export interface Hiscores {
  skills: HiscoreSkill[];
  activities: HiscoreActivity[];
}

export interface HiscoresApi {
  /** Rejects with kind `notFound` only when the table of `mode` has no such player. */
  getHiscores(name: string, mode: GameMode): Promise<Hiscores>;
}
