import type { Size } from '../../host/ToolHost';
import type { ChartData, ChartPoint } from './chartData';
import { getTimeTicks } from './timeTicks';
import { getValueTicks, type Tick } from './valueTicks';

export const AXIS_LABEL_HEIGHT = 18;
export const TIME_LABEL_WIDTH = 56;
const LABEL_CHARACTER_WIDTH = 7;
const VALUE_LABEL_MARGIN = 8;
const MIN_VALUE_TICK_SPACING = 22;
const MAX_VALUE_STEP_COUNT = 5;
/** Keeps the dot of a scrubbed point inside the drawing. */
const PLOT_INSET = 5;
const VOLUME_HEIGHT_SHARE = 0.16;
/** A single point sits in the middle of an axis of twice this duration. */
const SINGLE_POINT_MARGIN_MS = 60 * 60_000;

/** The scales and ticks of a chart. Positions are in dp from its top left corner. */
export interface ChartLayout {
  getX: (timeMs: number) => number;
  getY: (value: number) => number;
  plotRight: number;
  /** The bottom of the lines, and the top of the volume bars. */
  linesBottom: number;
  /** The bottom of the volume bars, and the top of the time labels. */
  plotBottom: number;
  spanMs: number;
  valueTicks: Tick[];
  timeTicks: Tick[];
}

function getTimeDomain({ points, timeRange }: ChartData): [number, number] {
  const startMs = Math.min(points[0]?.timeMs ?? 0, timeRange?.startMs ?? Infinity);
  const endMs = Math.max(points.at(-1)?.timeMs ?? 0, timeRange?.endMs ?? -Infinity);
  const marginMs = startMs === endMs ? SINGLE_POINT_MARGIN_MS : 0;
  return [startMs - marginMs, endMs + marginMs];
}

/** The domain spans at least two whole numbers, so that a flat line has ticks beside it. */
function getValueDomain(points: readonly ChartPoint[]): [number, number] {
  const values = points.flatMap((point) => point.values).filter((value) => value !== null);
  const minValue = Math.floor(Math.min(...values));
  const maxValue = Math.ceil(Math.max(...values));
  if (minValue < maxValue) return [minValue, maxValue];
  return [minValue === 0 ? 0 : minValue - 1, maxValue + 1];
}

export function getChartLayout(data: ChartData, { width, height }: Size): ChartLayout {
  const [startMs, endMs] = getTimeDomain(data);
  const [minValue, maxValue] = getValueDomain(data.points);

  const plotTop = AXIS_LABEL_HEIGHT / 2;
  const plotBottom = height - AXIS_LABEL_HEIGHT;
  const hasVolume = data.points.some(({ volume }) => volume !== undefined);
  const linesBottom = plotBottom - (hasVolume ? plotBottom * VOLUME_HEIGHT_SHARE : 0);
  const linesHeight = linesBottom - PLOT_INSET - plotTop;

  const valueStepCount = Math.min(linesHeight / MIN_VALUE_TICK_SPACING, MAX_VALUE_STEP_COUNT);
  const valueTicks = getValueTicks(minValue, maxValue, Math.max(valueStepCount, 3));
  const labelLength = Math.max(0, ...valueTicks.map(({ label }) => label.length));
  const plotRight = width - labelLength * LABEL_CHARACTER_WIDTH - VALUE_LABEL_MARGIN;
  const plotWidth = plotRight - PLOT_INSET;

  return {
    getX: (timeMs) => PLOT_INSET + ((timeMs - startMs) / (endMs - startMs)) * plotWidth,
    getY: (value) => plotTop + ((maxValue - value) / (maxValue - minValue)) * linesHeight,
    plotRight,
    linesBottom,
    plotBottom,
    spanMs: endMs - startMs,
    valueTicks,
    timeTicks: getTimeTicks(startMs, endMs, plotWidth / TIME_LABEL_WIDTH),
  };
}

/** The index of the point that is horizontally nearest to `x`. */
export function findNearestPointIndex(
  points: readonly ChartPoint[],
  { getX }: ChartLayout,
  x: number,
): number {
  const distances = points.map(({ timeMs }) => Math.abs(getX(timeMs) - x));
  return distances.indexOf(Math.min(...distances));
}
