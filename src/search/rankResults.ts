import { MAX_QUERY_LENGTH, normalizeSearchText } from '../features/search/normalizeSearchText';
import type { SearchResult } from './SearchResult';

const MATCH_TIERS = { exactName: 0, nameStart: 1, wordStarts: 2, other: 3 };
/** Lets the best result of another source overtake the second and third of one source. */
const POSITION_PENALTY = 0.6;
const LOOKUP_RANK = MATCH_TIERS.other + POSITION_PENALTY / 2;

function getMatchTier(name: string, query: string): number {
  if (name === query) return MATCH_TIERS.exactName;
  if (name.startsWith(query)) return MATCH_TIERS.nameStart;
  const hasAllWords = query.split(' ').every((term) => ` ${name}`.includes(` ${term}`));
  return hasAllWords ? MATCH_TIERS.wordStarts : MATCH_TIERS.other;
}

/**
 * Merges the results of all sources by how closely each name matches `text`. Each source keeps its
 * own order, and an earlier list wins a tie. `lookups` follow the matches by name.
 */
export function rankResults(
  resultLists: readonly SearchResult[][],
  text: string,
  lookups: readonly SearchResult[] = [],
): SearchResult[] {
  const query = normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH));
  return resultLists
    .flatMap((results) => {
      const tiers = results.map(({ title, aliases = [] }) =>
        Math.min(
          ...[title, ...aliases].map((name) => getMatchTier(normalizeSearchText(name), query)),
        ),
      );
      // A source that ranks a result above a literal match knows a better one, such as its slang name.
      return results.map((result, index) => ({
        result,
        rank: Math.min(...tiers.slice(index)) + index * POSITION_PENALTY,
      }));
    })
    .concat(lookups.map((result) => ({ result, rank: LOOKUP_RANK })))
    .sort((first, second) => first.rank - second.rank)
    .map(({ result }) => result);
}
