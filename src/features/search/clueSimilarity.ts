import { TEXT_BOUNDARY, type ClueDocument } from './clueDocument';

const NGRAM_LENGTH = 3;
/** Players usually type the first words, so n-grams near the start of a text count this much more. */
const START_WEIGHT = 0.25;
const START_MARGIN_LENGTH = 3;
/** An n-gram that only the solution has counts this much. */
const SOLUTION_WEIGHT = 0.6;

/**
 * Creates a function that scores a document by the share of `compactQuery`'s n-grams that it
 * contains: 0 for none, and 1 or more for all. A typo costs only the n-grams that overlap it.
 */
export function createSimilarityScorer(compactQuery: string): (document: ClueDocument) => number {
  const boundedQuery = TEXT_BOUNDARY + compactQuery;
  const ngrams = Array.from({ length: boundedQuery.length - NGRAM_LENGTH + 1 }, (_, index) =>
    boundedQuery.slice(index, index + NGRAM_LENGTH),
  );
  const startLength = boundedQuery.length + START_MARGIN_LENGTH;

  return ({ compactTexts, compactSolution }) => {
    let score = 0;
    for (const ngram of ngrams) {
      const index = compactTexts.indexOf(ngram);
      if (index >= 0) score += index + NGRAM_LENGTH <= startLength ? 1 + START_WEIGHT : 1;
      else if (compactSolution.includes(ngram)) score += SOLUTION_WEIGHT;
    }
    return score / ngrams.length;
  };
}
