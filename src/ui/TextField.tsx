import { useEffect, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useToolHost } from '../host/ToolHost';
import { FONT_FAMILIES } from './fonts';
import { MAX_WINDOW_FONT_SCALE, Text } from './Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from './theme';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'autoFocus'> {
  /** Always read by screen readers; shown above the field when `isLabelVisible`. */
  label: string;
  isLabelVisible?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  isRounded?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputHandle>;
}

/** The only text input of the app: it also moves key focus into a floating window and back. */
export function TextField({
  label,
  isLabelVisible = false,
  error,
  leading,
  trailing,
  isRounded = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { setKeyboardFocus } = useToolHost();
  const { colors, isCompact } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  // The cleanup also runs when a focused field unmounts, which sends no blur event.
  useEffect(() => {
    if (!isFocused) return undefined;
    setKeyboardFocus(true);
    return () => setKeyboardFocus(false);
  }, [isFocused, setKeyboardFocus]);

  return (
    <View style={[styles.container, containerStyle]}>
      {isLabelVisible && (
        <Text variant="smallStrong" color="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isRounded && styles.roundedFrame,
          props.multiline && styles.multilineFrame,
          !trailing && styles.frameWithoutTrailing,
          isFocused && { borderColor: colors.accent },
          Boolean(error) && { borderColor: colors.negative },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          disableFullscreenUI
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={isCompact ? MAX_WINDOW_FONT_SCALE : undefined}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="negative">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardColor, touchSize, isCompact }) => ({
  container: { gap: SPACING.xs },
  frame: {
    minHeight: touchSize,
    paddingLeft: isCompact ? SPACING.md : SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    backgroundColor: cardColor,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: isCompact ? RADIUS.small : RADIUS.card,
  },
  roundedFrame: { borderRadius: RADIUS.pill },
  multilineFrame: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch' },
  frameWithoutTrailing: { paddingRight: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchSize - 2,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: isCompact ? 14 : 16,
  },
  multilineInput: { paddingVertical: SPACING.sm, textAlignVertical: 'top' },
}));
