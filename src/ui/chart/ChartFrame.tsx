import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Fill, Row } from '../layout';
import { useResizeHandleMargin } from '../useResizeHandleMargin';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Text } from '../Text';
import { SPACING, useTheme } from '../theme';
import type { ChartData } from './chartData';
import { TimeSeriesChart } from './TimeSeriesChart';

export type ChartState =
  | { status: 'loading' }
  | { status: 'empty'; message: string }
  | { status: 'failed'; message: string; onRetry: () => void }
  | { status: 'ready'; data: ChartData };

interface ChartFrameProps {
  /** Read by screen readers, such as "Price history". */
  label: string;
  state: ChartState;
  height: number;
}

/**
 * Shows each state of a chart at the same height, so that the content below it stays in place.
 * The exception is a failure in a window: it takes one row, which keeps its button in view.
 */
export function ChartFrame({ label, state, height }: ChartFrameProps): ReactNode {
  const { isCompact } = useTheme();
  const resizeHandleMargin = useResizeHandleMargin();
  if (state.status === 'ready') {
    return <TimeSeriesChart label={label} data={state.data} height={height} />;
  }
  if (state.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={height} />
      </Skeleton>
    );
  }
  const retryButton = state.status === 'failed' && (
    <Button variant="secondary" label="Try again" onPress={state.onRetry} />
  );
  if (retryButton && isCompact) {
    return (
      <Row aria-live="polite" style={[styles.failureRow, resizeHandleMargin]}>
        <Fill>
          <Text variant="small" color="textMuted">
            {state.message}
          </Text>
        </Fill>
        {retryButton}
      </Row>
    );
  }
  return (
    <View aria-live="polite" style={[styles.notice, { minHeight: height }]}>
      <Text variant="small" color="textMuted" align="center" style={styles.message}>
        {state.message}
      </Text>
      {retryButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  failureRow: { alignItems: 'flex-start' },
  message: { maxWidth: 280 },
});
