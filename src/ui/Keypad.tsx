import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconData } from '../host/ToolHost';
import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

const KEY_CONTENT_COLORS = {
  digit: 'text',
  operator: 'accent',
  primary: 'onAccent',
} satisfies Record<string, ColorName>;

export interface KeypadKey {
  /** Passed to `onPressKey`, and shown unless `icon` is set. */
  value: string;
  /** Read by screen readers in place of `value`. */
  label?: string;
  icon?: IconData;
  kind?: keyof typeof KEY_CONTENT_COLORS;
  /** The key's width, in columns. */
  span?: number;
  isDisabled?: boolean;
}

interface KeypadProps {
  rows: readonly (readonly KeypadKey[])[];
  onPressKey: (value: string) => void;
  /** The rows share any height that this style gives the keypad. */
  style?: StyleProp<ViewStyle>;
}

/** An on-screen keypad. In a window it avoids the system keyboard, which covers half the game. */
export function Keypad({ rows, onPressKey, style }: KeypadProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.keypad, style]}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(({ value, label, icon, kind = 'digit', span = 1, isDisabled }) => (
            <Touchable
              key={value}
              aria-label={label ?? value}
              disabled={isDisabled}
              onPress={() => onPressKey(value)}
              style={[styles.touchTarget, { flex: span }]}
            >
              <View style={[styles.key, styles[kind]]}>
                {icon ? (
                  <Icon icon={icon} color={KEY_CONTENT_COLORS[kind]} />
                ) : (
                  <Text
                    variant="figure"
                    color={KEY_CONTENT_COLORS[kind]}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                  >
                    {value}
                  </Text>
                )}
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, touchSize, isCompact }) => {
  // The space between keys is part of their touch targets.
  const keyMargin = isCompact ? 2 : SPACING.xs;
  const borderRadius = isCompact ? RADIUS.small : RADIUS.card;
  return {
    keypad: { margin: -keyMargin },
    row: { flexGrow: 1, minHeight: touchSize, flexDirection: 'row' },
    touchTarget: { borderRadius },
    key: {
      flex: 1,
      margin: keyMargin,
      borderRadius,
      alignItems: 'center',
      justifyContent: 'center',
    },
    digit: { backgroundColor: isCompact ? colors.surfaceRaised : colors.surface },
    operator: { backgroundColor: isCompact ? colors.border : colors.surfaceRaised },
    primary: { backgroundColor: colors.accent },
  };
});
