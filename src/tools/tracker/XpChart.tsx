import { useMemo, type ReactNode } from 'react';
import { getPendingChartState } from '../../features/query/getPendingChartState';
import { useXpTimeline } from '../../features/tracker/trackerQueries';
import type { TrackerPeriod, XpSnapshot } from '../../services/TrackerApi';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import type { ChartData } from '../../ui/chart/chartData';
import { ChartFrame, type ChartState } from '../../ui/chart/ChartFrame';
import { useTheme } from '../../ui/theme';

/** The XP gained since the first snapshot. Null when there are too few snapshots for a line. */
function getChartData(snapshots: readonly XpSnapshot[]): ChartData | null {
  const [firstSnapshot] = snapshots;
  if (firstSnapshot === undefined || snapshots.length < 2) return null;
  return {
    points: snapshots.map(({ timeMs, xp }) => ({ timeMs, values: [xp - firstSnapshot.xp] })),
    lines: [{ label: 'XP gained', color: 'positive' }],
    hasBand: true,
  };
}

export function XpChart({ name, period }: { name: string; period: TrackerPeriod }): ReactNode {
  const { isCompact } = useTheme();
  const isShort = useHasTwoPanes() || isCompact;
  const query = useXpTimeline(name, period);
  const data = useMemo(() => query.data && getChartData(query.data), [query.data]);

  function getState(): ChartState {
    if (data) return { status: 'ready', data };
    if (data === null) return { status: 'empty', message: 'The chart needs two snapshots.' };
    return getPendingChartState(query);
  }
  return <ChartFrame label="XP over time" state={getState()} height={isShort ? 120 : 160} />;
}
