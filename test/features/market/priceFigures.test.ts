import {
  getHighAlchProfit,
  getMargin,
  getMarginAfterTax,
  isPriceStale,
} from '../../../src/features/market/priceFigures';
import { createPrice, WHIP_ID } from '../../support/prices';

const HOUR_MS = 3_600_000;
const WHIP = { id: WHIP_ID, name: 'Whip', isMembers: true, buyLimit: 70, highAlchValue: 72_000 };

test('a positive margin can be a loss after tax', () => {
  const price = createPrice(1_010_000, 1_000_000);

  expect([getMargin(price), getMarginAfterTax(WHIP_ID, price)]).toEqual([10_000, -10_200]);
});

test('a margin between prices above 32 bits is exact', () => {
  expect(getMargin(createPrice(8_200_000_000, 8_121_333_333))).toBe(78_666_667);
});

test('an item with one side missing has no margin', () => {
  const price = { ...createPrice(100, 90), low: null, lowTimeMs: null };

  expect([getMargin(price), getMarginAfterTax(WHIP_ID, price)]).toEqual([null, null]);
});

test('the high alch profit subtracts the item and one nature rune', () => {
  expect(getHighAlchProfit(WHIP, createPrice(70_000, 69_000), 150)).toBe(1850);
});

test('the high alch profit is missing without a nature rune price', () => {
  expect(getHighAlchProfit(WHIP, createPrice(70_000, 69_000), null)).toBeNull();
});

test.each([
  [HOUR_MS, false],
  [HOUR_MS + 1, true],
])('at an age of %d ms, isPriceStale is %s', (ageMs, isStale) => {
  expect(isPriceStale(0, ageMs)).toBe(isStale);
});
