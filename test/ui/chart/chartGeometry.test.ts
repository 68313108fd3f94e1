import type { ChartData, ChartPoint } from '../../../src/ui/chart/chartData';
import { findNearestPointIndex, getChartLayout } from '../../../src/ui/chart/chartLayout';
import { getBandPath, getLinePaths, splitAtGaps } from '../../../src/ui/chart/chartPaths';
import { getTimeTicks } from '../../../src/ui/chart/timeTicks';
import { getValueTicks } from '../../../src/ui/chart/valueTicks';

const SIZE = { width: 320, height: 180 };

function createData(entries: [timeMs: number, value: number | null][]): ChartData {
  const points = entries.map(([timeMs, value]) => ({ timeMs, values: [value] }));
  return { points, lines: [{ label: 'XP', color: 'accent' }], maxStepMs: 1 };
}

function getRunTimes(data: ChartData) {
  const runs = splitAtGaps(data, ({ values }: ChartPoint) => values[0] !== null);
  return runs.map((run) => run.map(({ timeMs }) => timeMs));
}

function getLabels(ticks: { label: string }[]) {
  return ticks.map(({ label }) => label);
}

test('a null value splits a line', () => {
  expect(
    getRunTimes(
      createData([
        [0, 5],
        [1, 5],
        [2, null],
        [3, 5],
      ]),
    ),
  ).toEqual([[0, 1], [3]]);
});

test('an omitted interval splits a line', () => {
  expect(
    getRunTimes(
      createData([
        [0, 5],
        [2, 5],
        [3, 5],
      ]),
    ),
  ).toEqual([[0], [2, 3]]);
});

test('a single point is drawn at a finite position', () => {
  const data = createData([[0, 5]]);

  expect(getLinePaths(data, getChartLayout(data, SIZE), 0).dots).toMatch(/^M[\d.]+,[\d.]+h0.1$/);
});

test.each([
  { gapStartMs: 998, expectedGapCount: 1 },
  { gapStartMs: 500, expectedGapCount: 2 },
])('only a gap that is wide enough to see is drawn: %j', ({ gapStartMs, expectedGapCount }) => {
  const data = createData([
    [0, 5],
    [gapStartMs, 6],
    [1000, 7],
  ]);

  const { gaps } = getLinePaths(data, getChartLayout(data, SIZE), 0);

  expect(gaps.match(/M/g)).toHaveLength(expectedGapCount);
});

test('the band is one polygon where only one line lacks a value', () => {
  const data: ChartData = {
    points: [
      { timeMs: 0, values: [9, 5] },
      { timeMs: 1, values: [null, 6] },
      { timeMs: 2, values: [8, 7] },
    ],
    lines: [
      { label: 'Buy', color: 'accent' },
      { label: 'Sell', color: 'info' },
    ],
  };

  expect(getBandPath(data, getChartLayout(data, SIZE)).replace(/[\d.,]/g, '')).toBe('MLLLLZ');
});

test('the nearest point is found by time, not by index', () => {
  const data = createData([
    [0, 5],
    [1, 6],
    [2, 7],
    [100, 8],
  ]);
  const layout = getChartLayout(data, SIZE);

  expect(findNearestPointIndex(data.points, layout, layout.getX(40))).toBe(2);
});

test.each([
  [638_000, 702_000, ['640k', '660k', '680k', '700k']],
  [1_461_500_000, 1_468_000_000, ['1.462b', '1.464b', '1.466b', '1.468b']],
  [13_034_400, 13_034_440, ['13,034.4k', '13,034.41k', '13,034.42k', '13,034.43k', '13,034.44k']],
  [4, 6, ['4', '5', '6']],
])('values from %d to %d have distinct round labels', (minValue, maxValue, expectedLabels) => {
  expect(getLabels(getValueTicks(minValue, maxValue, 4))).toEqual(expectedLabels);
});

test('a day has ticks at round local hours', () => {
  const ticks = getTimeTicks(+new Date(2026, 10, 9, 14, 20), +new Date(2026, 10, 10, 14, 20), 4);

  expect(getLabels(ticks)).toEqual(['18:00', '00:00', '06:00', '12:00']);
});

test('a year has ticks at the start of months', () => {
  const ticks = getTimeTicks(+new Date(2026, 1, 10), +new Date(2027, 1, 10), 4.5);

  expect(getLabels(ticks)).toEqual(['Apr', 'Jul', 'Oct', 'Jan']);
});

test('a range that holds one multiple of its step gets two value ticks', () => {
  expect(getLabels(getValueTicks(8.1e9, 8.9e9, 3))).toEqual(['8.2b', '8.8b']);
});
