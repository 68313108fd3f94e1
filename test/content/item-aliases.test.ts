import aliasFile from '../../content/item-aliases.json';
import { splitItemWords } from '../../src/features/search/items/itemDocument';

const { records } = aliasFile;

test('has at least 250 aliases', () => {
  expect(records.length).toBeGreaterThanOrEqual(250);
});

test('no two aliases differ only in spaces or punctuation', () => {
  const joinedAliases = records.map(({ alias }) => splitItemWords(alias).join(''));

  expect(new Set(joinedAliases).size).toBe(records.length);
});
