export const BACKSPACE_KEY = 'backspace';
export const MAX_NUMBER_TEXT_LENGTH = 24;

const SUFFIX_KEYS = ['k', 'm', 'b'];

/** Applies a keypad key. While `isSelected`, a digit replaces the text and backspace clears it. */
export function editNumberText(text: string, key: string, isSelected: boolean): string {
  if (key === BACKSPACE_KEY) return isSelected ? '' : text.slice(0, -1);

  const hasSuffix = SUFFIX_KEYS.includes(text.slice(-1).toLowerCase());
  const numberText = hasSuffix ? text.slice(0, -1) : text;
  if (SUFFIX_KEYS.includes(key)) return numberText === '' ? text : numberText + key;
  if (isSelected) return key;
  const isSecondPoint = key === '.' && text.includes('.');
  return hasSuffix || isSecondPoint || text.length >= MAX_NUMBER_TEXT_LENGTH ? text : text + key;
}
