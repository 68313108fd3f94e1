import { useToolHost } from './ToolHost';

const TALL_SCREEN_MIN_HEIGHT = 480;

/** True on an upright full screen; false in landscape and in a window, where controls share lines. */
export function useIsTallScreen(): boolean {
  const { density, contentSize } = useToolHost();
  return density === 'regular' && contentSize.height >= TALL_SCREEN_MIN_HEIGHT;
}
