import { area, line } from 'd3-shape';
import type { ChartData, ChartPoint } from './chartData';
import type { ChartLayout } from './chartLayout';

const PATH_DIGITS = 1;
export const VOLUME_BAR_PITCH = 4;

type Position = [x: number, y: number];

const drawLine = line().digits(PATH_DIGITS);

/** Splits `points` into runs without a gap. A point that fails `isDefined` is itself a gap. */
export function splitAtGaps(
  { points, maxStepMs = Infinity }: Pick<ChartData, 'points' | 'maxStepMs'>,
  isDefined: (point: ChartPoint) => boolean,
): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  points.forEach((point, index) => {
    if (!isDefined(point)) return;
    const previous = points[index - 1];
    if (previous && isDefined(previous) && point.timeMs - previous.timeMs <= maxStepMs) {
      runs.at(-1)?.push(point);
    } else {
      runs.push([point]);
    }
  });
  return runs;
}

/** `solid` holds the runs of one line, `dots` its isolated points, and `gaps` what lies between. */
export function getLinePaths(
  data: ChartData,
  { getX, getY }: ChartLayout,
  lineIndex: number,
): { solid: string; dots: string; gaps: string } {
  const runs = splitAtGaps(data, ({ values }) => values[lineIndex] !== null).map((run) =>
    run.map(({ timeMs, values }): Position => [getX(timeMs), getY(values[lineIndex] ?? 0)]),
  );
  const solid = runs.filter((run) => run.length > 1).map((run) => drawLine(run));
  // A very short segment with round caps is a dot.
  const dots = runs.filter((run) => run.length === 1).map((run) => `M${run.join()}h0.1`);
  const gaps = runs
    .slice(1)
    .map((run, index) => drawLine([...(runs[index]?.slice(-1) ?? []), ...run.slice(0, 1)]));
  return { solid: solid.join(''), dots: dots.join(''), gaps: gaps.join('') };
}

export function getBandPath(data: ChartData, { getX, getY, linesBottom }: ChartLayout): string {
  const drawArea = area<ChartPoint>()
    .digits(PATH_DIGITS)
    .x(({ timeMs }) => getX(timeMs))
    .y1(({ values }) => getY(values[0] ?? 0))
    .y0(({ values }) => (data.lines.length === 1 ? linesBottom : getY(values[1] ?? 0)));
  const runs = splitAtGaps(data, ({ values }) => !values.includes(null));
  return runs.map((run) => drawArea(run)).join('');
}

/** One vertical stroke per bar. Points closer than `VOLUME_BAR_PITCH` share a bar of their mean. */
export function getVolumePath(
  { points }: ChartData,
  { getX, linesBottom, plotBottom }: ChartLayout,
): string {
  const totalsByX = new Map<number, { volume: number; pointCount: number }>();
  for (const { timeMs, volume } of points) {
    if (!volume) continue;
    const x = Math.round(getX(timeMs) / VOLUME_BAR_PITCH) * VOLUME_BAR_PITCH;
    const total = totalsByX.get(x) ?? { volume: 0, pointCount: 0 };
    totalsByX.set(x, { volume: total.volume + volume, pointCount: total.pointCount + 1 });
  }
  const bars = [...totalsByX].map(([x, total]) => ({ x, mean: total.volume / total.pointCount }));
  const maxMean = Math.max(...bars.map(({ mean }) => mean));
  return bars
    .map(({ x, mean }) => {
      const barHeight = Math.max((mean / maxMean) * (plotBottom - linesBottom), 1);
      return `M${x},${plotBottom}v-${barHeight.toFixed(PATH_DIGITS)}`;
    })
    .join('');
}
