import { rankResults } from '../../src/search/rankResults';

function rankTitles(titleLists, query) {
  const resultLists = titleLists.map((titles) => titles.map((title) => ({ title })));
  return rankResults(resultLists, query).map(({ title }) => title);
}

test('an exact name comes first, whatever its source', () => {
  expect(rankTitles([['Varrock teleport'], ['Varrock']], 'varrock')).toEqual([
    'Varrock',
    'Varrock teleport',
  ]);
});

test('the best result of each source precedes the second of one', () => {
  expect(rankTitles([['Zul A', 'Zul B'], ['Zul C']], 'zul')).toEqual(['Zul A', 'Zul C', 'Zul B']);
});

test('a source keeps a slang match above its literal matches', () => {
  expect(rankTitles([['Prayer potion(4)', 'Ppot bag']], 'ppot')).toEqual([
    'Prayer potion(4)',
    'Ppot bag',
  ]);
});
