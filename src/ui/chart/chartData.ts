import type { ColorName } from '../colors';

export interface ChartPoint {
  timeMs: number;
  /** One value for each line, in the order of `lines`. Null leaves a gap in that line. */
  values: readonly (number | null)[];
  /** The height of a bar below the lines. */
  volume?: number;
}

export interface ChartLine {
  label: string;
  color: ColorName;
}

export interface ChartData {
  /** Oldest first, with at least one value that is not null. */
  points: readonly ChartPoint[];
  lines: readonly [ChartLine] | readonly [ChartLine, ChartLine];
  /** Fills the area between two lines, or below a single line. */
  hasBand?: boolean;
  /** Points further apart than this have a gap between them. By default all are joined. */
  maxStepMs?: number;
  /** The ends of the time axis. By default they are the first and the last point. */
  timeRange?: { startMs: number; endMs: number };
}
