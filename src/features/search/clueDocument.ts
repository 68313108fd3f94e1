import type { Clue } from '../../game/clue';
import { parseClueCoordinates } from '../../game/clueCoordinates';
import { getInitials, normalizeClueText, removeSpaces } from './clueText';
import { createCoordinateKeys, type CoordinateKeys } from './coordinateQuery';

/** Separates the texts of one clue, and marks where each starts and ends. No query contains it. */
export const TEXT_BOUNDARY = '|';

/** The searchable forms of a clue. The compact ones are normalised and have no spaces. */
export interface ClueDocument {
  clue: Clue;
  /** The words of the scroll, its alternates and its challenge question. */
  words: string;
  solutionWords: string;
  /** The same texts as `words`, each between two `TEXT_BOUNDARY` characters. */
  compactTexts: string;
  /** The initials of each text, each between two `TEXT_BOUNDARY` characters. */
  initials: string;
  compactSolution: string;
  coordinateKeys: CoordinateKeys[];
}

function joinTexts(texts: string[]): string {
  return TEXT_BOUNDARY + texts.join(TEXT_BOUNDARY) + TEXT_BOUNDARY;
}

export function createClueDocument(clue: Clue): ClueDocument {
  const texts = [clue.text, ...(clue.alternateTexts ?? []), clue.challenge?.question].filter(
    (text) => text !== undefined,
  );
  const normalizedTexts = texts.map(normalizeClueText);
  const solutionWords = normalizeClueText(clue.solution);
  return {
    clue,
    words: normalizedTexts.join(' '),
    solutionWords,
    compactTexts: joinTexts(normalizedTexts.map(removeSpaces)),
    initials: joinTexts(texts.flatMap(getInitials)),
    compactSolution: removeSpaces(solutionWords),
    // Master scrolls print coordinates without leading zeros.
    coordinateKeys: texts
      .flatMap((text) => parseClueCoordinates(text) ?? [])
      .map((coordinates) => createCoordinateKeys(coordinates, clue.tier !== 'master')),
  };
}
