export const MISSING_VALUE = '–';
const MINUS_SIGN = '−';
const MAX_QUANTITY_TEXT_LENGTH = 40;

export const SUFFIX_EXPONENTS: Record<string, number> = { k: 3, m: 6, b: 9, t: 12 };

/** Each format captures the integer digits, with any group separators, and the fraction digits. */
const NUMBER_FORMATS = [
  /^(\d*)(?:\.(\d*))?$/, // 1234.5
  /^([1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?$/, // 1,234,567.5
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?$/, // 1.234.567,5
  /^(\d+),(\d{1,2})$/, // 1,5
];

/** Converts a number with group separators or a decimal comma to the form `1234.5`. */
export function normalizeNumberText(text: string): string | null {
  if (!/\d/.test(text)) return null;
  for (const format of NUMBER_FORMATS) {
    const match = format.exec(text);
    if (match === null) continue;
    const [, integerPart = '', fractionPart = ''] = match;
    return `${integerPart.replace(/\D/g, '') || '0'}.${fractionPart || '0'}`;
  }
  return null;
}

/** Parses a non-negative number as players type it: `1,234,567`, `13M`, `5 k`, `1,5m`. */
export function parseQuantity(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_QUANTITY_TEXT_LENGTH) return null;
  const lowerCaseText = trimmedText.normalize('NFKC').toLowerCase();
  const exponent = SUFFIX_EXPONENTS[lowerCaseText.slice(-1)];
  const numberText = normalizeNumberText(
    exponent === undefined ? lowerCaseText : lowerCaseText.slice(0, -1).trim(),
  );
  // Exponent notation scales in decimal; 4.1 * 1e6 would give 4099999.9999999995.
  return numberText === null ? null : Number(`${numberText}e${exponent ?? 0}`);
}

/** Inserts a comma between each three digits. `Intl.NumberFormat` is much slower in Hermes. */
export function groupDigits(digits: string): string {
  let groupedText = digits.slice(0, digits.length % 3 || 3);
  for (let index = digits.length % 3 || 3; index < digits.length; index += 3) {
    groupedText += `,${digits.slice(index, index + 3)}`;
  }
  return groupedText;
}

/** The full form: `1,234,567`, `−40`, or a dash for a missing value. */
export function formatNumber(value: number | null | undefined, maxFractionDigits = 0): string {
  if (value === null || value === undefined || !Number.isFinite(value)) return MISSING_VALUE;
  const magnitude = Number(Math.abs(value).toFixed(maxFractionDigits));
  const [integerDigits = '', fractionDigits] = String(magnitude).split('.');
  const sign = value < 0 && magnitude > 0 ? MINUS_SIGN : '';
  return `${sign}${groupDigits(integerDigits)}${fractionDigits ? `.${fractionDigits}` : ''}`;
}

/** The short form, with three significant digits from 10,000: `9,999`, `98.4k`, `1.46m`. */
export function formatQuantity(value: number | null | undefined): string {
  if (value === null || value === undefined || Math.abs(value) < 10_000) return formatNumber(value);
  // Rounding precedes the choice of suffix, so 999,999 is 1m and never 1000k.
  const roundedValue = Number(value.toPrecision(3));
  let formattedValue = MISSING_VALUE;
  if (!Number.isFinite(roundedValue)) return formattedValue;
  for (const [suffix, exponent] of Object.entries(SUFFIX_EXPONENTS)) {
    if (Math.abs(roundedValue) < 10 ** exponent) break;
    formattedValue = formatNumber(roundedValue / 10 ** exponent, 2) + suffix;
  }
  return formattedValue;
}

/** Prefixes a gain with `+`; `formatValue` supplies the minus sign of a loss. */
export function formatChange(
  value: number | null,
  formatValue: (value: number | null) => string = formatNumber,
): string {
  return value !== null && value > 0 ? `+${formatValue(value)}` : formatValue(value);
}

/** `1 quest`, `1,200 quests`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
