import type { ViewStyle } from 'react-native';
import { useTheme } from './theme';

/** In dp. A touch that starts in this bottom-right square of a window and then moves resizes it. */
export const RESIZE_HANDLE_SIZE = 24;

/** Keeps a control that ends at the right gutter out of a window's resize handle. */
export function useResizeHandleMargin(): ViewStyle | undefined {
  const { isCompact, gutter } = useTheme();
  return isCompact ? { marginRight: RESIZE_HANDLE_SIZE - gutter } : undefined;
}
