export const GAME_MODE_NAMES = {
  normal: 'Normal',
  ironman: 'Ironman',
  hardcore: 'Hardcore',
  ultimate: 'Ultimate',
  deadman: 'Deadman',
  seasonal: 'Seasonal',
  tournament: 'Tournament',
  freshStart: 'Fresh Start',
  skiller: 'Level 3 skiller',
  oneDefence: '1 Defence',
  hardcoreWorlds: 'Hardcore Worlds',
} as const;

export type GameMode = keyof typeof GAME_MODE_NAMES;

export const GAME_MODES = Object.keys(GAME_MODE_NAMES) as GameMode[];

export function isGameMode(value: unknown): value is GameMode {
  return GAME_MODES.includes(value as GameMode);
}

/** Whether the account cannot trade, so that ironman requirements apply. */
export function isIronmanMode(mode: GameMode): boolean {
  return mode === 'ironman' || mode === 'hardcore' || mode === 'ultimate' || mode === 'seasonal';
}

const SEPARATE_CHARACTER_MODES: GameMode[] = [
  'deadman',
  'seasonal',
  'tournament',
  'hardcoreWorlds',
];

/** Whether the mode's worlds give an account a character with its own levels and quests. */
export function hasSeparateCharacter(mode: GameMode): boolean {
  return SEPARATE_CHARACTER_MODES.includes(mode);
}
