import { isGameMode, type GameMode } from '../../game/gameModes';
import { cleanPlayerName, getPlayerNameError } from '../../game/playerName';
import type { Player } from './player';

export function parseModeParam(mode: string | undefined): GameMode {
  return isGameMode(mode) ? mode : 'normal';
}

/** Returns null for a missing or invalid `name`. */
export function parsePlayerParams(params: { name?: string; mode?: string }): Player | null {
  if (params.name === undefined || getPlayerNameError(params.name) !== null) return null;
  return { name: cleanPlayerName(params.name), mode: parseModeParam(params.mode) };
}
