import { Duration } from 'luxon';

const MAX_DURATION_TEXT_LENGTH = 60;

/** Largest first. A number without a unit takes the unit after the previous one: `1h20`. */
const UNITS = [
  { seconds: 86_400, names: ['d', 'day', 'days'] },
  { seconds: 3600, names: ['h', 'hr', 'hrs', 'hour', 'hours'] },
  { seconds: 60, names: ['m', 'min', 'mins', 'minute', 'minutes'] },
  { seconds: 1, names: ['s', 'sec', 'secs', 'second', 'seconds'] },
];
const MINUTES_UNIT_INDEX = 2;

function parseClockText(text: string): number | null {
  if (!/^\d+(:[0-5]\d){1,2}$/.test(text)) return null;
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function parseUnitText(text: string): number | null {
  // A comma before three digits groups thousands; any other one is a decimal separator.
  const decimalText = text.replace(/(\d),(\d{3})(?!\d)/g, '$1$2').replace(/(\d),(\d)/g, '$1.$2');
  const termPattern = /(\d*\.?\d+) *([a-z]*)[ ,]*(?:and )?/g;
  if (decimalText === '' || decimalText.replace(termPattern, '') !== '') return null;

  let totalSeconds = 0;
  let previousUnitIndex = -1;
  const terms = [...decimalText.matchAll(termPattern)];
  for (const [termIndex, [, amount, unitName = '']] of terms.entries()) {
    if (unitName === '' && termIndex < terms.length - 1) return null;
    const impliedUnitIndex = termIndex === 0 ? MINUTES_UNIT_INDEX : previousUnitIndex + 1;
    const unitIndex =
      unitName === '' ? impliedUnitIndex : UNITS.findIndex(({ names }) => names.includes(unitName));
    const unit = UNITS[unitIndex];
    if (unit === undefined || unitIndex <= previousUnitIndex) return null;
    totalSeconds += Number(amount) * unit.seconds;
    previousUnitIndex = unitIndex;
  }
  return Math.round(totalSeconds * 1000) / 1000;
}

/** Parses `80m`, `1h20`, `1:20:00` or `5:30` (minutes and seconds) to seconds. `80` is minutes. */
export function parseDuration(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DURATION_TEXT_LENGTH) return null;
  const normalizedText = trimmedText.normalize('NFKC').toLowerCase();
  return parseClockText(normalizedText) ?? parseUnitText(normalizedText);
}

/** `1h 20m`, `3d 2h 40m` or `8.4s`, in a form that `parseDuration` reads. */
export function formatDuration(totalSeconds: number): string {
  const { days, hours, minutes, seconds } = Duration.fromMillis(
    Math.round(totalSeconds * 1000),
  ).shiftTo('days', 'hours', 'minutes', 'seconds');
  const terms = Object.entries({ d: days, h: hours, m: minutes, s: Number(seconds.toFixed(3)) })
    .filter(([, amount]) => amount > 0)
    .map(([unitName, amount]) => `${amount}${unitName}`);
  return terms.join(' ') || '0s';
}
