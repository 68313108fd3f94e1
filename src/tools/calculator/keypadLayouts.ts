import deleteIcon from '@iconify-icons/lucide/delete';
import type { KeypadKey } from '../../ui/Keypad';
import { BACKSPACE_KEY, CLEAR_KEY, EQUALS_KEY } from './editExpression';

const OPERATOR_LABELS: Record<string, string> = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divided by',
  '(': 'Open bracket',
  ')': 'Close bracket',
  k: 'Thousand',
  m: 'Million',
  b: 'Billion',
  [CLEAR_KEY]: 'Clear',
};

function createKey(value: string): KeypadKey {
  if (value === EQUALS_KEY) return { value, label: 'Equals', kind: 'primary' };
  if (value === BACKSPACE_KEY)
    return { value, label: 'Backspace', icon: deleteIcon, kind: 'operator' };
  const label = OPERATOR_LABELS[value];
  return label === undefined ? { value } : { value, label, kind: 'operator' };
}

function createLayout(rows: string[]): KeypadKey[][] {
  return rows.map((row) => row.split(' ').map(createKey));
}

export const TALL_KEYPAD = createLayout([
  'C ( ) backspace',
  'k m b ÷',
  '7 8 9 ×',
  '4 5 6 −',
  '1 2 3 +',
  '0 00 . =',
]);

export const WIDE_KEYPAD = createLayout([
  '7 8 9 ÷ k backspace',
  '4 5 6 × m C',
  '1 2 3 − b (',
  '0 00 . + = )',
]);
