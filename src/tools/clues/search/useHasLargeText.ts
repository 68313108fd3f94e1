import { PixelRatio } from 'react-native';
import { useToolHost } from '../../../host/ToolHost';

/** In dp at a font scale of 1. */
const MIN_WIDTH_FOR_ROW_ACCESSORIES = 260;

/** True when the font scale makes a row's text need the width of its icon and its trailing label. */
export function useHasLargeText(): boolean {
  const { width } = useToolHost().contentSize;
  return width < MIN_WIDTH_FOR_ROW_ACCESSORIES * PixelRatio.getFontScale();
}
