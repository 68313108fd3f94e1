import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatChange, formatNumber } from '../../../game/quantity';
import type { ItemPrice, PriceHistory } from '../../../services/PricesApi';
import { getChangeColor } from '../../../ui/figures';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { getChangePercent, getHeadlineSide } from './historyFigures';
import type { PriceRange } from './priceRanges';

interface HeadlinePriceProps {
  price: ItemPrice;
  history: PriceHistory | undefined;
  range: PriceRange;
}

export function HeadlinePrice({ price, history, range }: HeadlinePriceProps): ReactNode {
  const coinCount = price[getHeadlineSide(price)];
  if (coinCount === null) return null;
  const changePercent = history ? getChangePercent(price, history) : null;
  return (
    <Row accessible style={styles.row}>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.price}>
        {formatNumber(coinCount)}
        <Text variant="small" color="textMuted">
          {' gp'}
        </Text>
      </Text>
      {changePercent !== null && (
        <Text variant="small" color="textMuted">
          <Text variant="strong" color={getChangeColor(changePercent)}>
            {`${formatChange(changePercent, (value) => formatNumber(value, 1))}%`}
          </Text>
          {` ${range.period}`}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', flexWrap: 'wrap', rowGap: 0, marginVertical: -4 },
  price: { flexShrink: 1 },
});
