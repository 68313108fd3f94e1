import type { Vocabulary } from '../vocabulary';
import { SLANG_WORDS } from './slangWords';

const MIN_CORRECTED_TERM_LENGTH = 3;
const MIN_SECOND_PART_LENGTH = 3;

/** One word of a query, with the item words that it may stand for. */
export interface QueryTerm {
  /** Matches each word that starts with it. */
  text: string;
  /** Whole words: the meanings of slang, a singular, or corrections of a typo. */
  synonyms: readonly string[];
}

export function createQueryTerm(text: string, vocabulary: Vocabulary): QueryTerm {
  const synonyms = SLANG_WORDS.get(text) ?? [];
  if (text.length < 3 || !text.endsWith('s')) return { text, synonyms };
  const singular = text.slice(0, -1);
  const singularWords = [singular, ...(SLANG_WORDS.get(singular) ?? [])];
  return { text, synonyms: [...synonyms, ...singularWords.filter(vocabulary.hasWord)] };
}

export function isKnownTerm({ text, synonyms }: QueryTerm, vocabulary: Vocabulary): boolean {
  return synonyms.length > 0 || vocabulary.hasPrefix(text);
}

export function addCorrections(term: QueryTerm, vocabulary: Vocabulary): QueryTerm {
  if (term.text.length < MIN_CORRECTED_TERM_LENGTH) return term;
  return { ...term, synonyms: [...term.synonyms, ...vocabulary.getCorrections(term.text)] };
}

/** Separates a dose from the word before it: `brew3` gives `brew` and `3`. */
export function splitTrailingDose(words: readonly string[]): string[] {
  const match = /^([a-z]{3,})(\d)$/.exec(words.at(-1) ?? '');
  return match ? [...words.slice(0, -1), ...match.slice(1)] : [...words];
}

/** Joins neighbours that form one item word: `plate` and `body` give `platebody`. */
export function joinCompoundWords(words: readonly string[], vocabulary: Vocabulary): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const compound = `${joinedWords.at(-1) ?? ''}${word}`;
    if (joinedWords.length > 0 && vocabulary.hasWord(compound)) joinedWords.splice(-1, 1, compound);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** Each way to read `word` as two words: `tbuck` gives `t` and `buck`, `tb` and `uck`, and so on. */
export function getWordSplits(word: string): [string, string][] {
  return Array.from({ length: word.length - MIN_SECOND_PART_LENGTH }, (_, index) => [
    word.slice(0, index + 1),
    word.slice(index + 1),
  ]);
}
