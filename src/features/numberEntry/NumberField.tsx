import { useContext, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FONT_FAMILIES } from '../../ui/fonts';
import { Fill } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MAX_NUMBER_TEXT_LENGTH } from './editNumberText';
import { OpenKeypadContext } from './NumberForm';
import { isSmallRange, type NumberInput } from './numberInput';

interface NumberFieldProps {
  input: NumberInput;
  /** Replaces the visible label in a window. */
  compactLabel?: string;
  placeholder?: string;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function KeypadField({
  input,
  compactLabel = input.label,
  placeholder,
  leading,
  style,
}: NumberFieldProps): ReactNode {
  const openKeypad = useContext(OpenKeypadContext);
  const styles = useStyles();
  const { label, text, error } = input;
  const filledColor = error ? 'negative' : 'text';
  return (
    <Touchable
      aria-label={`${label}: ${error ?? (text || 'empty')}`}
      onPress={() => openKeypad(label)}
      style={[styles.keypadField, error !== null && styles.invalidField, style]}
    >
      {leading}
      <Fill>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {compactLabel}
        </Text>
        <Text variant="strong" color={text === '' ? 'textMuted' : filledColor} numberOfLines={1}>
          {text || placeholder}
        </Text>
      </Fill>
    </Touchable>
  );
}

function KeyboardField({ input, placeholder, leading, style }: NumberFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <TextField
      label={input.label}
      isLabelVisible
      value={input.text}
      onChangeText={input.onChangeText}
      error={input.error}
      placeholder={placeholder}
      leading={leading}
      // Android's numeric keyboards lack k, m and b; this one has a digit row and no suggestions.
      keyboardType={isSmallRange(input.range) ? 'number-pad' : 'visible-password'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={MAX_NUMBER_TEXT_LENGTH}
      containerStyle={style}
      style={styles.keyboardInput}
    />
  );
}

/** Uses the system keyboard on the full screen, and the keypad of its `NumberForm` in a window. */
export function NumberField(props: NumberFieldProps): ReactNode {
  return useTheme().isCompact ? <KeypadField {...props} /> : <KeyboardField {...props} />;
}

const useStyles = createStylesHook(({ colors, cardColor, touchSize }) => ({
  keypadField: {
    minHeight: touchSize,
    paddingLeft: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: cardColor,
  },
  invalidField: { borderColor: colors.negative },
  keyboardInput: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18 },
}));
