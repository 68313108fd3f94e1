import type SearchableMap from 'minisearch/SearchableMap';
import type { WordIndex } from '../wordIndex';
import type { ItemDocument, NamedItem } from './itemDocument';
import { getBaseCost, getMatchCost } from './matchCost';
import { createQueryTerm, isKnownTerm, type QueryTerm } from './queryTerms';

export interface ItemTables<Item extends NamedItem> {
  /** By the ids of `wordIndex`. */
  documents: ItemDocument<Item>[];
  wordIndex: WordIndex<'name'>;
  /** By name and by alias, without spaces or punctuation. */
  byJoinedName: SearchableMap<ItemDocument<Item>[]>;
  byInitials: Map<string, ItemDocument<Item>[]>;
}

export interface ItemMatch<Item extends NamedItem> {
  document: ItemDocument<Item>;
  cost: number;
}

/** For documents that all match a query equally well. */
export function createMatches<Item extends NamedItem>(
  documents: readonly ItemDocument<Item>[] = [],
): ItemMatch<Item>[] {
  return documents.map((document) => ({ document, cost: getBaseCost(document) }));
}

export function sortMatches<Item extends NamedItem>(
  matches: ItemMatch<Item>[],
): ItemDocument<Item>[] {
  return matches.sort((first, second) => first.cost - second.cost).map(({ document }) => document);
}

/**
 * MiniSearch supplies the candidates for the longest term only, and the ranking checks the others.
 * A short term such as the `d` of `d scim` would otherwise score hundreds of items for nothing.
 */
export function matchTerms<Item extends NamedItem>(
  { documents, wordIndex }: ItemTables<Item>,
  terms: readonly QueryTerm[],
): ItemMatch<Item>[] {
  const { vocabulary } = wordIndex;
  if (!terms.every((term) => isKnownTerm(term, vocabulary))) return [];
  const { text, synonyms } = terms.reduce((longestTerm, term) =>
    term.text.length >= longestTerm.text.length ? term : longestTerm,
  );
  return wordIndex
    .search([text, ...synonyms].filter(vocabulary.hasPrefix), { combineWith: 'OR' })
    .flatMap(({ id }) => documents[id as number] ?? [])
    .map((document) => ({ document, cost: getMatchCost(document, terms) }))
    .filter(({ cost }) => cost < Infinity);
}

export function matchWords<Item extends NamedItem>(
  tables: ItemTables<Item>,
  words: readonly string[],
): ItemMatch<Item>[] {
  const terms = words.map((word) => createQueryTerm(word, tables.wordIndex.vocabulary));
  return matchTerms(tables, terms);
}
