import { number, object, string } from 'yup';
import aliasFile from '../../content/item-aliases.json';
import { splitItemWords } from '../../src/features/search/items/itemDocument';

const { records } = aliasFile;

test('has at least 250 aliases', () => {
  expect(records.length).toBeGreaterThanOrEqual(250);
});

test('each record has a lower-case alias, an item id and a name', () => {
  const schema = object({
    alias: string().lowercase().min(2).required(),
    itemId: number().integer().positive().required(),
    name: string().required(),
  }).noUnknown();

  expect(records.filter((record) => !schema.isValidSync(record, { strict: true }))).toEqual([]);
});

test('no two aliases differ only in spaces or punctuation', () => {
  const joinedAliases = records.map(({ alias }) => splitItemWords(alias).join(''));

  expect(new Set(joinedAliases).size).toBe(records.length);
});
