import { formatShortCoins } from '../../../src/tools/prices/formatCoins';

test.each([
  [9_999_999, '9,999,999'],
  [14_600_000, '14.6m'],
  [1_011_984_676, '1.012b'],
  [-1_005_758_611, '−1.006b'],
])('formatShortCoins formats %d as %s', (value, expectedText) => {
  expect(formatShortCoins(value)).toBe(expectedText);
});
