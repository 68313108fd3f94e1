import { normalizeNumberText } from '../../game/quantity';

export const MAX_EXPRESSION_LENGTH = 300;

export type ExpressionErrorKind =
  'incomplete' | 'invalid' | 'divisionByZero' | 'tooLong' | 'tooLarge';

export class ExpressionError extends Error {
  readonly kind: ExpressionErrorKind;

  constructor(kind: ExpressionErrorKind, message: string) {
    super(message);
    this.name = 'ExpressionError';
    this.kind = kind;
  }
}

export interface Token {
  /** A plain decimal number, an ASCII operator, a parenthesis or a suffix letter. */
  text: string;
  isNumber: boolean;
}

const OPERATOR_ALIASES: Record<string, string> = { '×': '*', x: '*', '÷': '/', '−': '-', '–': '-' };
/** A number with its group separators, or any other single character. */
const TOKEN_PATTERN = /[\d.](?:[\d.,]| (?=\d{3}(?!\d)))*|\S/g;

function createToken(text: string): Token {
  if (!/^[\d.]/.test(text)) return { text: OPERATOR_ALIASES[text] ?? text, isNumber: false };
  const numberText = normalizeNumberText(text);
  if (numberText === null) {
    throw new ExpressionError('invalid', `"${text}" is not a number`);
  }
  return { text: numberText, isNumber: true };
}

export function tokenizeExpression(text: string): Token[] {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    throw new ExpressionError(
      'tooLong',
      `text.length is ${text.length}; the limit is ${MAX_EXPRESSION_LENGTH}`,
    );
  }
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/=\s*$/, '');
  return (normalizedText.match(TOKEN_PATTERN) ?? []).map(createToken);
}
