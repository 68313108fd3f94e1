import type { GameMode } from '../../game/gameModes';

/** The other tables that list each account of a mode, most restricted first. */
const PARENT_MODES: Partial<Record<GameMode, GameMode[]>> = {
  hardcore: ['ironman', 'normal'],
  ultimate: ['ironman', 'normal'],
  ironman: ['normal'],
  skiller: ['normal'],
  oneDefence: ['normal'],
};

function getListingModes(mode: GameMode): GameMode[] {
  return [mode, ...(PARENT_MODES[mode] ?? [])];
}

/** The most restricted table that lists accounts of both modes. Undefined when there is none. */
export function getSharedMode(firstMode: GameMode, secondMode: GameMode): GameMode | undefined {
  return getListingModes(firstMode).find((mode) => getListingModes(secondMode).includes(mode));
}
