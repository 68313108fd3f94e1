import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../game/quantity';
import type { ColorName } from '../colors';
import { Row } from '../layout';
import { MAX_WINDOW_FONT_SCALE, Text } from '../Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../theme';
import type { ChartData, ChartPoint } from './chartData';
import type { ChartLayout } from './chartLayout';
import { formatPointTime } from './timeTicks';

const DOT_SIZE = 10;
const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_WINDOW_FONT_SCALE } as const;

interface ChartCursorProps {
  point: ChartPoint;
  lines: ChartData['lines'];
  layout: ChartLayout;
}

interface Reading {
  label: string;
  color: ColorName;
  text: string;
}

function getReadings({ point, lines }: ChartCursorProps): Reading[] {
  const readings = lines.map((line, index) => ({
    ...line,
    text: formatNumber(point.values[index]),
  }));
  if (point.volume === undefined) return readings;
  return [...readings, { label: 'Volume', color: 'textMuted', text: formatNumber(point.volume) }];
}

/** What the cursor shows, as one sentence for screen readers. */
export function describePoint(props: ChartCursorProps): string {
  const readings = getReadings(props).map(({ label, text }) => `${label} ${text}`);
  return `${formatPointTime(props.point.timeMs, props.layout.spanMs)}: ${readings.join(', ')}`;
}

/** Marks the scrubbed point, and shows its values on the side away from the finger. */
export function ChartCursor(props: ChartCursorProps): ReactNode {
  const { point, lines, layout } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const x = layout.getX(point.timeMs);
  return (
    <View aria-hidden style={styles.layer}>
      <View style={[styles.rule, { left: x, height: layout.plotBottom }]} />
      {lines.map(({ label, color }, index) => {
        const value = point.values[index] ?? null;
        if (value === null) return null;
        const dotStyle = { left: x, top: layout.getY(value), backgroundColor: colors[color] };
        return <View key={label} style={[styles.dot, dotStyle]} />;
      })}
      <View style={[styles.readout, x > layout.plotRight / 2 ? { left: 0 } : { right: 0 }]}>
        <Text {...TEXT_PROPS}>{formatPointTime(point.timeMs, layout.spanMs)}</Text>
        {getReadings(props).map(({ label, color, text }) => (
          <Row key={label} style={styles.reading}>
            <Text {...TEXT_PROPS} color={color}>
              {label}
            </Text>
            <Text {...TEXT_PROPS} variant="smallStrong">
              {text}
            </Text>
          </Row>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  rule: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.textMuted },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  readout: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  reading: { justifyContent: 'space-between' },
}));
