import deleteIcon from '@iconify-icons/lucide/delete';
import type { KeypadKey } from '../../ui/Keypad';

const BACKSPACE: KeypadKey = { value: 'Backspace', icon: deleteIcon, kind: 'operator' };
const HOURS: KeypadKey = { value: 'h', label: 'Hours', kind: 'operator' };
const MINUTES: KeypadKey = { value: 'm', label: 'Minutes', kind: 'operator' };
const SECONDS: KeypadKey = { value: 's', label: 'Seconds', kind: 'operator' };
const COLON: KeypadKey = { value: ':', label: 'Colon', kind: 'operator' };

function createDigitKeys(digits: string): KeypadKey[] {
  return [...digits].map((value) => ({ value }));
}

export const TALL_KEYPAD = [
  [...createDigitKeys('123'), HOURS],
  [...createDigitKeys('456'), MINUTES],
  [...createDigitKeys('789'), SECONDS],
  [COLON, { value: '0', span: 2 }, BACKSPACE],
];

/** Three rows. A window passes its submit key as `extraKey`. */
export function createWideKeypad(extraKey = COLON): KeypadKey[][] {
  return [
    [...createDigitKeys('123'), HOURS, BACKSPACE],
    [...createDigitKeys('456'), MINUTES, SECONDS],
    [...createDigitKeys('7890'), extraKey],
  ];
}

export function applyDurationKey(text: string, keyValue: string): string {
  if (keyValue === BACKSPACE.value) return text.slice(0, -1).trimEnd();
  const isDigitAfterUnit = /\d/.test(keyValue) && /[a-z]$/i.test(text);
  return isDigitAfterUnit ? `${text} ${keyValue}` : text + keyValue;
}
