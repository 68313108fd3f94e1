import { MAX_QUERY_LENGTH } from '../normalizeSearchText';
import { splitItemWords, type ItemDocument, type NamedItem } from './itemDocument';
import { createMatches, matchWords, sortMatches, type ItemTables } from './itemTables';
import { matchApproximately } from './matchApproximately';
import { splitTrailingDose } from './queryTerms';

/** No item name has this many words. */
const MAX_QUERY_WORD_COUNT = 12;

/** The items whose name or alias is `joinedQuery`, or else its singular. */
function findExactMatches<Item extends NamedItem>(
  { byJoinedName }: ItemTables<Item>,
  joinedQuery: string,
): ItemDocument<Item>[] {
  const isPlural = joinedQuery.length > 3 && joinedQuery.endsWith('s');
  const singularMatches = isPlural ? byJoinedName.get(joinedQuery.slice(0, -1)) : undefined;
  return byJoinedName.get(joinedQuery) ?? singularMatches ?? [];
}

/** The other doses of an alias's item: all of them for `ppot`, and one for `ppot 3`. */
function findAliasDoses<Item extends NamedItem>(
  tables: ItemTables<Item>,
  words: readonly string[],
): ItemDocument<Item>[] {
  const doseWords = words.slice(-1).filter((word) => Number(word) > 0);
  const alias = words.slice(0, words.length - doseWords.length).join('');
  const [document] = findExactMatches(tables, alias);
  if (!document?.hasAlias || document.chargeCount === 0) return [];
  const baseWords = document.words.slice(0, document.baseWordCount);
  return sortMatches(matchWords(tables, [...baseWords, ...doseWords]));
}

/** In order: the exact name or alias, its other doses, word matches, and initials. */
export function searchItemDocuments<Item extends NamedItem>(
  tables: ItemTables<Item>,
  query: string,
): ItemDocument<Item>[] {
  const words = splitTrailingDose(splitItemWords(query.slice(0, MAX_QUERY_LENGTH)));
  if (words.length === 0 || words.length > MAX_QUERY_WORD_COUNT) return [];
  const joinedQuery = words.join('');
  const wordMatches = sortMatches(matchWords(tables, words));
  const exactMatches = findExactMatches(tables, joinedQuery);
  const matches = [
    // "Yellow fin" and "Yellowfin" have the same joined name; the word matches tell them apart.
    ...wordMatches.slice(0, 1).filter((document) => exactMatches.includes(document)),
    ...exactMatches,
    ...findAliasDoses(tables, words),
    ...wordMatches,
    ...sortMatches(createMatches(tables.byInitials.get(joinedQuery))),
  ];
  return [
    ...new Set(matches.length > 0 ? matches : sortMatches(matchApproximately(tables, words))),
  ];
}
