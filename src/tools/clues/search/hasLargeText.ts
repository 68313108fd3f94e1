import { PixelRatio } from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

/** True when a row's text needs the width of its icon and its trailing label. */
export function hasLargeText(): boolean {
  return PixelRatio.getFontScale() >= LARGE_TEXT_MIN_FONT_SCALE;
}
