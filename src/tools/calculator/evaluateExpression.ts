import Big from 'big.js';
import { SUFFIX_EXPONENTS } from '../../game/quantity';
import { ExpressionError, tokenizeExpression, type Token } from './tokenizeExpression';

/** A separate constructor, so that its precision affects no other user of big.js. */
const Decimal = Big();
Decimal.DP = 36;
/** Bounds the cost of a long product. A result has at most 17 digits. */
const WORKING_SIGNIFICANT_DIGITS = 36;
/** Hides the remainder of a repeating quotient, so that 1 ÷ 3 × 3 is 1. */
const RESULT_SIGNIFICANT_DIGITS = 24;

/** A recursive-descent parser that evaluates while it reads. Each function consumes `tokens`. */
function readSum(tokens: Token[]): Big {
  let sum = readProduct(tokens);
  while (tokens[0]?.text === '+' || tokens[0]?.text === '-') {
    sum =
      tokens.shift()?.text === '+' ? sum.plus(readProduct(tokens)) : sum.minus(readProduct(tokens));
  }
  return sum;
}

function readProduct(tokens: Token[]): Big {
  let product = readFactor(tokens);
  for (;;) {
    const operator = tokens[0]?.text;
    // A parenthesis after a value multiplies it, as in 2(3+4).
    if (operator !== '*' && operator !== '/' && operator !== '(') return product;
    if (operator !== '(') tokens.shift();
    const factor = readFactor(tokens);
    if (operator === '/' && factor.eq(0))
      throw new ExpressionError('divisionByZero', 'Divisor is 0');
    product = operator === '/' ? product.div(factor) : product.times(factor);
    product = product.prec(WORKING_SIGNIFICANT_DIGITS);
  }
}

function readFactor(tokens: Token[]): Big {
  const token = tokens.shift();
  if (token === undefined)
    throw new ExpressionError('incomplete', 'Expression ends before an operand');
  if (token.text === '-') return readFactor(tokens).neg();
  if (token.text === '+') return readFactor(tokens);

  let value: Big;
  if (token.isNumber) {
    value = new Decimal(token.text);
  } else if (token.text === '(') {
    value = readSum(tokens);
    // Parentheses that are still open at the end close there.
    if (tokens[0]?.text === ')') tokens.shift();
  } else {
    throw new ExpressionError('invalid', `Expected an operand, got "${token.text}"`);
  }
  const exponent = SUFFIX_EXPONENTS[tokens[0]?.text ?? ''];
  if (exponent === undefined) return value;
  tokens.shift();
  return value.times(`1e${exponent}`);
}

/** Evaluates + − × ÷, parentheses and k/m/b in decimal arithmetic. Throws an `ExpressionError`. */
export function evaluateExpression(text: string): number {
  const tokens = tokenizeExpression(text);
  const value = readSum(tokens);
  if (tokens[0] !== undefined)
    throw new ExpressionError('invalid', `Unexpected token "${tokens[0].text}"`);
  const result = value.prec(RESULT_SIGNIFICANT_DIGITS).round(RESULT_SIGNIFICANT_DIGITS).toNumber();
  if (!Number.isFinite(result))
    throw new ExpressionError('tooLarge', 'Result exceeds Number.MAX_VALUE');
  // Adding 0 turns -0 into 0.
  return result + 0;
}
