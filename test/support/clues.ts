import cluesFile from '../../content/clues.json';
import type { Clue } from '../../src/game/clue';

export const CLUES = cluesFile.records as Clue[];

/** The first clue whose text starts with `textStart`. */
export function getClueByText(textStart: string): Clue {
  const clue = CLUES.find(({ text }) => text?.startsWith(textStart));
  if (clue === undefined) throw new Error(`No clue text starts with "${textStart}"`);
  return clue;
}
