import type SearchableMap from 'minisearch/SearchableMap';
import type { Vocabulary } from '../vocabulary';
import type { ItemDocument, NamedItem } from './itemDocument';
import { getBaseCost, getMatchCost } from './matchCost';
import { createQueryTerm, isKnownTerm, type QueryTerm } from './queryTerms';

export interface ItemTables<Item extends NamedItem> {
  vocabulary: Vocabulary;
  /** By each word of `vocabulary`. */
  byWord: Map<string, ItemDocument<Item>[]>;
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
 * The longest term supplies the candidates, and the ranking checks the others.
 * A short term such as the `d` of `d scim` would otherwise score hundreds of items for nothing.
 */
export function matchTerms<Item extends NamedItem>(
  { vocabulary, byWord }: ItemTables<Item>,
  terms: readonly QueryTerm[],
): ItemMatch<Item>[] {
  if (!terms.every((term) => isKnownTerm(term, vocabulary))) return [];
  const { text, synonyms } = terms.reduce((longestTerm, term) =>
    term.text.length >= longestTerm.text.length ? term : longestTerm,
  );
  // Among items of equal cost, the one with the rarer word comes first.
  const documentLists = [text, ...synonyms]
    .flatMap(vocabulary.getCompletions)
    .map((word) => byWord.get(word) ?? [])
    .sort((first, second) => first.length - second.length);
  return [...new Set(documentLists.flat())]
    .map((document) => ({ document, cost: getMatchCost(document, terms) }))
    .filter(({ cost }) => cost < Infinity);
}

export function matchWords<Item extends NamedItem>(
  tables: ItemTables<Item>,
  words: readonly string[],
): ItemMatch<Item>[] {
  const terms = words.map((word) => createQueryTerm(word, tables.vocabulary));
  return matchTerms(tables, terms);
}
