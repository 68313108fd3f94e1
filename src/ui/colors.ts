const DARK_COLORS = {
  background: '#16120E',
  surface: '#241E18',
  surfaceRaised: '#332B22',
  border: '#42382E',
  text: '#F4EBD9',
  textMuted: '#B8A48A',
  accent: '#F2C14E',
  onAccent: '#1A140E',
  positive: '#8FD17A',
  negative: '#FF8A7A',
  info: '#7FB8F0',
  violet: '#C9A8F5',
  iconBackground: '#54483B',
  parchment: '#E4D5AE',
  onParchment: '#2B2116',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'dark' | 'light';

export const COLORS: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: {
    background: '#F1E9D6',
    surface: '#FBF6EA',
    surfaceRaised: '#E6DBC1',
    border: '#D2C4A4',
    text: '#2B2116',
    textMuted: '#66563F',
    accent: '#7D5600',
    onAccent: '#FFF9EC',
    positive: '#2A6A1B',
    negative: '#A82D1C',
    info: '#1C5C9C',
    violet: '#6B3FA0',
    iconBackground: '#D9CCAE',
    parchment: '#E4D5AE',
    onParchment: '#2B2116',
  },
};

/** Adds an alpha channel, from 0 to 1, to a `#RRGGBB` colour. */
export function applyAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
