import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';

/** Children side by side, centred vertically. */
export function Row({
  gap = SPACING.sm,
  style,
  ...props
}: ViewProps & { gap?: number }): ReactNode {
  return <View {...props} style={[useStyles().row, { gap }, style]} />;
}

/** Takes the remaining space of its parent, and lets long text shrink. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().fill, style]} />;
}

/** Set `isPadded` to false for a card of `ListRow`s, which pad themselves. */
export function Card({
  isPadded = true,
  style,
  ...props
}: ViewProps & { isPadded?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.cardPadding, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textMuted" style={useStyles().sectionHeading}>
      {title}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors, cardColor, isCompact, gutter, gap }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  card: {
    backgroundColor: cardColor,
    borderRadius: isCompact ? RADIUS.small : RADIUS.card,
    borderWidth: isCompact ? 0 : StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  cardPadding: { padding: gutter, gap: isCompact ? gap : SPACING.sm },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  sectionHeading: { paddingTop: SPACING.xs, paddingHorizontal: 2 },
}));
