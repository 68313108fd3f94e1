import * as fc from 'fast-check';
import { calculate, formatResult } from '../../../src/tools/calculator/calculation';
import { editExpression } from '../../../src/tools/calculator/editExpression';
import { evaluateExpression } from '../../../src/tools/calculator/evaluateExpression';

const PROPERTY_OPTIONS = { seed: 4151, numRuns: 1000 };

test.each([
  ['0.1+0.2', 0.3],
  ['2+3×4', 14],
  ['(2+3)*4', 20],
  ['10−2−3', 5],
  ['100/5/2', 10],
  ['-3×-2', 6],
  ['−(2+3)', -5],
  ['1÷3×3', 1],
  ['4.1m', 4_100_000],
  ['1.2345k', 1234.5],
  ['2.5M - 340K', 2_160_000],
  ['1b/1k', 1_000_000],
  ['(1+2)k', 3000],
  ['2(3+4)', 14],
  ['2×(3+4', 14],
  ['1,234,567 + 1 000', 1_235_567],
  ['1,5m', 1_500_000],
  ['3 x 4 =', 12],
  ['0×−1', 0],
])('%s is %d', (text, expected) => {
  expect(evaluateExpression(text)).toBe(expected);
});

test.each([
  ['1÷0', 'divisionByZero'],
  ['1÷(2−2)', 'divisionByZero'],
  ['', 'incomplete'],
  ['12+', 'incomplete'],
  ['1..2', 'invalid'],
  ['1 2', 'invalid'],
  ['2)', 'invalid'],
  ['process.exit()', 'invalid'],
  ['1'.repeat(100_000), 'tooLong'],
  ['1b×'.repeat(40) + '1', 'tooLarge'],
])('invalid input %# gives its error kind', (text, kind) => {
  expect(calculate(text).error.kind).toBe(kind);
});

test.each([
  [1_234_567.5, '1,234,567.5'],
  [1 / 3, '0.333333333333'],
  [-0.0000001, '−0.0000001'],
  [2_149_000_000_001, '2,149,000,000,001'],
  [1e21, '1.000000e+21'],
])('formats the result %d as %s', (value, expected) => {
  expect(formatResult(value)).toBe(expected);
});

test('sums and products of integers agree with BigInt', async () => {
  const operand = fc.integer({ min: -1_000_000, max: 1_000_000 });
  await fc.assert(
    fc.property(operand, operand, operand, (first, second, third) => {
      const expected = Number(BigInt(first) - BigInt(second) * BigInt(third));
      expect(evaluateExpression(`${first} - ${second} × ${third}`)).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives a finite result or a message', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,+-*/()kmb ') }),
  );
  await fc.assert(
    fc.property(text, (expression) => {
      const { result, error } = calculate(expression);
      expect(Number.isFinite(result) || error.message.length > 0).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of keys produces an invalid expression', async () => {
  const keys = fc.array(fc.constantFrom(...'0123456789.+−×÷()kmb', '00', 'backspace'), {
    maxLength: 30,
    size: 'max',
  });
  await fc.assert(
    fc.property(keys, (pressedKeys) => {
      const expression = pressedKeys.reduce((text, key) => editExpression(text, key), '');
      expect(calculate(expression).error?.kind).not.toBe('invalid');
    }),
    PROPERTY_OPTIONS,
  );
});
