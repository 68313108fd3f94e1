import { PixelRatio } from 'react-native';
import { useToolHost, type Size } from '../host/ToolHost';
import { MAX_WINDOW_FONT_SCALE } from './Text';
import { useTheme } from './theme';

const MIN_SIDE_BY_SIDE_WIDTH = 260;
const MIN_TWO_PANE_WIDTH = 680;

/** The host's content size divided by the font scale: the room that text of the default size would have. */
export function useScaledContentSize(): Size {
  const { width, height } = useToolHost().contentSize;
  const maxFontScale = useTheme().isCompact ? MAX_WINDOW_FONT_SCALE : Infinity;
  const fontScale = Math.min(Math.max(PixelRatio.getFontScale(), 1), maxFontScale);
  return { width: width / fontScale, height: height / fontScale };
}

/** True when large text leaves the full screen too narrow for a label and a figure side by side. */
export function useHasStackedLayout(): boolean {
  const { isCompact } = useTheme();
  return useScaledContentSize().width < MIN_SIDE_BY_SIDE_WIDTH && !isCompact;
}

/** True on a full screen in landscape, where a summary fits beside its details. */
export function useHasTwoPanes(): boolean {
  const { isCompact } = useTheme();
  const { width, height } = useScaledContentSize();
  return !isCompact && width >= MIN_TWO_PANE_WIDTH && width > height;
}
