import { createClueSearch } from '../../../src/features/search/clueSearch';
import { filterClues } from '../../../src/tools/clues/clueFilters';
import { CLUES, getClueByText } from '../../support/clues';

test('type and tier both narrow the list', () => {
  expect(filterClues(CLUES, 'coordinate', 'hard').clues).toHaveLength(55);
});

test('the hot-cold type includes the scrolls and the spots', () => {
  expect(filterClues(CLUES, 'hotCold', 'all').clues).toHaveLength(145);
});

test('a clue of two tiers is listed under its second tier', () => {
  expect(filterClues(CLUES, 'all', 'master').clues).toContain(
    getClueByText('Show this to Sherlock'),
  );
});

test('a tier that would hide every match is ignored, and reported', () => {
  const mediumClue = getClueByText('A BAKER');
  expect(filterClues([mediumClue], 'all', 'hard')).toEqual({
    clues: [mediumClue],
    isTierIgnored: true,
  });
});

test.each([
  ['speak to hanz', /^Speak to Hans/],
  ['a bakr', /^A BAKER$/],
])('a remembered tier does not hide the clue for the typo "%s"', (query, expectedText) => {
  const { clues, isApproximate } = createClueSearch(CLUES).findMatches(query);

  expect(filterClues(clues, 'all', 'hard', isApproximate).clues[0]?.text).toMatch(expectedText);
});
