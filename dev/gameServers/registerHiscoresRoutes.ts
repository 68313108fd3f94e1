import type { FastifyInstance } from 'fastify';
import { HISCORES_TABLES } from '../../src/adapters/hiscores/createHiscoresApi';
import { GAME_MODES, type GameMode } from '../../src/game/gameModes';
import { getPlayerNameError, normalizePlayerName } from '../../src/game/playerName';
import { getSkillName, SKILL_IDS } from '../../src/game/skills';
import { readRecording } from './referenceData';
import {
  findSamplePlayer,
  getSampleLevel,
  getSampleRank,
  type SamplePlayer,
} from './samplePlayers';

const RECORDING_BY_PLAYER_NAME = new Map([
  ['example max', 'maxed-without-sailing-2026-10.json'],
  ['example boss', 'many-activities-2026-12.json'],
  ['example gap', 'withheld-skills-2026-10.json'],
  ['example low', 'low-level-2026-02.json'],
]);

/** A subset of the real rows, in their real order. */
const ACTIVITY_NAMES = [
  'League Points',
  'Bounty Hunter - Hunter',
  ...['all', 'beginner', 'easy', 'medium', 'hard', 'elite', 'master'].map(
    (tier) => `Clue Scrolls (${tier})`,
  ),
  'LMS - Rank',
  'Soul Wars Zeal',
  'Rifts closed',
  'Collections Logged',
  'Abyssal Sire',
  'Alchemical Hydra',
  'Barrows Chests',
  'Cerberus',
  'Chambers of Xeric',
  'Dagannoth Rex',
  'General Graardor',
  'Hespori',
  'King Black Dragon',
  'Kraken',
  'Nex',
  'Scurrius',
  'Tempoross',
  'The Corrupted Gauntlet',
  'Theatre of Blood',
  'Tombs of Amascut',
  'TzKal-Zuk',
  'TzTok-Jad',
  'Vorkath',
  'Wintertodt',
  'Zulrah',
];

function createSkillRows({ xpBySkill, withheldSkills }: SamplePlayer): object[] {
  const xpValues = Object.values(xpBySkill);
  const totalXp = xpValues.reduce((sum, xp) => sum + xp, 0);
  const totalLevel = xpValues.reduce((sum, xp) => sum + getSampleLevel(xp), 0);
  return [
    { name: 'Overall', rank: getSampleRank(totalXp, 2e7), level: totalLevel, xp: totalXp },
    ...SKILL_IDS.map((skillId) => {
      const name = getSkillName(skillId);
      const xp = xpBySkill[skillId];
      if (withheldSkills.includes(skillId)) return { name, rank: -1, level: 1, xp: -1 };
      return { name, rank: xp === 0 ? -1 : getSampleRank(xp, 1e6), level: getSampleLevel(xp), xp };
    }),
  ];
}

function createActivityRows({ scoreByActivity }: SamplePlayer): object[] {
  return ACTIVITY_NAMES.map((name) => {
    const score = scoreByActivity[name] ?? 0;
    return { name, rank: score === 0 ? -1 : getSampleRank(score, 20), score };
  });
}

function getResponseBody(name: string, mode: GameMode): string | null {
  const recordingName = RECORDING_BY_PLAYER_NAME.get(normalizePlayerName(name));
  if (recordingName !== undefined && mode === 'normal') {
    return readRecording(`hiscores/${recordingName}`);
  }
  const player = findSamplePlayer(name);
  if (!player?.modes.includes(mode)) return null;
  const addIds = (rows: object[]): object[] => rows.map((row, id) => ({ id, ...row }));
  return JSON.stringify({
    name,
    skills: addIds(createSkillRows(player)),
    activities: addIds(createActivityRows(player)),
  });
}

/** Knows the sample players and, with reference data, the recorded "Example ..." players. */
export function registerHiscoresRoutes(app: FastifyInstance): void {
  for (const mode of GAME_MODES) {
    app.get<{ Querystring: { player?: string } }>(
      `/m=${HISCORES_TABLES[mode]}/index_lite.json`,
      (request, reply) => {
        const name = request.query.player ?? '';
        if (getPlayerNameError(name) !== null) return reply.code(400).send();
        const body = getResponseBody(name, mode);
        if (body === null) return reply.code(404).type('text/html').send('<h1>Not found</h1>');
        return reply.type('application/json').send(body);
      },
    );
  }
}
