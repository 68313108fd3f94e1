import type SearchableMap from 'minisearch/SearchableMap';
import { MAX_QUERY_LENGTH } from '../normalizeSearchText';
import type { WordIndex } from '../wordIndex';
import { splitItemWords, type ItemDocument, type NamedItem } from './itemDocument';
import { getBaseCost, getMatchCost } from './matchCost';
import {
  addCorrections,
  createQueryTerm,
  isKnownTerm,
  joinCompoundWords,
  splitTrailingDose,
  type QueryTerm,
} from './queryTerms';

/** No item name has this many words. */
const MAX_QUERY_WORD_COUNT = 12;
const MIN_FUZZY_NAME_LENGTH = 5;

export interface ItemTables<Item extends NamedItem> {
  /** By the ids of `wordIndex`. */
  documents: ItemDocument<Item>[];
  wordIndex: WordIndex<'name'>;
  /** By name and by alias, without spaces or punctuation. */
  byJoinedName: SearchableMap<ItemDocument<Item>[]>;
  byInitials: Map<string, ItemDocument<Item>[]>;
}

function sortByCost<Document>(
  documents: readonly Document[],
  getCost: (document: Document) => number,
): Document[] {
  return documents
    .map((document) => ({ document, cost: getCost(document) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .map(({ document }) => document);
}

/**
 * MiniSearch supplies the candidates for the longest term only, and the ranking checks the others.
 * A short term such as the `d` of `d scim` would otherwise score hundreds of items for nothing.
 */
function findByTerms<Item extends NamedItem>(
  { documents, wordIndex }: ItemTables<Item>,
  terms: readonly QueryTerm[],
): ItemDocument<Item>[] {
  const { vocabulary } = wordIndex;
  if (!terms.every((term) => isKnownTerm(term, vocabulary))) return [];
  const { text, synonyms } = terms.reduce((longestTerm, term) =>
    term.text.length >= longestTerm.text.length ? term : longestTerm,
  );
  const candidates = wordIndex
    .search([text, ...synonyms].filter(vocabulary.hasPrefix), { combineWith: 'OR' })
    .flatMap(({ id }) => documents[id as number] ?? []);
  return sortByCost(candidates, (document) => getMatchCost(document, terms));
}

function findByWords<Item extends NamedItem>(
  tables: ItemTables<Item>,
  words: readonly string[],
): ItemDocument<Item>[] {
  const terms = words.map((word) => createQueryTerm(word, tables.wordIndex.vocabulary));
  return findByTerms(tables, terms);
}

/** The other doses of an alias's item: all of them for `ppot`, and one for `ppot 3`. */
function findAliasDoses<Item extends NamedItem>(
  tables: ItemTables<Item>,
  words: readonly string[],
): ItemDocument<Item>[] {
  const doseWords = words.slice(-1).filter((word) => Number(word) > 0);
  const alias = words.slice(0, words.length - doseWords.length).join('');
  const [document] = tables.byJoinedName.get(alias) ?? [];
  if (!document?.hasAlias || document.chargeCount === 0) return [];
  return findByWords(tables, [...document.words.slice(0, document.baseWordCount), ...doseWords]);
}

/** Tries readings of a query that matches nothing as typed, from the cheapest and likeliest. */
function findApproximately<Item extends NamedItem>(
  tables: ItemTables<Item>,
  words: readonly string[],
): ItemDocument<Item>[] {
  const { byJoinedName, wordIndex } = tables;
  const { vocabulary } = wordIndex;
  const joinedQuery = words.join('');
  const terms = words.map((word) => createQueryTerm(word, vocabulary));

  function findByJoinedPrefix(): ItemDocument<Item>[] {
    return sortByCost([...byJoinedName.atPrefix(joinedQuery).values()].flat(), getBaseCost);
  }
  function findByCorrectedUnknownTerms(): ItemDocument<Item>[] {
    return findByTerms(
      tables,
      terms.map((term) =>
        isKnownTerm(term, vocabulary) ? term : addCorrections(term, vocabulary),
      ),
    );
  }
  function findByCompoundWords(): ItemDocument<Item>[] {
    return findByWords(tables, joinCompoundWords(words, vocabulary));
  }
  function findByCorrectedTerms(): ItemDocument<Item>[] {
    return findByTerms(
      tables,
      terms.map((term) => addCorrections(term, vocabulary)),
    );
  }
  function findByCorrectedJoinedName(): ItemDocument<Item>[] {
    if (joinedQuery.length < MIN_FUZZY_NAME_LENGTH) return [];
    const matches = [...byJoinedName.fuzzyGet(joinedQuery, 1).values()];
    return sortByCost(
      matches.flatMap(([documents]) => documents),
      getBaseCost,
    );
  }

  for (const findDocuments of [
    findByJoinedPrefix,
    findByCorrectedUnknownTerms,
    findByCompoundWords,
    findByCorrectedTerms,
    findByCorrectedJoinedName,
  ]) {
    const documents = findDocuments();
    if (documents.length > 0) return documents;
  }
  return [];
}

/** In order: the exact name or alias, its other doses, word matches, and initials. */
export function searchItemDocuments<Item extends NamedItem>(
  tables: ItemTables<Item>,
  query: string,
): ItemDocument<Item>[] {
  const words = splitTrailingDose(splitItemWords(query.slice(0, MAX_QUERY_LENGTH)));
  if (words.length === 0 || words.length > MAX_QUERY_WORD_COUNT) return [];
  const joinedQuery = words.join('');
  const wordMatches = findByWords(tables, words);
  const exactMatches = tables.byJoinedName.get(joinedQuery) ?? [];
  const matches = [
    // "Yellow fin" and "Yellowfin" have the same joined name; the word matches tell them apart.
    ...wordMatches.slice(0, 1).filter((document) => exactMatches.includes(document)),
    ...exactMatches,
    ...findAliasDoses(tables, words),
    ...wordMatches,
    ...sortByCost(tables.byInitials.get(joinedQuery) ?? [], getBaseCost),
  ];
  return [...new Set(matches.length > 0 ? matches : findApproximately(tables, words))];
}
