/** The Grand Exchange takes one coin in 50 from the seller: 2%. */
const COINS_PER_TAX_COIN = 50;
export const MAX_SALE_TAX = 5_000_000;
export const BOND_ITEM_ID = 13190;

/** The prices API has no exemption flag. See https://oldschool.runescape.wiki/w/Grand_Exchange. */
const EXEMPT_ITEM_IDS = new Set(
  Object.values({
    bond: [BOND_ITEM_ID],
    energyPotions: [3008, 3010, 3012, 3014],
    ammunitionAndRunes: [558, 806, 807, 808, 882, 884, 886],
    food: [315, 329, 347, 351, 355, 361, 365, 379, 1891, 2140, 2142, 2309, 2327],
    teleports: [2552, 3853, 8007, 8008, 8009, 8010, 8011, 8013, 28790, 28824],
    tools: [233, 952, 1733, 1735, 1755, 1785, 2347, 5325, 5329, 5331, 5341, 5343, 8794],
  }).flat(),
);

export function isTaxExempt(itemId: number): boolean {
  return EXEMPT_ITEM_IDS.has(itemId);
}

/** The tax on selling one item at `price`. */
export function getSaleTax(itemId: number, price: number): number {
  if (isTaxExempt(itemId)) return 0;
  return Math.min(Math.floor(price / COINS_PER_TAX_COIN), MAX_SALE_TAX);
}

/** The lowest sale price that leaves `cost` after tax. */
export function getBreakEvenPrice(itemId: number, cost: number): number {
  if (isTaxExempt(itemId)) return cost;
  // Of each 50 coins of the price, 49 cover the cost; the last coin of the cost needs no tax coin.
  const tax = Math.floor(Math.max(cost - 1, 0) / (COINS_PER_TAX_COIN - 1));
  return cost + Math.min(tax, MAX_SALE_TAX);
}
