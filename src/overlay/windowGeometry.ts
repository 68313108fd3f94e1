import { clamp } from '../game/clamp';
import type { Size } from '../host/ToolHost';
import type { DisplayArea, WindowBounds } from '../services/OverlayService';

export const TITLE_BAR_HEIGHT = 40;
export const BUBBLE_SIZE = 48;

const EDGE_MARGIN = 8;
const BUBBLE_STEP = BUBBLE_SIZE + EDGE_MARGIN;
/** A step of one title bar keeps every title of a cascade visible. */
const CASCADE_STEP = { x: 16, y: TITLE_BAR_HEIGHT };
const CASCADE_LENGTH = 4;
const PORTRAIT_TOP_SHARE = 0.25;

export interface BubblePosition {
  edge: 'left' | 'right';
  y: number;
}

/** Where a window is in one orientation. Clamping never changes it. */
export interface Placement {
  bounds: WindowBounds;
  bubble: BubblePosition;
}

/** Windows cascade on the left, beside the bubbles: the game's controls are on the right. */
export function getDefaultPlacement(size: Size, slotIndex: number, area: DisplayArea): Placement {
  // In portrait the app is usually in front, and its header must stay reachable.
  const top =
    area.orientation === 'portrait' ? Math.round(area.height * PORTRAIT_TOP_SHARE) : EDGE_MARGIN;
  const cascadeIndex = slotIndex % CASCADE_LENGTH;
  return {
    bounds: {
      ...size,
      x: BUBBLE_SIZE + EDGE_MARGIN + cascadeIndex * CASCADE_STEP.x,
      y: top + cascadeIndex * CASCADE_STEP.y,
    },
    bubble: { edge: 'left', y: top + slotIndex * BUBBLE_STEP },
  };
}

export function clampBounds(bounds: WindowBounds, minSize: Size, area: DisplayArea): WindowBounds {
  const width = Math.min(Math.max(bounds.width, minSize.width), area.width);
  const height = Math.min(Math.max(bounds.height, minSize.height), area.height);
  return {
    x: clamp(bounds.x, 0, area.width - width),
    y: clamp(bounds.y, 0, area.height - height),
    width,
    height,
  };
}

function getBubbleBounds({ edge, y }: BubblePosition, area: DisplayArea): WindowBounds {
  return {
    x: edge === 'left' ? 0 : area.width - BUBBLE_SIZE,
    y: clamp(y, 0, area.height - BUBBLE_SIZE),
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
  };
}

/** The bounds nearest to `position` that overlap none of `otherBubbles`, on its own edge if possible. */
export function findFreeBubbleBounds(
  position: BubblePosition,
  otherBubbles: readonly WindowBounds[],
  area: DisplayArea,
): WindowBounds {
  const yValues = [
    position.y,
    ...otherBubbles.flatMap(({ y }) => [y + BUBBLE_STEP, y - BUBBLE_STEP]),
  ].sort((first, second) => Math.abs(first - position.y) - Math.abs(second - position.y));
  const edges = [position.edge, position.edge === 'left' ? 'right' : 'left'] as const;
  const freeBounds = edges
    .flatMap((edge) => yValues.map((y) => getBubbleBounds({ edge, y }, area)))
    .find(({ x, y }) =>
      otherBubbles.every((other) => other.x !== x || Math.abs(other.y - y) >= BUBBLE_SIZE),
    );
  return freeBounds ?? getBubbleBounds(position, area);
}

/** Docks a dragged bubble at the nearer edge. */
export function snapBubble(bounds: WindowBounds, area: DisplayArea): BubblePosition {
  return { edge: bounds.x + bounds.width / 2 <= area.width / 2 ? 'left' : 'right', y: bounds.y };
}
