import { createStylesHook } from '../../ui/theme';

/** In dp. A touch that starts in this bottom-right square of a window and then moves resizes it. */
const RESIZE_HANDLE_SIZE = 24;

/** Styles that keep controls out of a window's resize handle. */
export const useResizeHandleStyles = createStylesHook(({ isCompact, gutter, gap }) => ({
  /** For a control that ends at the right gutter. */
  besideHandle: isCompact ? { marginRight: RESIZE_HANDLE_SIZE - gutter } : {},
  /** For a list's content, so that its last row can scroll above the handle. */
  aboveHandle: { paddingBottom: isCompact ? RESIZE_HANDLE_SIZE : gap },
}));
