import { DateTime, Duration } from 'luxon';
import type { Tick } from './valueTicks';

const UNIT_STEPS = [
  { unit: 'hour', counts: [1, 2, 3, 6, 12], alignment: 'day', format: 'HH:mm' },
  { unit: 'day', counts: [1, 2, 3, 7, 10, 14], alignment: 'day', format: 'd MMM' },
  { unit: 'month', counts: [1, 2, 3, 4, 6], alignment: 'year', format: 'MMM' },
  { unit: 'year', counts: [1, 2, 5, 10], alignment: 'year', format: 'yyyy' },
] as const;

const TIME_STEPS = UNIT_STEPS.flatMap(({ unit, counts, alignment, format }) =>
  counts.map((count) => ({ duration: { [unit]: count }, alignment, format })),
);

/** Over a longer span, the time of day of a point is noise. */
const MAX_SPAN_WITH_TIME_OF_DAY = { days: 45 };

function toLocalTime(timeMs: number): DateTime {
  return DateTime.fromMillis(timeMs, { locale: 'en-US' });
}

/** Round local times from `startMs` to `endMs`: at most `maxStepCount + 1` of them. */
export function getTimeTicks(startMs: number, endMs: number, maxStepCount: number): Tick[] {
  const step = TIME_STEPS.find(
    ({ duration }) => Duration.fromObject(duration).toMillis() * maxStepCount >= endMs - startMs,
  );
  if (step === undefined) return [];
  const ticks: Tick[] = [];
  let time = toLocalTime(startMs).startOf(step.alignment);
  for (; time.toMillis() <= endMs; time = time.plus(step.duration)) {
    const value = time.toMillis();
    if (value >= startMs) ticks.push({ value, label: time.toFormat(step.format) });
  }
  return ticks;
}

/** The time of one point of a chart that covers `spanMs`. */
export function formatPointTime(timeMs: number, spanMs: number): string {
  const hasTimeOfDay = spanMs <= Duration.fromObject(MAX_SPAN_WITH_TIME_OF_DAY).toMillis();
  return toLocalTime(timeMs).toFormat(hasTimeOfDay ? 'd MMM, HH:mm' : 'd MMM yyyy');
}
