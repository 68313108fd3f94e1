import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clamp } from '../game/clamp';
import type { ColorName } from './colors';
import { useTheme } from './theme';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Without `label` the bar is decorative. */
export function ProgressBar({
  fraction,
  color = 'accent',
  height = 6,
  label,
}: ProgressProps & { height?: number; label?: string }): ReactNode {
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={{ height, borderRadius: height, backgroundColor: colors.border, overflow: 'hidden' }}
    >
      <View
        style={{
          width: `${percent}%`,
          height,
          borderRadius: height,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}

const MIN_RING_WIDTH = 3;
const RING_WIDTH_RATIO = 1 / 40;

/** A ring that fills clockwise from the top, around `children`. */
export function ProgressRing({
  fraction,
  color = 'accent',
  size,
  children,
}: ProgressProps & { size: number; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.max(size * RING_WIDTH_RATIO, MIN_RING_WIDTH);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth };
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.iconBackground} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
