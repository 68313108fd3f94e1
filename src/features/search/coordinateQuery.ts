import type { ClueCoordinates } from '../../game/clueCoordinates';

const DIRECTION_WORDS = ['north', 'south', 'east', 'west'];
const UNIT_WORDS = ['degrees', 'minutes'];
/** Only this many letters of a word are compared, which accepts `mins` and `degres`. */
const COMPARED_LETTER_COUNT = 3;

/** Coordinates as typed so far. */
export interface CoordinateQuery {
  /** The runs of digits. */
  numbers: string[];
  /** The initials of the directions. */
  directions: string[];
}

/** The digits that a player may type for one clue. */
export interface CoordinateKeys {
  paddedDigits: string;
  /** The digits as the scroll prints them. */
  printedDigits: string;
  /** Every way to leave out leading zeros. */
  digitVariants: string[];
  directions: string;
}

function removeLeadingZero(number: string): string {
  return String(Number(number));
}

/** Pads `5` to `05`, and `248` to `0248`. */
function padNumber(number: string): string {
  return number.length % 2 === 1 ? `0${number}` : number;
}

export function createCoordinateKeys(
  { numbers, directions }: ClueCoordinates,
  hasLeadingZeros: boolean,
): CoordinateKeys {
  const paddedDigits = numbers.join('');
  const unpaddedDigits = numbers.map(removeLeadingZero).join('');
  const paddedMinutesDigits = numbers
    .map((number, index) => (index % 2 === 0 ? removeLeadingZero(number) : number))
    .join('');
  return {
    paddedDigits,
    printedDigits: hasLeadingZeros ? paddedDigits : unpaddedDigits,
    digitVariants: [paddedDigits, unpaddedDigits, paddedMinutesDigits],
    directions,
  };
}

/** Returns null unless `normalizedQuery` has digits and otherwise only directions and units. */
export function parseCoordinateQuery(normalizedQuery: string): CoordinateQuery | null {
  const numbers = normalizedQuery.match(/\d+/g);
  if (numbers === null) return null;
  const directions: string[] = [];
  for (const word of normalizedQuery.match(/[a-z]+/g) ?? []) {
    const wordStart = word.slice(0, COMPARED_LETTER_COUNT);
    if (DIRECTION_WORDS.some((direction) => direction.startsWith(wordStart))) {
      directions.push(word.charAt(0));
    } else if (!UNIT_WORDS.some((unit) => unit.startsWith(wordStart))) {
      return null;
    }
  }
  return { numbers, directions };
}

/** Creates a function that ranks a clue from 0, the best match, and returns null for no match. */
export function createCoordinateRanker({
  numbers,
  directions,
}: CoordinateQuery): (keys: CoordinateKeys) => number | null {
  const typedDigits = numbers.join('');
  const paddedDigits = numbers.map(padNumber).join('');
  // The last number may be unfinished: `02 4` can become `02 48`.
  const unfinishedDigits = numbers.slice(0, -1).map(padNumber).join('') + numbers.at(-1);
  const hasSeparators = numbers.length > 1;

  return (keys) => {
    if (!directions.every((direction) => keys.directions.includes(direction))) return null;
    if (hasSeparators) {
      if (keys.paddedDigits.startsWith(paddedDigits)) return 0;
      if (keys.paddedDigits.startsWith(unfinishedDigits)) return 1;
    }
    if (keys.printedDigits.startsWith(typedDigits)) return 2;
    if (keys.digitVariants.some((digits) => digits.startsWith(typedDigits))) return 3;
    const isLongitude = paddedDigits.length === 4 && keys.paddedDigits.endsWith(paddedDigits);
    return isLongitude ? 4 : null;
  };
}
