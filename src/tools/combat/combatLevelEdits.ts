import { number, object } from 'yup';
import { definePlayerCollection } from '../../features/player/playerCollection';
import { MAX_LEVEL } from '../../game/experience';

interface LevelEdit {
  level: number;
  /** The player's known level when `level` was typed, or null if it was unknown. */
  knownLevel: number | null;
}

const levelSchema = number().integer().min(1).max(MAX_LEVEL);

/** Keyed by skill id. An edit may be hypothetical, so no other tool takes it for a real level. */
export const combatLevelEditsCollection = definePlayerCollection<LevelEdit>({
  name: 'combat-level-edits',
  version: 1,
  schema: object({
    level: levelSchema.required(),
    knownLevel: levelSchema.nullable().defined(),
  }).required(),
});

/** An edit expires when the known level changes, so that it never hides the player's progress. */
export function getEditedLevel(
  edit: LevelEdit | undefined,
  knownLevel: number | undefined,
): number | undefined {
  return knownLevel === undefined || knownLevel === edit?.knownLevel ? edit?.level : undefined;
}
