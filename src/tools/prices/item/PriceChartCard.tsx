import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatAge } from '../../../features/clock/formatAge';
import { useNow } from '../../../features/clock/useNow';
import { getPendingChartState } from '../../../features/query/getPendingChartState';
import { clamp } from '../../../game/clamp';
import { useToolHost } from '../../../host/ToolHost';
import type { PriceHistory } from '../../../services/PricesApi';
import type { ChartData } from '../../../ui/chart/chartData';
import { ChartFrame, type ChartState } from '../../../ui/chart/ChartFrame';
import { Card } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../../ui/theme';
import type { PriceRange } from './priceRanges';
import { BUY_SIDE, SELL_SIDE } from './priceSides';
import { RangeSelector } from './RangeSelector';

const MIN_CHART_HEIGHT = 88;
const MAX_CHART_HEIGHT = 190;
/** The height of the name and the prices above the chart of a window. */
const WINDOW_SUMMARY_HEIGHT = 110;

interface PriceChartCardProps {
  historyQuery: UseQueryResult<PriceHistory>;
  range: PriceRange;
  /** Adds the chart's age, which then differs from that of the prices. */
  isOutdated: boolean;
}

function toChartData({ points, startMs, endMs, stepMs }: PriceHistory): ChartData {
  return {
    points: points.map(({ timeMs, high, low, volume }) => ({
      timeMs,
      values: [high, low],
      volume,
    })),
    lines: [BUY_SIDE, SELL_SIDE],
    hasBand: true,
    maxStepMs: stepMs,
    timeRange: { startMs, endMs },
  };
}

function getChartState(
  { historyQuery, range }: PriceChartCardProps,
  data: ChartData | undefined,
): ChartState {
  if (data?.points.length) return { status: 'ready', data };
  if (data) return { status: 'empty', message: `No trades ${range.period}` };
  return getPendingChartState(historyQuery);
}

function ChartAge({ fetchedAtMs }: { fetchedAtMs: number }): ReactNode {
  const nowMs = useNow();
  return (
    <Text variant="caption" color="accent">
      {`Chart saved ${formatAge(nowMs - fetchedAtMs)}`}
    </Text>
  );
}

export function PriceChartCard(props: PriceChartCardProps): ReactNode {
  const { contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const history = props.historyQuery.data;
  const data = useMemo(() => history && toChartData(history), [history]);
  const freeHeight = contentSize.height - WINDOW_SUMMARY_HEIGHT;
  const Container = isCompact ? View : Card;

  return (
    <Container style={styles.card}>
      {props.isOutdated && <ChartAge fetchedAtMs={props.historyQuery.dataUpdatedAt} />}
      <ChartFrame
        label="Price history"
        state={getChartState(props, data)}
        height={clamp(freeHeight, MIN_CHART_HEIGHT, MAX_CHART_HEIGHT)}
      />
      <RangeSelector />
    </Container>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  card: isCompact ? { gap: SPACING.xs } : { padding: SPACING.md },
}));
