import { DateTime, Duration } from 'luxon';
import { formatCount } from '../../game/quantity';
import type { TrackerPeriod, TrackerResult } from '../../services/TrackerApi';

export const PERIOD_OPTIONS: { value: TrackerPeriod; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

const PERIOD_DAY_COUNTS: Record<TrackerPeriod, number> = { day: 1, week: 7, month: 31, year: 365 };
/** Snapshots never fall exactly on the ends of a period. */
const MIN_COMPLETE_COVERAGE_FRACTION = 0.9;

function formatSpan(span: Duration): string {
  if (span.as('hours') < 1) return formatCount(Math.ceil(span.as('minutes')), 'minute');
  if (span.as('days') < 2) return formatCount(Math.floor(span.as('hours')), 'hour');
  return formatCount(Math.floor(span.as('days')), 'day');
}

/** Null when the snapshots span all of the period, or none of it. */
function getPartialCoverage({
  coverage,
  period,
}: TrackerResult): { span: Duration; startText: string } | null {
  if (coverage === null || coverage.endMs <= coverage.startMs) return null;
  const span = Duration.fromMillis(coverage.endMs - coverage.startMs);
  if (span.as('days') >= PERIOD_DAY_COUNTS[period] * MIN_COMPLETE_COVERAGE_FRACTION) return null;
  const start = DateTime.fromMillis(coverage.startMs, { locale: 'en-US' });
  return { span, startText: start.toFormat(period === 'day' ? 'HH:mm' : 'd\u00A0MMM') };
}

/** `in the past week`, or `since 8 Jan` when the snapshots span only a part of the period. */
export function describeCoveredPeriod(result: TrackerResult): string {
  const coverage = getPartialCoverage(result);
  return coverage === null ? `in the past ${result.period}` : `since ${coverage.startText}`;
}

/** Says how much of the period the snapshots span. Null when they span all of it. */
export function describePartialCoverage(result: TrackerResult): string | null {
  const coverage = getPartialCoverage(result);
  if (coverage === null) return null;
  const { span, startText } = coverage;
  return `Covers only ${formatSpan(span)} of the past ${result.period}, from ${startText}.`;
}
