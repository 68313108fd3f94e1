import type { WorldPoint } from '../../../game/worldPoint';
import { getWorldPosition, panCamera, zoomCamera } from '../geometry/camera';
import { getDistance, type Position } from '../geometry/mapBounds';
import type { CameraController } from './cameraController';

const TAP_SLOP_DP = 8;
const DOUBLE_TAP_SLOP_DP = 40;
const DOUBLE_TAP_TIMEOUT_MS = 260;
/** A finger that rested this long before it lifted starts no fling. */
const MAX_FLING_PAUSE_MS = 80;
const MIN_FLING_SPEED_DP_PER_MS = 0.15;

export interface GestureOptions {
  /** When false, only taps are recognised. */
  isInteractive: boolean;
  onPressPoint?: (point: WorldPoint) => void;
}

/** Every position is in dp from the viewport's top-left corner. */
export interface GestureTracker {
  startGesture: (touch: Position) => void;
  /** Called when a finger moves, lands or lifts. */
  updateTouches: (touches: readonly Position[]) => void;
  /** `velocity` is in dp per ms. */
  endGesture: (velocity: Position) => void;
  cancelPendingTap: () => void;
}

function getMidpoint(first: Position, second = first): Position {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Turns touches into pans, pinches, flings, taps and double taps. */
export function createGestureTracker(
  controller: CameraController,
  getOptions: () => GestureOptions,
): GestureTracker {
  let lastTouches: readonly Position[] = [];
  let lastMoveMs = 0;
  /** Where the finger landed; null once the gesture is no longer a tap. */
  let tapPosition: Position | null = null;
  let hasPinched = false;
  let pendingTap: { position: Position; timer: ReturnType<typeof setTimeout> } | null = null;

  function moveCamera([first, second]: readonly Position[]): void {
    const [lastFirst, lastSecond] = lastTouches;
    if (first === undefined || lastFirst === undefined) return;
    const midpoint = getMidpoint(first, second);
    const lastMidpoint = getMidpoint(lastFirst, lastSecond);
    const delta = { x: midpoint.x - lastMidpoint.x, y: midpoint.y - lastMidpoint.y };
    const factor =
      second && lastSecond
        ? getDistance(first, second) / Math.max(getDistance(lastFirst, lastSecond), 1)
        : 1;
    const { viewport } = controller.store.getState();
    const pannedCamera = panCamera(controller.getCamera(), delta);
    controller.setCamera(zoomCamera(pannedCamera, viewport, factor, midpoint));
    lastMoveMs = performance.now();
  }

  function cancelPendingTap(): void {
    clearTimeout(pendingTap?.timer);
    pendingTap = null;
  }

  function handleTap(position: Position): void {
    const isDoubleTap =
      pendingTap !== null && getDistance(pendingTap.position, position) <= DOUBLE_TAP_SLOP_DP;
    cancelPendingTap();
    if (isDoubleTap) return controller.zoomBy(2, position);

    const { viewport } = controller.store.getState();
    const { x, y } = getWorldPosition(controller.getCamera(), viewport, position);
    function reportTap(): void {
      pendingTap = null;
      getOptions().onPressPoint?.({ x: Math.floor(x), y: Math.floor(y), plane: 0 });
    }
    if (!getOptions().isInteractive) return reportTap();
    pendingTap = { position, timer: setTimeout(reportTap, DOUBLE_TAP_TIMEOUT_MS) };
  }

  return {
    cancelPendingTap,
    startGesture(touch) {
      controller.stopAnimation();
      lastTouches = [touch];
      tapPosition = touch;
      hasPinched = false;
    },
    updateTouches(touches) {
      const [first, second] = touches;
      if (first === undefined) return;
      hasPinched ||= second !== undefined;
      if (tapPosition && !hasPinched && getDistance(tapPosition, first) <= TAP_SLOP_DP) return;
      tapPosition = null;
      // A change of the touch count only sets a new baseline; otherwise the map would jump.
      if (touches.length === lastTouches.length && getOptions().isInteractive) moveCamera(touches);
      lastTouches = touches;
    },
    endGesture(velocity) {
      if (tapPosition) return handleTap(tapPosition);
      const isFling =
        !hasPinched &&
        performance.now() - lastMoveMs <= MAX_FLING_PAUSE_MS &&
        Math.hypot(velocity.x, velocity.y) >= MIN_FLING_SPEED_DP_PER_MS;
      if (isFling && getOptions().isInteractive) controller.startFling(velocity);
    },
  };
}
