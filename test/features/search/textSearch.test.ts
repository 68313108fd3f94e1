import * as fc from 'fast-check';
import { createTextSearch } from '../../../src/features/search/textSearch';

const PLACES = [
  { name: 'Varrock sewers' },
  { name: 'Varrock' },
  { name: 'Barrows', keywords: 'Morytania' },
  { name: 'Farming Guild' },
  { name: "Warriors' Guild" },
];

function searchNames(query: string) {
  return createTextSearch(PLACES, (place) => place)(query).map(({ name }) => name);
}

test('puts the exact name first', () => {
  expect(searchNames('varrock')).toEqual(['Varrock', 'Varrock sewers']);
});

test('matches word prefixes in any order', () => {
  expect(searchNames('gui far')).toEqual(['Farming Guild']);
});

test('matches keywords', () => {
  expect(searchNames('mory')).toEqual(['Barrows']);
});

test('does not correct a term that is a word prefix', () => {
  expect(searchNames('barro')).toEqual(['Barrows']);
});

test.each(['barows', 'brarows', 'barrowz', 'barrrows'])('corrects the typo in %s', (query) => {
  expect(searchNames(query)).toEqual(['Barrows']);
});

test('returns nothing when one term matches no word', () => {
  expect(searchNames('varrock qqqqq')).toEqual([]);
});

test('indexes each record once when a query arrives during the warm-up', async () => {
  const search = createTextSearch(PLACES, (place) => place);
  const warmUp = search.warmUp();
  search('guild');
  await warmUp;

  expect(search('guild')).toHaveLength(2);
});

test('returns only given records for any query', async () => {
  const search = createTextSearch(PLACES, (place) => place);
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      expect(PLACES).toEqual(expect.arrayContaining(search(query)));
    }),
    { seed: 1 },
  );
});
