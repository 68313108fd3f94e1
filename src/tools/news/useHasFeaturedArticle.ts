import { useToolHost } from '../../host/ToolHost';

/** The newest article has a large card only on an upright full screen. */
export function useHasFeaturedArticle(): boolean {
  const { density, contentSize } = useToolHost();
  return density === 'regular' && contentSize.height > contentSize.width;
}
