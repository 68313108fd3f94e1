import * as fc from 'fast-check';
import { createItemSearch } from '../../../src/features/search/itemSearch';
import { ITEMS } from '../../support/prices';

const EXTRA_NAMES = [
  'Pot of flour',
  'Potato',
  'Anti-venom(4)',
  'Yellow fin',
  'Yellowfin',
  'Adamant platebody',
  'Twisted buckler',
  'Dragon dagger(p+)',
];
const items = [...EXTRA_NAMES.map((name, index) => ({ id: -index, name })), ...ITEMS];
const search = createItemSearch(items);

test.each([
  ['the exact name among longer ones', 'pot', 'Pot'],
  ['word prefixes', 'aby wh', 'Abyssal whip'],
  ['words in another order', 'bones dragon', 'Dragon bones'],
  ['capitals and spaces', '  ABYSSAL   Whip ', 'Abyssal whip'],
  ['a missing letter', 'abysal whip', 'Abyssal whip'],
  ['swapped letters', 'shrak', 'Shark'],
  ['a typo that starts another word', 'nature runi', 'Nature rune'],
  ['a typo in place of a space', 'dragonxbones', 'Dragon bones'],
  ['a missing apostrophe', 'zulrahs scales', "Zulrah's scales"],
  ['a missing hyphen', 'antivenom', 'Anti-venom(4)'],
  ['an extra space', 'addy plate body', 'Adamant platebody'],
  ['a dose in brackets', 'brew(3)', 'Saradomin brew(3)'],
  ['a dose without brackets', 'brew3', 'Saradomin brew(3)'],
  ['no dose as the full potion', 'prayer potion', 'Prayer potion(4)'],
  ['one plus sign', 'dragon dagger p+', 'Dragon dagger(p+)'],
  ['two plus signs', 'dragon dagger p++', 'Dragon dagger(p++)'],
  ['initials', 'osb', 'Old school bond'],
  ['the initials of a compound word', 'apb', 'Adamant platebody'],
  ['a contraction', 'tbuck', 'Twisted buckler'],
  ['a plural', 'nature runes', 'Nature rune'],
  ['an alias', 'ags', 'Armadyl godsword'],
  ['an unfinished alias', 'tbo', 'Twisted bow'],
  ['an alias with a dose', 'ppot 3', 'Prayer potion(3)'],
  ['a one-letter slang word', 'd scim', 'Dragon scimitar'],
  ['a slang word', 'addy ore', 'Adamantite ore'],
  ['a name that differs by a space', 'yellowfin', 'Yellowfin'],
])('matches %s', (_description, query, expectedName) => {
  expect(search(query)[0]?.name).toBe(expectedName);
});

test("lists an alias's other doses after it", () => {
  expect(search('ppot').map(({ name }) => name)).toEqual(['Prayer potion(4)', 'Prayer potion(3)']);
});

test.each(['', '   ', '(', '🐉🐉', 'سوط', '<b>x</b>', 'constructor', '__proto__'])(
  'returns nothing for "%s"',
  (query) => {
    expect(search(query)).toEqual([]);
  },
);

test.each(['x', 'dragon '])('returns nothing for 100,000 characters of "%s"', (text) => {
  expect(search(text.repeat(100_000 / text.length))).toEqual([]);
});

test('returns each item at most once for any query', async () => {
  const words = fc.constantFrom('d', 'dragon', 'pot', 'ppot', '3', '(', '+', 'runes', 'of');
  const queries = fc.array(fc.oneof(words, fc.string()), { maxLength: 4 });
  await fc.assert(
    fc.property(queries, (parts) => {
      const results = search(parts.join(' '));
      expect(new Set(results).size).toBe(results.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('among equally good completions, the rarer word comes first', () => {
  const names = ['Pike', 'Raw pike', 'Pith'];
  const search = createItemSearch(names.map((name, index) => ({ id: 900_000 + index, name })));

  expect(search('pi').map(({ name }) => name)).toEqual(['Pith', 'Pike', 'Raw pike']);
});
