import type { ItemDocument } from './itemDocument';
import type { QueryTerm } from './queryTerms';

/** The item with the lowest total ranks first. */
export const COSTS = {
  unmatchedWord: 10,
  unmatchedBracketWord: 4,
  unmatchedFirstWord: 2,
  wordOutOfOrder: 5,
  typo: 4,
  prefix: 3,
  synonym: 2,
  withoutAlias: 1.5,
  /** Negative, so that the full potion precedes its smaller doses. */
  charge: -0.1,
  nameCharacter: 0.01,
};

/** The cost that orders items which match a query equally well. */
export function getBaseCost({ item, hasAlias, chargeCount }: ItemDocument): number {
  return (
    (hasAlias ? 0 : COSTS.withoutAlias) +
    Math.min(chargeCount, 10) * COSTS.charge +
    item.name.length * COSTS.nameCharacter
  );
}

function getWordCost({ text, synonyms }: QueryTerm, word: string): number {
  if (word === text) return 0;
  if (synonyms.includes(word)) return COSTS.synonym;
  return word.startsWith(text) ? COSTS.prefix : Infinity;
}

/** Assigns each term its cheapest unassigned word. Returns Infinity when a term matches none. */
export function getMatchCost(document: ItemDocument, terms: readonly QueryTerm[]): number {
  const { words, baseWordCount } = document;
  const matchedIndexes: number[] = [];
  let previousIndex = -1;
  let totalCost = 0;

  for (const term of terms) {
    let bestCost = Infinity;
    let bestIndex = -1;
    for (let index = 0; index < words.length; index++) {
      const orderCost = index < previousIndex ? COSTS.wordOutOfOrder : 0;
      const cost = getWordCost(term, words[index] ?? '') + orderCost;
      if (cost < bestCost && !matchedIndexes.includes(index)) {
        bestCost = cost;
        bestIndex = index;
      }
    }
    if (bestIndex < 0) return Infinity;
    matchedIndexes.push(bestIndex);
    previousIndex = bestIndex;
    totalCost += bestCost;
  }

  for (let index = 0; index < words.length; index++) {
    if (matchedIndexes.includes(index)) continue;
    totalCost += index < baseWordCount ? COSTS.unmatchedWord : COSTS.unmatchedBracketWord;
    if (index === 0) totalCost += COSTS.unmatchedFirstWord;
  }
  return totalCost + getBaseCost(document);
}
