const MAX_PLAYER_NAME_LENGTH = 12;

/** The display form. A name copied from the game contains U+00A0 for each space. */
export function cleanPlayerName(name: string): string {
  return name.replace(/\s/g, ' ').trim();
}

/** The cache key. The hiscores ignore case and treat space, `_` and `-` as one character. */
export function normalizePlayerName(name: string): string {
  return name
    .replace(/[\s_-]/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns the message to show beside a name field, or null for a valid name. */
export function getPlayerNameError(name: string): string | null {
  const cleanedName = cleanPlayerName(name);
  if (normalizePlayerName(cleanedName) === '') return 'Enter a player name';
  if (cleanedName.length > MAX_PLAYER_NAME_LENGTH) {
    return `Names have at most ${MAX_PLAYER_NAME_LENGTH} characters`;
  }
  return /^[\w -]+$/.test(cleanedName) ? null : 'Use only letters, numbers, spaces, - and _';
}
