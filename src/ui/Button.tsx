import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconData } from '../host/ToolHost';
import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  destructive: { fill: 'surfaceRaised', content: 'negative' },
  text: { fill: null, content: 'accent' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconData;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  disabled,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={content} />}
      <Text variant="strong" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ touchSize, isCompact }) => ({
  button: {
    minHeight: touchSize,
    paddingHorizontal: isCompact ? SPACING.md : SPACING.lg,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
}));
