import type { Clue } from '../../game/clue';
import { createChunkedTask } from './chunkedTask';
import { createClueDocument, TEXT_BOUNDARY, type ClueDocument } from './clueDocument';
import { createSimilarityScorer } from './clueSimilarity';
import { LEAD_INS, normalizeClueText, removeLeadIn, removeSpaces } from './clueText';
import { createCoordinateRanker, parseCoordinateQuery } from './coordinateQuery';
import { MAX_QUERY_LENGTH } from './normalizeSearchText';
import type { TextSearch } from './textSearch';
import { createWordIndex } from './wordIndex';

/** A clue has about five times the words of an item name. */
const CHUNK_SIZE = 30;
/** A shorter query occurs inside too many texts. */
const MIN_FRAGMENT_LENGTH = 3;
const MIN_APPROXIMATE_QUERY_LENGTH = 4;
/** These terms match most clues, which costs time and selects nothing. */
const MIN_TERM_LENGTH = 3;
const STOP_WORDS = new Set(['the', 'and', 'you', 'degrees', 'minutes']);
const MAX_TERM_COUNT = 8;
const MAX_CANDIDATE_COUNT = 40;
const MIN_SIMILARITY = 0.4;
/** Below this similarity the word index has probably missed the clue, as with joined words. */
const CONFIDENT_SIMILARITY = 0.7;
const MAX_SCANNED_QUERY_LENGTH = 24;
/** The weight of MiniSearch's relative score beside the similarity. */
const WORD_SCORE_WEIGHT = 0.3;

export interface ClueMatches {
  clues: Clue[];
  /** True when no clue contains the query, so that later matches can be far weaker than the first. */
  isApproximate: boolean;
}

export type ClueSearch = TextSearch<Clue> & { findMatches: (text: string) => ClueMatches };

interface ScoredDocument {
  document: ClueDocument;
  score: number;
}

/** Lists the clues whose rank is not null, lowest first. Equal ranks keep the content's order. */
function listByRank(
  documents: readonly ClueDocument[],
  getRank: (document: ClueDocument) => number | null,
): Clue[] {
  const cluesByRank: Clue[][] = [];
  for (const document of documents) {
    const rank = getRank(document);
    if (rank !== null) (cluesByRank[rank] ??= []).push(document.clue);
  }
  return cluesByRank.flat();
}

function findByCoordinates(documents: readonly ClueDocument[], query: string): Clue[] {
  const coordinateQuery = parseCoordinateQuery(query);
  if (coordinateQuery === null) return [];
  const getKeysRank = createCoordinateRanker(coordinateQuery);
  return listByRank(documents, ({ coordinateKeys }) => {
    if (coordinateKeys.length === 0) return null;
    const ranks = coordinateKeys.map(getKeysRank).filter((rank) => rank !== null);
    return ranks.length > 0 ? Math.min(...ranks) : null;
  });
}

/** Matches, in this order: a whole text, its start, its initials, a fragment, and the solution. */
function findLiterally(documents: readonly ClueDocument[], query: string): Clue[] {
  const compactQuery = removeSpaces(query);
  const start = TEXT_BOUNDARY + compactQuery;
  const wholeText = start + TEXT_BOUNDARY;
  const isFragment = compactQuery.length >= MIN_FRAGMENT_LENGTH;
  return listByRank(documents, ({ compactTexts, initials, compactSolution }) => {
    if (compactTexts.includes(start)) return compactTexts.includes(wholeText) ? 0 : 1;
    if (initials.includes(start)) return initials.includes(wholeText) ? 2 : 3;
    if (!isFragment) return null;
    if (compactTexts.includes(compactQuery)) return 4;
    return compactSolution.includes(compactQuery) ? 5 : null;
  });
}

/** The first words of a lead-in name only the type of the clue. */
function findByLeadIn(documents: readonly ClueDocument[], query: string): Clue[] {
  const leadIn = LEAD_INS.find(({ text }) => text.startsWith(query));
  return leadIn ? listByRank(documents, ({ clue }) => (clue.type === leadIn.type ? 0 : null)) : [];
}

/**
 * Creates the search over `clues`. It returns them best first, and none for an empty query. The
 * first of these steps that has results decides: coordinates, literal text, a lead-in, and
 * MiniSearch's candidates ordered by their similarity to the query.
 */
export function createClueSearch(clues: readonly Clue[]): ClueSearch {
  const documents: ClueDocument[] = [];
  const wordIndex = createWordIndex(['words', 'solutionWords']);
  const indexing = createChunkedTask(
    clues,
    (clue, id) => {
      const document = createClueDocument(clue);
      documents.push(document);
      wordIndex.add({ id, words: document.words, solutionWords: document.solutionWords });
    },
    CHUNK_SIZE,
  );

  /** The best documents that have any word of `query`, with scores from 0 to 1. */
  function findCandidates(query: string): ScoredDocument[] {
    const terms = query
      .split(' ')
      .filter((term) => term.length >= MIN_TERM_LENGTH && !STOP_WORDS.has(term))
      .slice(0, MAX_TERM_COUNT);
    const results = wordIndex.search(terms, { combineWith: 'OR', boost: { words: 3 } });
    const bestScore = results[0]?.score ?? 1;
    return results.slice(0, MAX_CANDIDATE_COUNT).flatMap(({ id, score }) => {
      const document = documents[id as number];
      return document ? { document, score: score / bestScore } : [];
    });
  }

  function findApproximately(query: string): Clue[] {
    const compactQuery = removeSpaces(query);
    if (compactQuery.length < MIN_APPROXIMATE_QUERY_LENGTH) return [];
    const getSimilarity = createSimilarityScorer(compactQuery);
    let matches = findCandidates(query).map(({ document, score }) => ({
      document,
      score: getSimilarity(document) + score * WORD_SCORE_WEIGHT,
    }));
    if (!matches.some(({ score }) => score >= CONFIDENT_SIMILARITY)) {
      const getStartSimilarity = createSimilarityScorer(
        compactQuery.slice(0, MAX_SCANNED_QUERY_LENGTH),
      );
      const scores = new Map(matches.map(({ document, score }) => [document, score]));
      matches = documents.map((document) => ({
        document,
        score: scores.get(document) ?? getStartSimilarity(document),
      }));
    }
    return matches
      .filter(({ score }) => score >= MIN_SIMILARITY)
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ document }) => document.clue);
  }

  function findMatches(text: string): ClueMatches {
    const query = removeLeadIn(normalizeClueText(text.slice(0, MAX_QUERY_LENGTH)));
    if (query === '') return { clues: [], isApproximate: false };
    indexing.complete();
    for (const findClues of [findByCoordinates, findLiterally, findByLeadIn]) {
      const matches = findClues(documents, query);
      if (matches.length > 0) return { clues: matches, isApproximate: false };
    }
    return { clues: findApproximately(query), isApproximate: true };
  }

  const searchClues = (text: string): Clue[] => findMatches(text).clues;
  return Object.assign(searchClues, { findMatches, warmUp: indexing.completeInChunks });
}
