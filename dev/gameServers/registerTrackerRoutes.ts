import type { FastifyInstance } from 'fastify';
import { normalizePlayerName } from '../../src/game/playerName';
import { readRecording } from './referenceData';
import { createGainsBody, createTimelineBody } from './sampleGains';
import { findSamplePlayer } from './samplePlayers';

const DAY_MS = 24 * 3_600_000;
const COOLDOWN_MS = 60_000;
const PERIOD_DAY_COUNTS: Record<string, number> = { day: 1, week: 7, month: 31, year: 365 };
const NOT_TRACKED_ERROR = { code: 'PLAYER_NOT_FOUND', message: 'Player not found.' };

const GAINS_RECORDINGS = new Map([
  ['example boss', 'gained-week-2026-10.json'],
  ['example max', 'gained-no-snapshots-2025-05.json'],
]);
const UPDATE_RECORDINGS = new Map([
  ['example gap', 'update-2026-08.json'],
  ['example low', 'player-low-level-2026-02.json'],
]);

interface PlayerRoute {
  Params: { name: string };
  Querystring: { period: string };
}

interface GainsBody {
  startsAt: string | null;
  endsAt: string;
  data: { skills: { overall: { experience: { start: number; end: number } } } };
}

function readRecordedBody(recordings: Map<string, string>, name: string): unknown {
  const fileName = recordings.get(name);
  const text = fileName === undefined ? null : readRecording(`wise-old-man/${fileName}`);
  return text === null ? undefined : JSON.parse(text);
}

/** Oak Tree has a long history and Iron Birch three days. Hidden Elm is untracked until an update. */
export function registerTrackerRoutes(app: FastifyInstance): void {
  const startedAtMs = Date.now();
  const trackedRanges = new Map([
    ['oak tree', { startMs: startedAtMs - 400 * DAY_MS, endMs: startedAtMs - 25 * 60_000 }],
    ['iron birch', { startMs: startedAtMs - 3.2 * DAY_MS, endMs: startedAtMs - 2 * 3_600_000 }],
  ]);

  function getGainsBody(name: string, period: string): GainsBody | undefined {
    const player = findSamplePlayer(name);
    const range = trackedRanges.get(name);
    if (!player || !range) return readRecordedBody(GAINS_RECORDINGS, name) as GainsBody | undefined;
    const periodStartMs = Date.now() - (PERIOD_DAY_COUNTS[period] ?? 0) * DAY_MS;
    const startMs = Math.min(Math.max(range.startMs, periodStartMs), range.endMs);
    return createGainsBody(player, { ...range, startMs }) as GainsBody;
  }

  app.get<PlayerRoute>('/v2/players/:name/gained', ({ params, query }, reply) => {
    const body = getGainsBody(normalizePlayerName(params.name), query.period);
    return body ?? reply.code(404).send(NOT_TRACKED_ERROR);
  });

  app.get<PlayerRoute>('/v2/players/:name/snapshots/timeline', ({ params, query }, reply) => {
    const body = getGainsBody(normalizePlayerName(params.name), query.period);
    if (body === undefined) return reply.code(404).send(NOT_TRACKED_ERROR);
    if (body.startsAt === null) return [];
    const { start, end } = body.data.skills.overall.experience;
    const range = { startMs: Date.parse(body.startsAt), endMs: Date.parse(body.endsAt) };
    return createTimelineBody(start, end, range);
  });

  app.post<PlayerRoute>('/v2/players/:name', ({ params }, reply) => {
    const name = normalizePlayerName(params.name);
    if (findSamplePlayer(name) === undefined) {
      const error = { code: 'HISCORES_USERNAME_NOT_FOUND', message: 'Not on the hiscores.' };
      return readRecordedBody(UPDATE_RECORDINGS, name) ?? reply.code(400).send(error);
    }
    const nowMs = Date.now();
    const range = trackedRanges.get(name);
    if (range !== undefined && nowMs < range.endMs + COOLDOWN_MS) {
      return reply
        .code(429)
        .header('retry-after', Math.ceil((range.endMs + COOLDOWN_MS - nowMs) / 1000))
        .send({ code: 'PLAYER_IS_RATE_LIMITED', message: 'Updated recently.' });
    }
    trackedRanges.set(name, { startMs: range?.startMs ?? nowMs, endMs: nowMs });
    return reply.code(range ? 200 : 201).send({ username: name, updatedAt: new Date(nowMs) });
  });
}
