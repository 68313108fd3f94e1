import { line } from 'd3-shape';
import type { ChartData, ChartPoint } from './chartData';
import type { ChartLayout } from './chartLayout';

const PATH_DIGITS = 1;
export const VOLUME_BAR_PITCH = 4;
/** In dp. Narrower gaps would break a line into specks. */
const MIN_VISIBLE_GAP_WIDTH = 8;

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

/** Joins the runs that are less than `MIN_VISIBLE_GAP_WIDTH` apart. */
function joinAdjacentRuns(runs: ChartPoint[][], getX: ChartLayout['getX']): ChartPoint[][] {
  const joinedRuns: ChartPoint[][] = [];
  for (const run of runs) {
    const gapStart = joinedRuns.at(-1)?.at(-1);
    const [gapEnd] = run;
    const gapWidth = gapStart && gapEnd ? getX(gapEnd.timeMs) - getX(gapStart.timeMs) : Infinity;
    if (gapWidth < MIN_VISIBLE_GAP_WIDTH) joinedRuns.at(-1)?.push(...run);
    else joinedRuns.push([...run]);
  }
  return joinedRuns;
}

/** Omits the points that have no value on the line at `lineIndex`. */
function getPositions(
  run: ChartPoint[],
  { getX, getY }: ChartLayout,
  lineIndex: number,
): Position[] {
  return run.flatMap(({ timeMs, values }): Position[] => {
    const value = values[lineIndex] ?? null;
    return value === null ? [] : [[getX(timeMs), getY(value)]];
  });
}

/** `solid` holds the runs of one line, `dots` its isolated points, and `gaps` what lies between. */
export function getLinePaths(
  data: ChartData,
  layout: ChartLayout,
  lineIndex: number,
): { solid: string; dots: string; gaps: string } {
  const pointRuns = splitAtGaps(data, ({ values }) => values[lineIndex] !== null);
  const runs = joinAdjacentRuns(pointRuns, layout.getX).map((run) =>
    getPositions(run, layout, lineIndex),
  );
  const solid = runs.filter((run) => run.length > 1).map((run) => drawLine(run));
  // A very short segment with round caps is a dot.
  const dots = runs.filter((run) => run.length === 1).map((run) => `M${run.join()}h0.1`);
  const gaps = runs
    .slice(1)
    .map((run, index) => drawLine([...(runs[index]?.slice(-1) ?? []), ...run.slice(0, 1)]));
  return { solid: solid.join(''), dots: dots.join(''), gaps: gaps.join('') };
}

/** The area between two lines, or below a single line. It breaks only where no line has a value. */
export function getBandPath(data: ChartData, layout: ChartLayout): string {
  const runs = splitAtGaps(data, ({ values }) => values.some((value) => value !== null));
  return joinAdjacentRuns(runs, layout.getX)
    .map((run) => {
      const topEdge = getPositions(run, layout, 0);
      const bottomEdge =
        data.lines.length === 1
          ? topEdge.map(([x]): Position => [x, layout.linesBottom])
          : getPositions(run, layout, 1);
      if (topEdge.length === 0 || bottomEdge.length === 0) return '';
      return `${drawLine([...topEdge, ...bottomEdge.reverse()])}Z`;
    })
    .join('');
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
