/** In dp. A touch that starts in this bottom-right square of a window and then moves resizes it. */
export const RESIZE_HANDLE_SIZE = 24;
