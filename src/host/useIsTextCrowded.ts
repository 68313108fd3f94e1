import { PixelRatio } from 'react-native';
import { useToolHost } from './ToolHost';

/** The screen's width divided by the font scale. */
const MIN_UNSCALED_WIDTH = 260;

/** True on a full screen whose font scale leaves no room for a second column of text. */
export function useIsTextCrowded(): boolean {
  const { density, contentSize } = useToolHost();
  return (
    density === 'regular' && contentSize.width < MIN_UNSCALED_WIDTH * PixelRatio.getFontScale()
  );
}
