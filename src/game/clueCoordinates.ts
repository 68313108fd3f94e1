const COORDINATE_TEXT_PATTERN =
  /^(\d\d) degrees (\d\d) minutes (north|south), (\d\d) degrees (\d\d) minutes (east|west)$/;

export interface ClueCoordinates {
  /** Degrees and minutes of the latitude, then of the longitude, with two digits each. */
  numbers: [string, string, string, string];
  /** The lower-case initials of both directions, such as `ne`. */
  directions: string;
}

/** Returns null unless `text` has the form of a coordinate clue's text. */
export function parseClueCoordinates(text: string): ClueCoordinates | null {
  const match = COORDINATE_TEXT_PATTERN.exec(text);
  if (match === null) return null;
  const [, first = '', second = '', latitude = '', third = '', fourth = '', longitude = ''] = match;
  return {
    numbers: [first, second, third, fourth],
    directions: latitude.charAt(0) + longitude.charAt(0),
  };
}

/** Formats as `02.48N 08.05E`. */
export function formatClueCoordinates({ numbers, directions }: ClueCoordinates): string {
  const [latitude, longitude] = directions.toUpperCase();
  return `${numbers[0]}.${numbers[1]}${latitude} ${numbers[2]}.${numbers[3]}${longitude}`;
}
