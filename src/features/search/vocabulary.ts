import SearchableMap from 'minisearch/SearchableMap';

const MIN_TERM_LENGTH_FOR_TWO_EDITS = 6;
/** No word is this long, and the cost of a fuzzy lookup grows with the length of the term. */
const MAX_CORRECTED_TERM_LENGTH = 24;

/** The distinct words of a search index. */
export interface Vocabulary {
  add: (word: string) => void;
  hasWord: (term: string) => boolean;
  hasPrefix: (term: string) => boolean;
  getCompletions: (prefix: string) => string[];
  /**
   * The words one typo from `term`, where swapping two neighbouring letters is one typo. For a long
   * term that has none, the words two edits from it.
   */
  getCorrections: (term: string) => string[];
}

function getTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

export function createVocabulary(): Vocabulary {
  const words = new SearchableMap<true>();
  // Most added words are repeats, and a set finds those much faster than the prefix tree.
  const knownWords = new Set<string>();
  return {
    add(word) {
      if (knownWords.has(word)) return;
      knownWords.add(word);
      words.set(word, true);
    },
    hasWord: (term) => knownWords.has(term),
    hasPrefix: (term) => !words.atPrefix(term).keys().next().done,
    getCompletions: (prefix) => [...words.atPrefix(prefix).keys()],
    getCorrections(term) {
      if (term.length > MAX_CORRECTED_TERM_LENGTH) return [];
      const corrections = [
        ...getTranspositions(term).filter((word) => knownWords.has(word)),
        ...words.fuzzyGet(term, 1).keys(),
      ];
      if (corrections.length > 0 || term.length < MIN_TERM_LENGTH_FOR_TWO_EDITS) return corrections;
      return [...words.fuzzyGet(term, 2).keys()];
    },
  };
}
