import deleteIcon from '@iconify-icons/lucide/delete';
import type { ReactNode } from 'react';
import { Keypad, type KeypadKey } from '../../../ui/Keypad';
import { createStylesHook, SPACING } from '../../../ui/theme';

const MAX_DIGIT_COUNT = 8;
const COLUMN_COUNT = 4;

const BACKSPACE_KEY: KeypadKey = { value: 'Backspace', icon: deleteIcon, kind: 'operator' };
const CLEAR_KEY: KeypadKey = { value: 'C', label: 'Clear digits', kind: 'operator' };

const KEY_ROWS: KeypadKey[][] = [
  [{ value: '1' }, { value: '2' }, { value: '3' }, BACKSPACE_KEY],
  [{ value: '4' }, { value: '5' }, { value: '6' }, CLEAR_KEY],
  [{ value: '7' }, { value: '8' }, { value: '9' }, { value: '0' }],
];

interface CoordinateKeypadProps {
  digits: string;
  onChange: (digits: string) => void;
}

export function CoordinateKeypad({ digits, onChange }: CoordinateKeypadProps): ReactNode {
  function pressKey(key: string): void {
    if (key === BACKSPACE_KEY.value) onChange(digits.slice(0, -1));
    else if (key === CLEAR_KEY.value) onChange('');
    else onChange((digits + key).slice(0, MAX_DIGIT_COUNT));
  }
  return <Keypad rows={KEY_ROWS} onPressKey={pressKey} style={useStyles().keypad} />;
}

const useStyles = createStylesHook(({ touchSize }) => ({
  keypad: {
    width: touchSize * COLUMN_COUNT,
    maxHeight: touchSize * COLUMN_COUNT,
    marginLeft: SPACING.xs + 2,
    marginTop: 2,
    marginBottom: SPACING.xs,
  },
}));
