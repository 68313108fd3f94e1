import { formatNumber, parseQuantity } from '../../game/quantity';

export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

interface ParsedNumber {
  /** Null for empty or invalid text. */
  value: number | null;
  error: string | null;
}

/** The state of one `NumberField`. */
export interface NumberInput extends ParsedNumber {
  /** Unique within a `NumberForm`. */
  label: string;
  range: NumberRange;
  text: string;
  onChangeText: (text: string) => void;
}

/** Whether no value of `range` needs k, m or b. */
export function isSmallRange({ max }: NumberRange): boolean {
  return max < 1000;
}

export function parseNumberInput(text: string, { min, max, isInteger }: NumberRange): ParsedNumber {
  if (text.trim() === '') return { value: null, error: null };
  const value = parseQuantity(text);
  if (value === null || value < min || value > max) {
    const rangeText = `${formatNumber(min, 2)} to ${formatNumber(max)}`;
    return { value: null, error: `Enter ${value === null ? 'a number from ' : ''}${rangeText}` };
  }
  if (isInteger && !Number.isInteger(value)) return { value: null, error: 'Enter a whole number' };
  return { value, error: null };
}

export function createNumberInput(input: Omit<NumberInput, keyof ParsedNumber>): NumberInput {
  return { ...input, ...parseNumberInput(input.text, input.range) };
}
