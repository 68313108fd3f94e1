import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyAlpha, type ColorName } from './colors';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from './theme';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label over a figure. Several in a `Row` share its width. */
export function Stat({
  label,
  value,
  color,
  detail,
}: FigureProps & { detail?: string }): ReactNode {
  return (
    <Fill accessible>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {detail ? (
        <Text variant="small" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Fill>
  );
}

/** A label on the left and its value on the right, or on the next line when the two do not fit. */
export function ValueRow({ label, value, color }: FigureProps): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible style={styles.valueRow}>
      <View style={styles.valueLabel}>
        <Text color="textMuted">{label}</Text>
      </View>
      <Text variant="strong" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function Badge({
  label,
  color = 'textMuted',
}: {
  label: string;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[useStyles().badge, { backgroundColor: applyAlpha(colors[color], 0.12) }]}>
      <Text variant="caption" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** The colour of a gain or a loss. The figure also needs a sign. */
export function getChangeColor(change: number | null): ColorName {
  if (change === null || change === 0) return 'textMuted';
  return change > 0 ? 'positive' : 'negative';
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  valueRow: {
    minHeight: isCompact ? 28 : 48,
    paddingHorizontal: gutter,
    paddingVertical: SPACING.xs,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
  },
  valueLabel: { flexShrink: 1 },
  value: { flexGrow: 1 },
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
}));
