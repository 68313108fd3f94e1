export const BACKSPACE_KEY = 'backspace';
export const CLEAR_KEY = 'C';
export const EQUALS_KEY = '=';

const OPERATORS = ['+', '−', '×', '÷'];
const SUFFIXES = ['k', 'm', 'b'];

/** Whether `key` continues from the previous result instead of starting a new sum. */
export function isContinuationKey(key: string): boolean {
  return OPERATORS.includes(key) || SUFFIXES.includes(key) || key === BACKSPACE_KEY;
}

/** Applies one key. A key that cannot follow the expression is ignored. */
export function editExpression(expression: string, key: string): string {
  if (key === CLEAR_KEY) return '';
  if (key === BACKSPACE_KEY) return expression.slice(0, -1);

  const endsWithValue = /[\d.)kmb]$/.test(expression);
  if (OPERATORS.includes(key)) {
    if (endsWithValue || (key === '−' && !/[+−]$/.test(expression))) return expression + key;
    // A second operator replaces the first.
    const leftOperand = expression.replace(/[+−×÷]+$/, '');
    return /[\d.)kmb]$/.test(leftOperand) ? leftOperand + key : expression;
  }
  if (SUFFIXES.includes(key)) return /[\d)]\.?$/.test(expression) ? expression + key : expression;
  if (key === ')') {
    const hasOpenParenthesis = expression.split('(').length > expression.split(')').length;
    return hasOpenParenthesis && endsWithValue ? expression + key : expression;
  }
  if (key === '(') return expression + key;

  const prefix = /[)kmb]$/.test(expression) ? `${expression}×` : expression;
  if (key !== '.') return prefix + key;
  if (/\.\d*$/.test(prefix)) return prefix;
  return /\d$/.test(prefix) ? `${prefix}.` : `${prefix}0.`;
}
