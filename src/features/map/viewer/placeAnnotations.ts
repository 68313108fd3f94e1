import type { Size } from '../../../host/ToolHost';
import type { Camera } from '../geometry/camera';
import { isWithinBounds, type Position } from '../geometry/mapBounds';
import type { VisibleRegion } from '../geometry/visibleRegion';
import type { MapLabel } from '../mapLabels';
import type { MapBadge, MapMarker } from '../mapMarker';
import { createBoxIndex, type Box } from './boxIndex';

export const DOT_SIZE = 10;
export const BADGE_SIZE = 22;
export const TEXT_BADGE_WIDTH = 34;
/** A longer label wraps. */
export const MAX_LABEL_WIDTH = 170;
/** The mean width of a character, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;
const CAPTION_FONT_SIZE = 12;
/** A label whose own position is taken may move down or up, but must stay near its place. */
const MAX_LABEL_SHIFT_DP = 26;
const MAX_LABEL_SHIFT_SQUARES = 26;

export const REGION_LABEL_SIZE = 2;

/** By label size. A label shows from `minScale` up to, but not at, `maxScale`. */
export const LABEL_STYLES = {
  2: { fontSize: 15, minScale: 0.15, maxScale: 1 },
  1: { fontSize: 13, minScale: 0.5, maxScale: Infinity },
  0: { fontSize: 12, minScale: 2, maxScale: Infinity },
};

export interface PlacedLabel {
  label: MapLabel;
  /** In dp, downward. */
  offsetY: number;
}

interface Annotations {
  badges: readonly MapBadge[];
  labels: readonly MapLabel[];
}

function estimateTextSize(text: string, fontSize: number): { width: number; height: number } {
  const width = text.length * fontSize * CHARACTER_WIDTH_RATIO;
  const lineCount = Math.ceil(width / MAX_LABEL_WIDTH);
  return { width: Math.min(width, MAX_LABEL_WIDTH), height: lineCount * fontSize * 1.2 };
}

/** Covers a dot, or a pin above the marker's square and a caption below it. */
function getMarkerBox({ point, label = '', kind = 'pin' }: MapMarker, scale: number): Box {
  const center = { x: point.x * scale, y: point.y * scale };
  if (kind !== 'pin' && label === '') return { ...center, width: DOT_SIZE, height: DOT_SIZE };
  const captionWidth = estimateTextSize(label, CAPTION_FONT_SIZE).width;
  return { ...center, width: Math.max(captionWidth + 16, 28), height: 76 };
}

/** False when an edge of `viewport` would clip the label. */
export function isLabelInsideViewport(
  { label, offsetY }: PlacedLabel,
  { center, scale }: Camera,
  viewport: Size,
): boolean {
  const { width, height } = estimateTextSize(label.name, LABEL_STYLES[label.size].fontSize);
  const distanceX = Math.abs((label.x - center.x) * scale);
  const distanceY = Math.abs((center.y - label.y) * scale + offsetY);
  return distanceX <= (viewport.width - width) / 2 && distanceY <= (viewport.height - height) / 2;
}

/** Chooses what fits in `region` without overlaps: markers first, then badges, then larger labels. */
export function placeAnnotations(
  { badges, labels }: Annotations,
  markers: readonly MapMarker[],
  { bounds, scaleStep: scale }: VisibleRegion,
): { badges: MapBadge[]; labels: PlacedLabel[] } {
  const labelShift = Math.min(MAX_LABEL_SHIFT_DP, MAX_LABEL_SHIFT_SQUARES * scale);
  const boxes = createBoxIndex();
  for (const marker of markers) boxes.addBox(getMarkerBox(marker, scale));

  function reserveBox({ x, y }: Position, size: { width: number; height: number }): boolean {
    const box = { x: x * scale, y: y * scale, width: size.width, height: size.height };
    if (boxes.hasOverlap(box)) return false;
    boxes.addBox(box);
    return true;
  }

  function isShownAtScale({ size }: MapLabel): boolean {
    return scale >= LABEL_STYLES[size].minScale && scale < LABEL_STYLES[size].maxScale;
  }

  return {
    badges: badges
      .filter(({ point }) => isWithinBounds(point, bounds))
      .filter(({ point, symbol }) => {
        const width = typeof symbol === 'string' ? TEXT_BADGE_WIDTH : BADGE_SIZE;
        return reserveBox(point, { width, height: BADGE_SIZE });
      }),
    labels: labels
      .filter((label) => isShownAtScale(label) && isWithinBounds(label, bounds))
      .sort((first, second) => second.size - first.size)
      .flatMap((label) => {
        const size = estimateTextSize(label.name, LABEL_STYLES[label.size].fontSize);
        const offsetY = [0, labelShift, -labelShift].find((offset) =>
          reserveBox({ x: label.x, y: label.y - offset / scale }, size),
        );
        return offsetY === undefined ? [] : { label, offsetY };
      }),
  };
}
