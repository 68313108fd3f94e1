import * as fc from 'fast-check';
import { getBreakEvenPrice, getSaleTax } from '../../src/game/saleTax';

const WHIP_ID = 4151;
const BOND_ID = 13190;

test.each([
  [49, 0],
  [50, 1],
  [1_010_000, 20_200],
  [249_999_999, 4_999_999],
  [300_000_000, 5_000_000],
  [8_200_000_000, 5_000_000],
])('the tax on %d is %d', (price, expectedTax) => {
  expect(getSaleTax(WHIP_ID, price)).toBe(expectedTax);
});

test('an exempt item has no tax', () => {
  expect(getSaleTax(BOND_ID, 10_000_000)).toBe(0);
});

test('an item bought for 1,000,000 breaks even at 1,020,408', () => {
  expect(getBreakEvenPrice(WHIP_ID, 1_000_000)).toBe(1_020_408);
});

test('an exempt item breaks even at its cost', () => {
  expect(getBreakEvenPrice(BOND_ID, 10_000_000)).toBe(10_000_000);
});

test('the break-even price is the lowest price whose proceeds cover the cost', async () => {
  const getProceeds = (price: number) => price - getSaleTax(WHIP_ID, price);
  const costs = fc.oneof(
    fc.integer({ min: 1, max: 200 }),
    fc.integer({ min: 244_999_900, max: 245_000_100 }),
    fc.integer({ min: 1, max: 9_000_000_000 }),
  );
  await fc.assert(
    fc.property(costs, (cost) => {
      const price = getBreakEvenPrice(WHIP_ID, cost);
      expect(getProceeds(price)).toBe(cost);
      expect(getProceeds(price - 1)).toBeLessThan(cost);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
