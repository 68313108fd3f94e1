import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Countdown } from '../../tools/ToolDescriptor';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface HomeTileProps extends TouchableProps {
  label: string;
  width: number;
  /** Marks a tool that has a floating window. */
  isFloating?: boolean;
  useCountdown?: () => Countdown | null;
}

function CountdownBadge({ useCountdown }: { useCountdown: () => Countdown | null }): ReactNode {
  const styles = useStyles();
  const countdown = useCountdown();
  if (countdown === null) return null;
  return (
    <View style={styles.badge}>
      <Text variant="caption" color="onAccent" allowFontScaling={false}>
        {countdown.label}
      </Text>
    </View>
  );
}

/** `children` is the tile's icon. */
export function HomeTile({
  label,
  width,
  isFloating,
  useCountdown,
  children,
  ...props
}: HomeTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.tile, { width }]}>
      {children}
      <Text variant="smallStrong" align="center" numberOfLines={2}>
        {label}
      </Text>
      {isFloating && <View style={styles.floatingDot} />}
      {useCountdown && <CountdownBadge useCountdown={useCountdown} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    minHeight: 84,
    paddingTop: 14,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 2,
    gap: 6,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floatingDot: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
