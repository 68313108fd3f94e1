import * as fc from 'fast-check';
import { createClueSearch } from '../../../src/features/search/clueSearch';
import { CLUES, getClueByText } from '../../support/clues';

const searchClues = createClueSearch(CLUES);

test('every clue with text is found first by that text', () => {
  const missedClues = CLUES.filter(({ text }) => text && searchClues(text)[0]?.text !== text);
  expect(missedClues).toEqual([]);
});

test('clues that share a text are both listed', () => {
  const text = CLUES.find(({ id }) => id === 'hot-cold-master-leagues-tutor')!.text!;
  expect(searchClues(text).map((clue) => clue.text)).toEqual([text, text]);
});

test('every alternate text finds its clue first', () => {
  const missedTexts = CLUES.flatMap((clue) =>
    (clue.alternateTexts ?? []).filter((text) => searchClues(text)[0] !== clue),
  );
  expect(missedTexts).toEqual([]);
});

test('every challenge question finds its answer first', () => {
  const missedClues = CLUES.filter(
    ({ challenge }) =>
      challenge && searchClues(challenge.question)[0]?.challenge?.answer !== challenge.answer,
  );
  expect(missedClues).toEqual([]);
});

test.each([
  ['the first words', 'speak to jat', 'Speak to Jatix'],
  ['a fragment that starts inside a word', 'olten beast', 'A molten beast'],
  ['initials', 'ymhtto', 'You might have to turn over'],
  ['typos', 'reflcetion is teh weaknes', 'Reflection is the weakness'],
  ['no spaces', 'careerinmoon', 'CAREER IN MOON'],
  ['no spaces and a typo', 'reflectoinistheweak', 'Reflection is the weakness'],
  ['no apostrophe', 'youll get licked', "You'll get licked"],
  ['a curly apostrophe', 'You’ll get licked', "You'll get licked"],
  ['an American spelling', 'sunfire fanatic armor', 'Bow within the temple'],
  ['words in another order', 'taverley jatix', 'Speak to Jatix'],
  ['the lead-in', 'This anagram reveals who to speak to next: A BAKER', 'A BAKER'],
  ['a fairy ring code with its steps', 'alp1140', 'A L P 1 1 4 0'],
  ['the name of the solution', 'oziach', 'The keeper of Melzars'],
])('finds a clue by %s', (_description, query, textStart) => {
  expect(searchClues(query)[0]?.text).toBe(getClueByText(textStart).text);
});

test('the start of a lead-in lists the clues of its type', () => {
  const types = searchClues('the cipher reveals').map(({ type }) => type);
  expect(types).toEqual(Array(18).fill('cipher'));
});

test.each([
  '02480805',
  '248805',
  '02.48N 08.05E',
  '2.48n 8.05e',
  '0248n0805e',
  '2 48 8 5',
  "02°48'N, 08°05'E",
  'N 02.48 E 08.05',
  '2 deg 48 min north 8 deg 5 min east',
  '02 degrees 48 minutes north\n08 degrees 05 minutes east',
  '02 degres 48 minuts north 08 degrees 05',
  '02.48n 08.0',
])('finds a coordinate clue by %j', (query) => {
  expect(searchClues(query)[0]?.text).toBe(
    '02 degrees 48 minutes north, 08 degrees 05 minutes east',
  );
});

test('a direction excludes the other hemisphere', () => {
  const texts = searchClues('02 s').map(({ text }) => text);
  expect(texts.length).toBeGreaterThan(0);
  expect(texts.filter((text) => !text?.includes('south'))).toEqual([]);
});

test("a master scroll's digits, which have no leading zeros, find it first", () => {
  const missedClues = CLUES.filter(
    ({ type, tier }) => type === 'coordinate' && tier === 'master',
  ).filter(
    ({ text = '' }) => searchClues(text.match(/\d+/g)!.map(Number).join(''))[0]?.text !== text,
  );
  expect(missedClues).toEqual([]);
});

test('an exact match comes before longer texts that start with it', () => {
  const clue = getClueByText('Alone');
  const longerClue = { ...clue, id: 'longer', text: 'Alone again' };
  expect(createClueSearch([longerClue, clue])('alone')).toEqual([clue, longerClue]);
});

test.each(['', '   ', '(', '🙂', 'שלום', 'zzzz qqq', 'x'.repeat(100_000)])(
  'query %# has no results',
  (query) => {
    expect(searchClues(query)).toEqual([]);
  },
);

test('no query throws or lists a clue twice', async () => {
  const query = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9nsewdm .°']{1,16}$/),
  );
  await fc.assert(
    fc.property(query, (text) => {
      const results = searchClues(text);
      expect(new Set(results).size).toBe(results.length);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('an index built in chunks gives the same results', async () => {
  const chunkedSearch = createClueSearch(CLUES);
  await chunkedSearch.warmUp();
  expect(chunkedSearch('varrock crate')).toEqual(searchClues('varrock crate'));
});
