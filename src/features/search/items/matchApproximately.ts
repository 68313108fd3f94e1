import type { NamedItem } from './itemDocument';
import {
  createMatches,
  matchTerms,
  matchWords,
  type ItemMatch,
  type ItemTables,
} from './itemTables';
import { COSTS } from './matchCost';
import {
  addCorrections,
  createQueryTerm,
  getWordSplits,
  isKnownTerm,
  joinCompoundWords,
} from './queryTerms';

const MIN_FUZZY_NAME_LENGTH = 5;

type Matcher = <Item extends NamedItem>(
  tables: ItemTables<Item>,
  words: readonly string[],
) => ItemMatch<Item>[];

/** Missing spaces or an unfinished alias: `antivenom`, `tbo`. */
const matchJoinedPrefix: Matcher = ({ byJoinedName }, words) => {
  const joinedQuery = words.join('');
  const documents = [...byJoinedName.atPrefix(joinedQuery).values()].flat();
  return createMatches(documents).map(({ document, cost }) => {
    const isWholeName = document.words.slice(0, document.baseWordCount).join('') === joinedQuery;
    return { document, cost: isWholeName ? cost : cost + COSTS.prefix };
  });
};

/** A word that no item has: a typo (`abysal`), or alone a contraction of two words (`tbuck`). */
const matchUnknownWords: Matcher = (tables, words) => {
  const { vocabulary } = tables;
  const terms = words
    .map((word) => createQueryTerm(word, vocabulary))
    .map((term) => (isKnownTerm(term, vocabulary) ? term : addCorrections(term, vocabulary)));
  const splits = words.length === 1 ? words.flatMap(getWordSplits) : [];
  return [
    ...matchTerms(tables, terms).map((match) => ({ ...match, cost: match.cost + COSTS.typo })),
    ...splits.flatMap((split) => matchWords(tables, split)),
  ];
};

/** An extra space: `addy plate body`. */
const matchCompoundWords: Matcher = (tables, words) =>
  matchWords(tables, joinCompoundWords(words, tables.vocabulary));

/** A typo that starts another word: `nature runi`. */
const matchCorrectedWords: Matcher = (tables, words) => {
  const { vocabulary } = tables;
  const terms = words.map((word) => addCorrections(createQueryTerm(word, vocabulary), vocabulary));
  return matchTerms(tables, terms);
};

/** A typo in an alias, in a short word, or in place of a space. */
const matchCorrectedJoinedName: Matcher = ({ byJoinedName }, words) => {
  const joinedQuery = words.join('');
  if (joinedQuery.length < MIN_FUZZY_NAME_LENGTH) return [];
  const entries = [...byJoinedName.fuzzyGet(joinedQuery, 1).values()];
  return createMatches(entries.flatMap(([documents]) => documents));
};

const MATCHERS = [
  matchJoinedPrefix,
  matchUnknownWords,
  matchCompoundWords,
  matchCorrectedWords,
  matchCorrectedJoinedName,
];

/** For a query that matches nothing as typed: the matches of the first reading that has any. */
export const matchApproximately: Matcher = (tables, words) => {
  for (const matchReading of MATCHERS) {
    const matches = matchReading(tables, words);
    if (matches.length > 0) return matches;
  }
  return [];
};
