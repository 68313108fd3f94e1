import MiniSearch, { type Query, type SearchOptions, type SearchResult } from 'minisearch';
import { createVocabulary, type Vocabulary } from './vocabulary';

const MIN_FUZZY_TERM_LENGTH = 4;

/** `id` is the document's array index. Each field holds the output of `normalizeSearchText`. */
type WordDocument<Field extends string> = { id: number } & Record<Field, string>;

export interface WordIndex<Field extends string> {
  vocabulary: Vocabulary;
  add: (document: WordDocument<Field>) => void;
  /** By default a result matches all `terms`; `options` can set `combineWith` and `boost`. */
  search: (terms: readonly string[], options?: SearchOptions) => SearchResult[];
}

/**
 * A MiniSearch index that matches each term as a word prefix. Fuzzy matching is slow and adds wrong
 * results, so it applies only to a term that is no prefix of any indexed word.
 */
export function createWordIndex<Field extends string>(fields: Field[]): WordIndex<Field> {
  const vocabulary = createVocabulary();
  const index = new MiniSearch<WordDocument<Field>>({
    fields,
    tokenize: (text) => text.split(' '),
    processTerm(word) {
      if (word !== '') vocabulary.add(word);
      return word;
    },
    searchOptions: { processTerm: (term) => term, prefix: true, combineWith: 'AND' },
  });

  function createTermQuery(term: string): Query {
    if (term.length < MIN_FUZZY_TERM_LENGTH || vocabulary.hasPrefix(term)) return term;
    return { combineWith: 'OR', prefix: false, queries: vocabulary.getCorrections(term) };
  }

  return {
    vocabulary,
    add: (document) => index.add(document),
    search: (terms, options) => index.search({ queries: terms.map(createTermQuery) }, options),
  };
}
