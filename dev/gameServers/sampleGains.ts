import type { SkillId } from '../../src/game/skills';
import { getSampleLevel, getSampleRank, type SamplePlayer } from './samplePlayers';

const SNAPSHOT_COUNT = 28;
const WEEK_MS = 7 * 24 * 3_600_000;

/** The share of each skill's XP that a sample player gains in a week. */
const WEEKLY_XP_SHARES: Partial<Record<SkillId, number>> = {
  ranged: 0.041,
  slayer: 0.072,
  hitpoints: 0.017,
  sailing: 0.62,
  farming: 0.058,
  magic: 0.016,
  runecraft: 0.13,
  herblore: 0.044,
};
const WEEKLY_KILLS = { vorkath: 42, kraken: 118, barrows_chests: 12 };
const WEEKLY_SCORES = { clue_scrolls_all: 5, clue_scrolls_hard: 5, guardians_of_the_rift: 9 };

export interface SampleRange {
  startMs: number;
  endMs: number;
}

function createChange(start: number, end: number): object {
  return { gained: end - start, start, end };
}

function getWeekCount({ startMs, endMs }: SampleRange): number {
  return (endMs - startMs) / WEEK_MS;
}

function getSkillXp(player: SamplePlayer, range: SampleRange): [string, number, number][] {
  return Object.entries(player.xpBySkill).map(([skillId, endXp]) => {
    const remainingShare = (1 - (WEEKLY_XP_SHARES[skillId as SkillId] ?? 0)) ** getWeekCount(range);
    const metric = skillId === 'runecraft' ? 'runecrafting' : skillId;
    return [metric, Math.round(endXp * remainingShare), endXp];
  });
}

function sumOf(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `startXp` and `endXp` have one value for a skill, and one for each skill for Overall. */
function createSkillEntry(metric: string, startXp: number[], endXp: number[]): [string, object] {
  const getRank = (xp: number[]): number => getSampleRank(sumOf(xp), xp.length * 1e6);
  const getLevel = (xp: number[]): number => sumOf(xp.map(getSampleLevel));
  const entry = {
    metric,
    experience: createChange(sumOf(startXp), sumOf(endXp)),
    rank: createChange(getRank(startXp), getRank(endXp)),
    level: createChange(getLevel(startXp), getLevel(endXp)),
  };
  return [metric, entry];
}

function createScoreEntries(weeklyScores: object, field: string, range: SampleRange): object {
  const entries = Object.entries(weeklyScores).map(([metric, score]): [string, object] => [
    metric,
    { metric, [field]: createChange(50, 50 + Math.floor(score * getWeekCount(range))) },
  ]);
  return Object.fromEntries(entries);
}

/** A synthetic body of `/players/<name>/gained`. */
export function createGainsBody(player: SamplePlayer, range: SampleRange): object {
  const skillXp = getSkillXp(player, range);
  const skills = Object.fromEntries([
    createSkillEntry(
      'overall',
      skillXp.map(([, startXp]) => startXp),
      skillXp.map(([, , endXp]) => endXp),
    ),
    ...skillXp.map(([metric, startXp, endXp]) => createSkillEntry(metric, [startXp], [endXp])),
  ]);
  return {
    startsAt: new Date(range.startMs).toISOString(),
    endsAt: new Date(range.endMs).toISOString(),
    data: {
      skills,
      bosses: createScoreEntries(WEEKLY_KILLS, 'kills', range),
      activities: createScoreEntries(WEEKLY_SCORES, 'score', range),
    },
  };
}

/** A synthetic body of `/players/<name>/snapshots/timeline` with uneven steps, newest first. */
export function createTimelineBody(startXp: number, endXp: number, range: SampleRange): object[] {
  const weights = Array.from({ length: SNAPSHOT_COUNT }, (_, index) => ((index * 7) % 5) ** 3);
  return weights
    .map((_, index) => {
      const share = sumOf(weights.slice(0, index + 1)) / sumOf(weights);
      const value = Math.round(startXp + (endXp - startXp) * share);
      const timeMs = range.startMs + ((range.endMs - range.startMs) * index) / (SNAPSHOT_COUNT - 1);
      return { value, rank: getSampleRank(value, 2e7), date: new Date(timeMs).toISOString() };
    })
    .reverse();
}
