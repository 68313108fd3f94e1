import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAge } from '../../../features/clock/formatAge';
import { useNow } from '../../../features/clock/useNow';
import { getMarginAfterTax, isPriceStale } from '../../../features/market/priceFigures';
import { formatChange, formatNumber } from '../../../game/quantity';
import type { ItemPrice } from '../../../services/PricesApi';
import type { ChartLine } from '../../../ui/chart/chartData';
import { getChangeColor, Stat } from '../../../ui/figures';
import { Card, Fill, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { formatShortCoins } from '../formatCoins';
import { BUY_SIDE, SELL_SIDE } from './priceSides';

/** Longer figures overflow half of a small phone at the full size. */
const MAX_LARGE_FIGURE_LENGTH = 9;

interface SideTileProps {
  side: ChartLine;
  coinCount: number | null;
  tradedAtMs: number | null;
}

function SideTile({ side, coinCount, tradedAtMs }: SideTileProps): ReactNode {
  const { colors, isCompact } = useTheme();
  const styles = useStyles();
  const nowMs = useNow();
  const figure = formatNumber(coinCount);
  const Container = isCompact ? Fill : Card;
  return (
    <Container accessible style={styles.tile}>
      <Row gap={SPACING.xs}>
        <View style={[styles.dot, { backgroundColor: colors[side.color] }]} />
        <Text variant="small" color="textMuted" style={styles.label}>
          {side.label}
          {isPriceStale(tradedAtMs, nowMs) && (
            <Text variant="small" color="accent">
              {' · stale'}
            </Text>
          )}
        </Text>
      </Row>
      <Text
        variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'strong' : 'figure'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {figure}
      </Text>
      <Text variant="small" color="textMuted">
        {tradedAtMs === null ? 'No trades yet' : formatAge(nowMs - tradedAtMs)}
      </Text>
    </Container>
  );
}

/** The last instant buy and sell. A window adds the margin, which it would otherwise scroll to. */
export function PriceTiles({ itemId, price }: { itemId: number; price: ItemPrice }): ReactNode {
  const { isCompact, gap } = useTheme();
  const styles = useStyles();
  const margin = getMarginAfterTax(itemId, price);
  return (
    <Row gap={gap} style={styles.row}>
      <SideTile side={BUY_SIDE} coinCount={price.high} tradedAtMs={price.highTimeMs} />
      <SideTile side={SELL_SIDE} coinCount={price.low} tradedAtMs={price.lowTimeMs} />
      {isCompact && (
        <Stat
          label="Margin"
          value={formatChange(margin, formatShortCoins)}
          color={getChangeColor(margin)}
          detail="after tax"
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 0, paddingVertical: isCompact ? 0 : SPACING.md },
  label: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
}));
