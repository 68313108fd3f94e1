import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { Density } from '../host/ToolHost';
import { applyAlpha, COLORS, type Colors, type ColorScheme } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { small: 8, card: 14, pill: 999 };
/** Wider screens centre their content at this width. */
export const MAX_CONTENT_WIDTH = 720;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** True in a floating window. */
  isCompact: boolean;
  /** The fill of cards and fields. It is translucent in a window, to keep the opacity setting. */
  cardColor: string;
  /** The minimum side of a touch target. */
  touchSize: number;
  /** The padding between content and the edge of the screen. */
  gutter: number;
  /** The space between blocks of content. */
  gap: number;
  /** The side of the plate behind a game sprite. */
  plateSize: number;
}

function createTheme(colorScheme: ColorScheme, density: Density): Theme {
  const colors = COLORS[colorScheme];
  const isCompact = density === 'compact';
  return {
    colorScheme,
    colors,
    isCompact,
    cardColor: isCompact ? applyAlpha(colors.surfaceRaised, 0.6) : colors.surface,
    touchSize: isCompact ? 40 : 48,
    gutter: isCompact ? SPACING.sm : SPACING.lg,
    gap: isCompact ? SPACING.xs : SPACING.md,
    plateSize: isCompact ? 32 : 40,
  };
}

const WINDOW_THEME = createTheme('dark', 'compact');

export const THEMES = {
  dark: createTheme('dark', 'regular'),
  light: createTheme('light', 'regular'),
  window: WINDOW_THEME,
  /** For a window of low opacity: muted text would vanish over a bright part of the game. */
  faintWindow: {
    ...WINDOW_THEME,
    colors: { ...WINDOW_THEME.colors, textMuted: WINDOW_THEME.colors.text },
  },
};

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, created once per theme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
