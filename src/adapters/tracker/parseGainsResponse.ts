import type { ActivityGain, SkillGain, TrackerResult } from '../../services/TrackerApi';
import { readNumber, readObject, readTimeMs } from '../jsonFields';

/** `start` and `end` are -1 for an unknown value, and also for 0 XP. */
interface Change {
  start: number;
  end: number;
  gained: number;
}

function readChange(entry: unknown, fieldName: string): Change {
  const { start, end, gained } = readObject(readObject(entry, 'metric')[fieldName], fieldName);
  return {
    start: readNumber(start, 'start'),
    end: readNumber(end, 'end'),
    gained: readNumber(gained, 'gained'),
  };
}

function parseSkillGain(metric: string, entry: unknown, overallXpGained: number): SkillGain {
  const xp = readChange(entry, 'experience');
  const rank = readChange(entry, 'rank');
  // From a start of -1, `gained` is the skill's whole XP, or 0 for Overall. That is a real gain
  // only for a skill trained from 0 XP, in which case Overall gained at least as much.
  const isKnown = xp.start >= 0 || (metric !== 'overall' && xp.gained <= overallXpGained);
  return {
    skill: metric === 'runecrafting' ? 'runecraft' : metric,
    xpGained: isKnown ? Math.max(xp.gained, 0) : null,
    levelsGained: isKnown ? Math.max(readChange(entry, 'level').gained, 0) : null,
    rankChange: rank.start > 0 && rank.end > 0 ? rank.start - rank.end : null,
  };
}

function parseActivityGains(entries: unknown, isBoss: boolean): ActivityGain[] {
  return Object.entries(readObject(entries, isBoss ? 'bosses' : 'activities'))
    .map(([metric, entry]) => {
      const { gained } = readChange(entry, isBoss ? 'kills' : 'score');
      return { metric, isBoss, scoreGained: gained };
    })
    .filter(({ scoreGained }) => scoreGained > 0);
}

export function parseGainsResponse(body: unknown): Omit<TrackerResult, 'name' | 'period'> {
  const { startsAt, endsAt, data } = readObject(body, 'body');
  const { skills, bosses, activities } = readObject(data, 'data');
  const skillEntries = readObject(skills, 'skills');
  const overallXpGained = readChange(skillEntries.overall, 'experience').gained;
  return {
    coverage:
      startsAt === null
        ? null
        : { startMs: readTimeMs(startsAt, 'startsAt'), endMs: readTimeMs(endsAt, 'endsAt') },
    gains: Object.entries(skillEntries).map(([metric, entry]) =>
      parseSkillGain(metric, entry, overallXpGained),
    ),
    activityGains: [...parseActivityGains(bosses, true), ...parseActivityGains(activities, false)],
  };
}
