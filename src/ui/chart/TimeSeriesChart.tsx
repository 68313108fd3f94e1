import { useMemo, useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { clamp } from '../../game/clamp';
import { ChartCursor, describePoint } from './ChartCursor';
import type { ChartData } from './chartData';
import { findNearestPointIndex, getChartLayout } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { useScrubPosition } from './useScrubPosition';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the chart in about this many steps. */
const ACCESSIBILITY_STEP_COUNT = 20;

interface TimeSeriesChartProps {
  /** Read by screen readers, such as "Price history". */
  label: string;
  /** Memoise it: a new object recomputes every path. */
  data: ChartData;
  height: number;
}

/** One or two lines over time. Touching it shows the values of the nearest point. */
export function TimeSeriesChart({ label, data, height }: TimeSeriesChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const { x, setX, panHandlers } = useScrubPosition();
  const layout = useMemo(() => getChartLayout(data, { width, height }), [data, width, height]);
  const { points, lines } = data;
  const pointIndex = x === null ? points.length - 1 : findNearestPointIndex(points, layout, x);
  const point = points[pointIndex];

  function moveCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const step = Math.ceil(points.length / ACCESSIBILITY_STEP_COUNT);
    const nextIndex = pointIndex + (nativeEvent.actionName === 'increment' ? step : -step);
    const nextPoint = points[clamp(nextIndex, 0, points.length - 1)];
    if (nextPoint) setX(layout.getX(nextPoint.timeMs));
  }

  return (
    <View
      {...panHandlers}
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={point && describePoint({ point, lines, layout })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={moveCursor}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height, userSelect: 'none' }}
    >
      {width > 0 && <ChartPlot data={data} layout={layout} />}
      {x !== null && point && <ChartCursor point={point} lines={lines} layout={layout} />}
    </View>
  );
}
