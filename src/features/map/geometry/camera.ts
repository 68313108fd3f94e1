import { clamp } from '../../../game/clamp';
import type { Size } from '../../../host/ToolHost';
import {
  getSquareCenter,
  isOnSurface,
  SURFACE_BOUNDS,
  WORLD_BOUNDS,
  type MapBounds,
  type Position,
} from './mapBounds';

export const TARGET_SCALE = 4;
export const MAX_SCALE = 8;
const SMALLEST_SCALE = 1 / 32;
/** Surrounds the whole surface, so that pins and labels at its edge are not clipped. */
const EDGE_MARGIN_DP = 28;
/** The map's edge can be dragged this share of the viewport inward, clear of the controls. */
const OVERSCROLL_RATIO = 0.25;

export interface Camera {
  center: Position;
  /** dp per game square. */
  scale: number;
  /** A camera on the surface cannot be panned off it. */
  isOnSurface: boolean;
}

export function getFittingScale(
  { minX, maxX, minY, maxY }: MapBounds,
  { width, height }: Size,
): number {
  return Math.min(width / (maxX - minX), height / (maxY - minY));
}

function subtractEdgeMargin({ width, height }: Size): Size {
  const subtractMargin = (length: number): number => Math.max(length - 2 * EDGE_MARGIN_DP, 0);
  return { width: subtractMargin(width), height: subtractMargin(height) };
}

/** The scale at which the whole surface is visible. */
export function getMinScale(viewport: Size): number {
  return Math.max(getFittingScale(SURFACE_BOUNDS, subtractEdgeMargin(viewport)), SMALLEST_SCALE);
}

function clampScale(scale: number, viewport: Size): number {
  return clamp(scale, getMinScale(viewport), MAX_SCALE);
}

function clampAxis(center: number, min: number, max: number, visibleSpan: number): number {
  const hiddenSpan = Math.max(max - min - visibleSpan, 0);
  const overscroll = Math.min(visibleSpan * OVERSCROLL_RATIO, hiddenSpan);
  const inset = Math.min(visibleSpan, max - min) / 2 - overscroll;
  return clamp(center, min + inset, max - inset);
}

export function clampCamera(camera: Camera, viewport: Size): Camera {
  const scale = clampScale(camera.scale, viewport);
  const { minX, maxX, minY, maxY } = camera.isOnSurface ? SURFACE_BOUNDS : WORLD_BOUNDS;
  const { width, height } = subtractEdgeMargin(viewport);
  const x = clampAxis(camera.center.x, minX, maxX, width / scale);
  const y = clampAxis(camera.center.y, minY, maxY, height / scale);
  return { ...camera, center: { x, y }, scale };
}

/** `screenPosition` is in dp from the viewport's top-left corner. */
export function getWorldPosition(
  camera: Camera,
  viewport: Size,
  screenPosition: Position,
): Position {
  return {
    x: camera.center.x + (screenPosition.x - viewport.width / 2) / camera.scale,
    y: camera.center.y - (screenPosition.y - viewport.height / 2) / camera.scale,
  };
}

/** Moves the map by `deltaDp` on the screen. */
export function panCamera(camera: Camera, deltaDp: Position): Camera {
  const { center, scale } = camera;
  return {
    ...camera,
    center: { x: center.x - deltaDp.x / scale, y: center.y + deltaDp.y / scale },
  };
}

/** Multiplies the scale by `factor`; the square under `screenPosition` stays in place. */
export function zoomCamera(
  camera: Camera,
  viewport: Size,
  factor: number,
  screenPosition: Position,
): Camera {
  const anchor = getWorldPosition(camera, viewport, screenPosition);
  const scale = clampScale(camera.scale * factor, viewport);
  const ratio = camera.scale / scale;
  const x = anchor.x + (camera.center.x - anchor.x) * ratio;
  const y = anchor.y + (camera.center.y - anchor.y) * ratio;
  return { ...camera, center: { x, y }, scale };
}

/** Linear in the visible span, which keeps the anchor of a zoom in place on the screen. */
export function interpolateCamera(start: Camera, end: Camera, fraction: number): Camera {
  const interpolate = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    ...end,
    center: {
      x: interpolate(start.center.x, end.center.x),
      y: interpolate(start.center.y, end.center.y),
    },
    scale: 1 / interpolate(1 / start.scale, 1 / end.scale),
  };
}

export function createCameraAt(square: Position, scale = TARGET_SCALE): Camera {
  return { center: getSquareCenter(square), scale, isOnSurface: isOnSurface(square) };
}
