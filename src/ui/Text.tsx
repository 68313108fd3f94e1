import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './colors';
import { FONT_FAMILIES } from './fonts';
import { createStylesHook, useTheme } from './theme';

type TextVariant =
  /** The one large figure of a screen. */
  | 'display'
  | 'title'
  /** A figure in a tile. */
  | 'figure'
  | 'body'
  | 'strong'
  | 'small'
  | 'smallStrong'
  | 'caption'
  | 'overline';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** A window has a fixed size, so its text follows the system's font scale only this far. */
export const MAX_WINDOW_FONT_SCALE = 1.3;

const useStyles = createStylesHook(({ isCompact }) => {
  function getSize(
    regularSize: number,
    compactSize: number,
  ): { fontSize: number; lineHeight: number } {
    const fontSize = isCompact ? compactSize : regularSize;
    return { fontSize, lineHeight: Math.round(fontSize * (fontSize > 20 ? 1.2 : 1.3)) };
  }
  return {
    base: isCompact
      ? {
          textShadowColor: '#000000',
          textShadowOffset: { width: 0, height: 1 },
          textShadowRadius: 3,
        }
      : {},
    display: { fontFamily: FONT_FAMILIES.bold, ...getSize(36, 22) },
    title: { fontFamily: FONT_FAMILIES.serif, fontVariant: ['lining-nums'], ...getSize(22, 16) },
    figure: { fontFamily: FONT_FAMILIES.bold, ...getSize(22, 16) },
    body: { fontFamily: FONT_FAMILIES.regular, ...getSize(16, 14) },
    strong: { fontFamily: FONT_FAMILIES.semibold, ...getSize(16, 14) },
    small: { fontFamily: FONT_FAMILIES.regular, ...getSize(14, 12) },
    smallStrong: { fontFamily: FONT_FAMILIES.semibold, ...getSize(14, 12) },
    caption: { fontFamily: FONT_FAMILIES.regular, ...getSize(12, 12) },
    overline: {
      fontFamily: FONT_FAMILIES.bold,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
      ...getSize(12, 11),
    },
  };
});

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactNode {
  const { colors, isCompact } = useTheme();
  const styles = useStyles();
  // Dark text sits on an opaque fill, where the window's shadow would only blur it.
  const hasShadow = color !== 'onAccent' && color !== 'onParchment';
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={
        isCompact
          ? Math.min(maxFontSizeMultiplier ?? Infinity, MAX_WINDOW_FONT_SCALE)
          : maxFontSizeMultiplier
      }
      style={[
        hasShadow && styles.base,
        styles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
