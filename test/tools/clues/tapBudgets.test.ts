import { getInitials } from '../../../src/features/search/clueText';
import { createClueSearch } from '../../../src/features/search/clueSearch';
import type { Clue, ClueType } from '../../../src/game/clue';
import { filterClues } from '../../../src/tools/clues/clueFilters';
import { CLUES } from '../../support/clues';

/** e2e/clueTapBudgets.spec.ts checks that this many rows are in view in a landscape window. */
const VISIBLE_ROW_COUNT = 3;
/** Expand, "Next clue", choose the result, collapse. */
const KEYPAD_OVERHEAD = 4;
/** The same, and a tap to focus the field. */
const KEYBOARD_OVERHEAD = 5;

const searchClues = createClueSearch(CLUES);

/** The digits as the scroll prints them; a master scroll has no leading zeros. */
function getDigitKeys({ text = '', tier }: Clue) {
  const numbers = text.match(/\d+/g) ?? [];
  return (tier === 'master' ? numbers.map(Number) : numbers).join('');
}

function getInitialKeys({ text = '' }: Clue) {
  return getInitials(text)[0] ?? '';
}

/** The share of the clues of `type` that are in view within `maxKeyCount` keys. */
function getSolvedShare(
  type: ClueType,
  getKeys: (clue: Clue) => string,
  maxKeyCount: number,
  isTierChosen: boolean,
) {
  const clues = CLUES.filter((clue) => clue.type === type);
  const solvedClues = clues.filter((clue) => {
    const matches = searchClues(getKeys(clue).slice(0, maxKeyCount));
    const results = filterClues(matches, 'all', isTierChosen ? clue.tier : 'all');
    return results.clues.slice(0, VISIBLE_ROW_COUNT).includes(clue);
  });
  return solvedClues.length / clues.length;
}

describe.each([
  ['with the tier remembered', true],
  ['with no tier chosen', false],
])('%s', (_description, isTierChosen) => {
  test('90% of coordinate clues take at most 9 taps, by their digits', () => {
    const share = getSolvedShare('coordinate', getDigitKeys, 9 - KEYPAD_OVERHEAD, isTierChosen);
    expect(share).toBeGreaterThanOrEqual(0.9);
  });

  test('90% of cryptic clues take at most 11 taps, by their initials', () => {
    const share = getSolvedShare('cryptic', getInitialKeys, 11 - KEYBOARD_OVERHEAD, isTierChosen);
    expect(share).toBeGreaterThanOrEqual(0.9);
  });
});
