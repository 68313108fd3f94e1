/** The letters of each dial, clockwise from the top. */
export const DIAL_LETTERS = [
  ['A', 'B', 'C', 'D'],
  ['I', 'J', 'K', 'L'],
  ['P', 'Q', 'R', 'S'],
] as const;

/** One entry per dial; null matches any letter. */
export type DialSelection = readonly (string | null)[];

export const EMPTY_DIAL_SELECTION: DialSelection = [null, null, null];

/** Choosing a dial's selected letter again clears that dial. */
export function toggleDialLetter(
  selection: DialSelection,
  dialIndex: number,
  letter: string,
): DialSelection {
  return selection.map((selectedLetter, index) => {
    if (index !== dialIndex) return selectedLetter;
    return selectedLetter === letter ? null : letter;
  });
}

export function matchesDials(code: string, selection: DialSelection): boolean {
  return selection.every((letter, index) => letter === null || letter === code[index]);
}

/** Whether the dials can show `code`, with or without a ring behind it. */
export function isDialCode(code: string): boolean {
  return (
    code.length === DIAL_LETTERS.length &&
    DIAL_LETTERS.every((letters, index) => letters.some((letter) => letter === code[index]))
  );
}
