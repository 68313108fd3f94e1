import Big from 'big.js';
import { groupDigits } from '../../game/quantity';
import { evaluateExpression } from './evaluateExpression';
import {
  ExpressionError,
  MAX_EXPRESSION_LENGTH,
  tokenizeExpression,
  type ExpressionErrorKind,
} from './tokenizeExpression';

const DISPLAYED_SIGNIFICANT_DIGITS = 12;
/** Leaves room for the player to continue the sum. */
const MAX_CARRIED_EXPRESSION_LENGTH = MAX_EXPRESSION_LENGTH / 2;
const MAX_PLAIN_MAGNITUDE = Number.MAX_SAFE_INTEGER;

const ERROR_MESSAGES: Record<ExpressionErrorKind, string> = {
  incomplete: 'Finish the sum first',
  invalid: 'That isn’t a valid sum',
  divisionByZero: 'Can’t divide by zero',
  tooLong: `A sum can have up to ${MAX_EXPRESSION_LENGTH} characters`,
  tooLarge: 'That number is too large',
};

const KEYPAD_OPERATORS: Record<string, string> = { '*': '×', '/': '÷', '-': '−' };

type Calculation =
  | { result: number; error: null }
  | { result: null; error: { kind: ExpressionErrorKind; message: string } };

export function calculate(expression: string): Calculation {
  try {
    return { result: evaluateExpression(expression), error: null };
  } catch (error) {
    if (!(error instanceof ExpressionError)) throw error;
    return { result: null, error: { kind: error.kind, message: ERROR_MESSAGES[error.kind] } };
  }
}

/** `value` as keypad input, without exponent notation. */
export function toExpression(value: number): string {
  return new Big(value).toFixed().replace('-', '−');
}

/** The input that continues `expression`: its result, or the sum itself when the result is rounded. */
export function getContinuation(expression: string, result: number): string {
  const isExact =
    Number.isInteger(result) || Number(result.toPrecision(DISPLAYED_SIGNIFICANT_DIGITS)) === result;
  if (isExact || expression.length > MAX_CARRIED_EXPRESSION_LENGTH) return toExpression(result);
  const openCount = expression.split('(').length - expression.split(')').length;
  return `(${expression}${')'.repeat(openCount + 1)}`;
}

/** Rewrites keyboard input such as `2M * 1,000=` as `2m×1000`. Text with an error is kept. */
export function toKeypadNotation(text: string): string {
  const { error } = calculate(text);
  if (error !== null && error.kind !== 'incomplete') return text;
  return tokenizeExpression(text)
    .map((token) =>
      token.isNumber ? new Big(token.text).toFixed() : (KEYPAD_OPERATORS[token.text] ?? token.text),
    )
    .join('');
}

/** Adds thousands separators to each number, and spaces around each binary operator. */
export function formatExpression(expression: string): string {
  return expression
    .replace(/(\.?)(\d+)/g, (match, point: string, digits: string) =>
      point ? match : groupDigits(digits),
    )
    .replace(/([\d.)kmb])([+−×÷])/g, '$1 $2 ')
    .trimEnd();
}

export function formatResult(value: number): string {
  if (Math.abs(value) > MAX_PLAIN_MAGNITUDE) return value.toExponential(6).replace('-', '−');
  const integerDigitCount = String(Math.trunc(Math.abs(value))).length;
  const roundedValue = Number(
    value.toPrecision(Math.max(DISPLAYED_SIGNIFICANT_DIGITS, integerDigitCount + 1)),
  );
  return formatExpression(toExpression(roundedValue));
}
