import * as fc from 'fast-check';
import { editNumberText } from '../../../src/features/numberEntry/editNumberText';
import { parseNumberInput } from '../../../src/features/numberEntry/numberInput';
import { formatNumber, formatQuantity } from '../../../src/game/quantity';

const XP_RANGE = { min: 0, max: 200_000_000 };
const LEVEL_RANGE = { min: 1, max: 99, isInteger: true };

describe('parseNumberInput', () => {
  test.each([
    ['4.1m', 4_100_000],
    ['1.2345k', 1234.5],
    ['1,234,567', 1_234_567],
    ['1 234 567', 1_234_567],
    ['13M', 13_000_000],
    [' 5 k ', 5000],
    ['1,5m', 1_500_000],
    ['0.2b', 200_000_000],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseNumberInput(text, XP_RANGE)).toEqual({ value, error: null });
  });

  test.each(['', '   '])('treats "%s" as empty, not as an error', (text) => {
    expect(parseNumberInput(text, LEVEL_RANGE)).toEqual({ value: null, error: null });
  });

  test.each([
    ['100', 'Enter 1 to 99'],
    ['0', 'Enter 1 to 99'],
    ['50.5', 'Enter a whole number'],
    ...['-5', '🐉', 'שלום', '<b>7</b>'].map((text) => [text, 'Enter a number from 1 to 99']),
  ])('rejects level "%s" with "%s"', (text, error) => {
    expect(parseNumberInput(text, LEVEL_RANGE)).toEqual({ value: null, error });
  });

  test('rejects a paste of 100,000 digits', () => {
    expect(parseNumberInput('9'.repeat(100_000), XP_RANGE).error).toBe(
      'Enter a number from 0 to 200,000,000',
    );
  });

  test('reads back every formatted XP amount', async () => {
    await fc.assert(
      fc.property(fc.integer(XP_RANGE), (xp) => {
        expect(parseNumberInput(formatNumber(xp), XP_RANGE).value).toBe(xp);
      }),
      { seed: 7 },
    );
  });

  test('gives any other text either a value or an error', async () => {
    const textArbitrary = fc
      .string({ unit: fc.constantFrom(...'0159.,kmb- e') })
      .filter((text) => text.trim() !== '');
    await fc.assert(
      fc.property(textArbitrary, (text) => {
        const { value, error } = parseNumberInput(text, XP_RANGE);

        expect(Number.isFinite(value)).toBe(error === null);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

test('999,999 is shortened to 1m, not 1000k', () => {
  expect(formatQuantity(999_999)).toBe('1m');
});

describe('editNumberText', () => {
  test.each([
    ['7', '0', '70'],
    ['4.1', 'm', '4.1m'],
    ['5k', 'm', '5m'],
    ['5k', '0', '5k'],
    ['', 'k', ''],
    ['4.1', '.', '4.1'],
    ['70', 'backspace', '7'],
  ])('"%s" and key %s give "%s"', (text, key, expectedText) => {
    expect(editNumberText(text, key, false)).toBe(expectedText);
  });

  test.each([
    ['7', '7'],
    ['backspace', ''],
  ])('key %s replaces selected text with "%s"', (key, expectedText) => {
    expect(editNumberText('1,154', key, true)).toBe(expectedText);
  });
});
