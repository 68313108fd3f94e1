import { MAX_QUERY_LENGTH } from '../features/search/normalizeSearchText';
import { cleanPlayerName, getPlayerNameError } from '../game/playerName';
import { getWikiSearchUrl } from '../game/wikiUrls';
import { calculate, formatResult } from '../tools/calculator/calculation';
import type { SearchResult } from './SearchResult';

/** A digit followed by an operator or a suffix. A plain number is not a sum. */
const ARITHMETIC_PATTERN = /\d[\s)]*[-+*/×÷−xkmb(]/i;

export function getArithmeticResults(text: string): SearchResult[] {
  if (!ARITHMETIC_PATTERN.test(text)) return [];
  const { result, error } = calculate(text);
  if (error !== null && error.kind !== 'divisionByZero') return [];
  const title = error === null ? `= ${formatResult(result)}` : error.message;
  return [
    {
      title,
      isTitleFigure: error === null,
      subtitle: 'Open in Calculator',
      route: { toolId: 'calculator', params: { expression: text } },
      isTransient: true,
    },
  ];
}

/** The offers to look `text` up as a player and on the wiki. */
export function getLookupResults(text: string): SearchResult[] {
  // Cutting by code point keeps an emoji whole.
  const query = [...text.slice(0, 2 * MAX_QUERY_LENGTH)].slice(0, MAX_QUERY_LENGTH).join('');
  const wikiResult: SearchResult = {
    title: query,
    subtitle: 'Search the wiki',
    route: { toolId: 'wiki', params: { url: getWikiSearchUrl(query) } },
  };
  if (getPlayerNameError(query) !== null) return [wikiResult];
  const name = cleanPlayerName(query);
  return [
    {
      title: name,
      subtitle: 'Look up this player',
      route: { toolId: 'hiscores', params: { name } },
    },
    wikiResult,
  ];
}
