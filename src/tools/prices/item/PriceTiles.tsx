import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAge } from '../../../features/clock/formatAge';
import { useNow } from '../../../features/clock/useNow';
import { getMarginAfterTax, isPriceStale } from '../../../features/market/priceFigures';
import { formatChange } from '../../../game/quantity';
import type { ItemPrice } from '../../../services/PricesApi';
import { useHasStackedLayout, useScaledContentSize } from '../../../ui/adaptiveLayout';
import type { ChartLine } from '../../../ui/chart/chartData';
import { getChangeColor } from '../../../ui/figures';
import { Card, Fill, Row } from '../../../ui/layout';
import { Text, type TextProps } from '../../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { BILLION, formatCoins, formatShortCoins } from '../formatCoins';
import { BUY_SIDE, SELL_SIDE } from './priceSides';

/** Longer figures overflow their tile at the full size. */
const MAX_LARGE_FIGURE_LENGTHS = { narrowTile: 9, wideTile: 11 };
const MIN_WIDTH_FOR_WIDE_TILES = 360;
/** A narrower window has no room for two exact prices in the billions. */
const MIN_WIDTH_FOR_EXACT_BILLIONS = 320;

interface SideTileProps {
  side: ChartLine;
  figure: string;
  figureVariant: TextProps['variant'];
  tradedAtMs: number | null;
}

function SideTile({ side, figure, figureVariant, tradedAtMs }: SideTileProps): ReactNode {
  const { colors, isCompact } = useTheme();
  const styles = useStyles();
  const nowMs = useNow();
  const isStacked = useHasStackedLayout();
  const Container = isCompact ? Fill : Card;
  return (
    <Container accessible style={[styles.tile, !isStacked && styles.tileInRow]}>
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
      <Text variant={figureVariant} numberOfLines={1} adjustsFontSizeToFit>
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
  const isStacked = useHasStackedLayout();
  const margin = getMarginAfterTax(itemId, price);
  const { width } = useScaledContentSize();
  const isNarrowWindow = width < MIN_WIDTH_FOR_EXACT_BILLIONS && isCompact;
  const minAbbreviatedValue = isNarrowWindow ? BILLION : Infinity;
  const buyFigure = formatCoins(price.high, minAbbreviatedValue);
  const sellFigure = formatCoins(price.low, minAbbreviatedValue);
  const marginFigure = isCompact ? formatChange(margin, formatShortCoins) : '';
  const maxFigureLength = Math.max(buyFigure.length, sellFigure.length, marginFigure.length);
  const hasWideTiles = !isCompact && (isStacked || width >= MIN_WIDTH_FOR_WIDE_TILES);
  const maxLargeFigureLength = MAX_LARGE_FIGURE_LENGTHS[hasWideTiles ? 'wideTile' : 'narrowTile'];
  const figureVariant = maxFigureLength > maxLargeFigureLength ? 'strong' : 'figure';
  return (
    <Row gap={gap} style={isStacked ? styles.column : styles.row}>
      <SideTile
        side={BUY_SIDE}
        figure={buyFigure}
        figureVariant={figureVariant}
        tradedAtMs={price.highTimeMs}
      />
      <SideTile
        side={SELL_SIDE}
        figure={sellFigure}
        figureVariant={figureVariant}
        tradedAtMs={price.lowTimeMs}
      />
      {isCompact && (
        <Fill accessible>
          <Text variant="small" color="textMuted">
            Margin
          </Text>
          <Text
            variant={figureVariant}
            color={getChangeColor(margin)}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {marginFigure}
          </Text>
          <Text variant="small" color="textMuted">
            after tax
          </Text>
        </Fill>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  row: { alignItems: 'stretch' },
  column: { flexDirection: 'column', alignItems: 'stretch' },
  tileInRow: { flex: 1 },
  tile: { gap: 0, paddingVertical: isCompact ? 0 : SPACING.md },
  label: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
}));
