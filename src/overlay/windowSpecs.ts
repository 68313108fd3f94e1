import type { Size } from '../host/ToolHost';
import type { DisplayArea, WindowBounds, WindowSpec } from '../services/OverlayService';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE } from '../tools/ToolDescriptor';
import { getTool } from '../tools/toolRegistry';
import { RESIZE_HANDLE_SIZE } from '../ui/resizeHandle';
import type { FloatingWindow, SavedWindow } from './overlayStore';
import {
  BUBBLE_SIZE,
  clampBounds,
  findFreeBubbleBounds,
  getDefaultPlacement,
  TITLE_BAR_HEIGHT,
  type Placement,
} from './windowGeometry';

export function getPlacement(
  { toolId, slotIndex, placements }: SavedWindow,
  area: DisplayArea,
): Placement {
  const defaultSize = toolId === null ? DEFAULT_WINDOW_SIZE : getTool(toolId).defaultSize;
  return placements[area.orientation] ?? getDefaultPlacement(defaultSize, slotIndex, area);
}

/** The switcher needs the window's ordinary size. */
export function getSizeOverride({ sizeOverride, isSwitcherOpen }: FloatingWindow): Partial<Size> {
  return isSwitcherOpen ? {} : sizeOverride;
}

function getMinSize(floatingWindow: FloatingWindow): Size {
  const { toolId } = floatingWindow;
  const minSize = toolId === null ? MIN_WINDOW_SIZE : getTool(toolId).minSize;
  const { width = minSize.width, height = minSize.height } = getSizeOverride(floatingWindow);
  return { width: Math.min(width, minSize.width), height: Math.min(height, minSize.height) };
}

export function getExpandedBounds(floatingWindow: FloatingWindow, area: DisplayArea): WindowBounds {
  const { bounds } = getPlacement(floatingWindow, area);
  const { width = bounds.width, height = bounds.height } = getSizeOverride(floatingWindow);
  return clampBounds({ ...bounds, width, height }, getMinSize(floatingWindow), area);
}

function getBubbleSpec({ id, hasCountdown }: FloatingWindow, bounds: WindowBounds): WindowSpec {
  return {
    id,
    ...bounds,
    minWidth: BUBBLE_SIZE,
    minHeight: BUBBLE_SIZE,
    dragHandleHeight: BUBBLE_SIZE,
    resizeHandleSize: 0,
    isIdle: !hasCountdown,
  };
}

function getExpandedSpec(floatingWindow: FloatingWindow, area: DisplayArea): WindowSpec {
  const minSize = getMinSize(floatingWindow);
  return {
    id: floatingWindow.id,
    ...getExpandedBounds(floatingWindow, area),
    minWidth: minSize.width,
    minHeight: minSize.height,
    dragHandleHeight: TITLE_BAR_HEIGHT,
    resizeHandleSize: RESIZE_HANDLE_SIZE,
    isIdle: false,
  };
}

/** A bubble that would cover an earlier one is displayed beside it; its placement stays as it is. */
export function getWindowSpecs(
  windows: readonly FloatingWindow[],
  area: DisplayArea,
): WindowSpec[] {
  const bubbles: WindowBounds[] = [];
  return windows.map((floatingWindow) => {
    if (!floatingWindow.isCollapsed) return getExpandedSpec(floatingWindow, area);
    const bounds = findFreeBubbleBounds(getPlacement(floatingWindow, area).bubble, bubbles, area);
    bubbles.push(bounds);
    return getBubbleSpec(floatingWindow, bounds);
  });
}
