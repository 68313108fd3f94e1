/** The title bar's buttons and the step number. */
const RESERVED_WIDTH = 245;
const CHARACTER_WIDTH = 6.7;
const MIN_NAME_LENGTH = 10;

/** "Cook's Assistant · 2 of 11". The name shrinks, then goes, so that the step number stays in view. */
export function formatStripTitle(questName: string, position: string, windowWidth: number): string {
  const maxLength = Math.floor((windowWidth - RESERVED_WIDTH) / CHARACTER_WIDTH);
  if (maxLength < MIN_NAME_LENGTH) return position;
  const name = questName.split(' - ').at(-1) ?? questName;
  const shortName = name.length <= maxLength ? name : `${name.slice(0, maxLength - 1).trim()}…`;
  return `${shortName} · ${position}`;
}
