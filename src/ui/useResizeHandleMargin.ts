import type { ViewStyle } from 'react-native';
import { RESIZE_HANDLE_SIZE } from './resizeHandle';
import { useTheme } from './theme';

/** Keeps a control that ends at the right gutter out of a window's resize handle. */
export function useResizeHandleMargin(): ViewStyle | undefined {
  const { isCompact, gutter } = useTheme();
  return isCompact ? { marginRight: RESIZE_HANDLE_SIZE - gutter } : undefined;
}
