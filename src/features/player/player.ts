import { mixed, object, string } from 'yup';
import { GAME_MODES, type GameMode } from '../../game/gameModes';
import { normalizePlayerName } from '../../game/playerName';

export interface Player {
  /** As the player typed it. */
  name: string;
  mode: GameMode;
}

export const playerSchema = object({
  name: string().required(),
  mode: mixed<GameMode>().oneOf(GAME_MODES).required(),
}).required();

/** Identifies one row of one hiscores table. */
export function getPlayerId({ name, mode }: Player): string {
  return `${mode}:${normalizePlayerName(name)}`;
}
