import { useState } from 'react';
import { useToolHost } from '../../host/ToolHost';

const DEFAULT_STRIP_WIDTH = 460;

/** The width to request for the strip. It follows a resize, which a new height would otherwise undo. */
export function useStripWidth(): number {
  const { contentSize, isVisible } = useToolHost();
  const { width } = contentSize;
  const [requestedWidth, setRequestedWidth] = useState(DEFAULT_STRIP_WIDTH);
  const [previousWidth, setPreviousWidth] = useState(width);

  if (width !== previousWidth) {
    setPreviousWidth(width);
    // The host applies `requestedWidth` only as far as the display allows, and not to a covered strip.
    const isGrowingToRequest = width > previousWidth && width <= requestedWidth;
    if (isVisible && !isGrowingToRequest) setRequestedWidth(width);
  }
  return requestedWidth;
}
