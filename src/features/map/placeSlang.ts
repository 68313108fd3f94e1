import { MAX_QUERY_LENGTH, normalizeSearchText } from '../search/normalizeSearchText';

/** What players call a place, and the words of its name on the map. */
export const PLACE_NAMES_BY_SLANG = new Map([
  ['ardy', 'ardougne'],
  ['ba', 'barbarian assault'],
  ['bf', 'blast furnace'],
  ['cammy', 'camelot'],
  ['cox', 'chambers of xeric'],
  ['cw', 'castle wars'],
  ['cwars', 'castle wars'],
  ['dks', 'dagannoth kings'],
  ['fally', 'falador'],
  ['ge', 'grand exchange'],
  ['gwd', 'god wars dungeon'],
  ['kbd', 'king black dragon'],
  ['kq', 'kalphite'],
  ['lms', 'last man standing'],
  ['lumby', 'lumbridge'],
  ['mlm', 'motherlode mine'],
  ['mta', 'mage training arena'],
  ['nmz', 'nightmare zone'],
  ['pc', 'pest control'],
  ['toa', 'tombs of amascut'],
  ['tob', 'theatre of blood'],
  ['vorkath', 'ungael'],
  ['wc', 'woodcutting'],
  ['wildy', 'wilderness'],
  ['wt', 'wintertodt'],
]);

/** The matches of `text` with its slang expanded, followed by the matches of `text` as typed. */
export function searchWithPlaceSlang<Entry>(
  searchRecords: (query: string) => Entry[],
  text: string,
): Entry[] {
  const query = normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH));
  const expandedQuery = query
    .split(' ')
    .map((word) => PLACE_NAMES_BY_SLANG.get(word) ?? word)
    .join(' ');
  if (expandedQuery === query) return searchRecords(query);
  return [...new Set([...searchRecords(expandedQuery), ...searchRecords(query)])];
}
