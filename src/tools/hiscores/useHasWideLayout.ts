import { useToolHost } from '../../host/ToolHost';

const MIN_WIDE_LAYOUT_WIDTH = 600;

/** True in landscape and on a tablet. */
export function useHasWideLayout(): boolean {
  return useToolHost().contentSize.width >= MIN_WIDE_LAYOUT_WIDTH;
}
