import { Animated } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Size } from '../../../host/ToolHost';
import {
  clampCamera,
  getMinScale,
  interpolateCamera,
  MAX_SCALE,
  panCamera,
  zoomCamera,
  type Camera,
} from '../geometry/camera';
import type { Position } from '../geometry/mapBounds';
import { projectPosition } from '../geometry/tiles';
import { getVisibleRegion, isSameRegion, type VisibleRegion } from '../geometry/visibleRegion';

const ZOOM_DURATION_MS = 220;
/** A fling loses 63% of its speed in this time. */
const FLING_TIME_CONSTANT_MS = 300;
const FLING_DURATION_MS = 4 * FLING_TIME_CONSTANT_MS;

/** The state that React renders. A frame of a pan or a zoom normally leaves it unchanged. */
interface ViewState {
  viewport: Size;
  region: VisibleRegion;
  /** The last region of the previous zoom level, which stays underneath while tiles load. */
  previousRegion: VisibleRegion | null;
  canZoomIn: boolean;
  canZoomOut: boolean;
}

export interface CameraController {
  store: StoreApi<ViewState>;
  /**
   * The offset of the world's origin from the viewport's centre, in squares, and the scale. The
   * native driver receives each value in its own batch, so a frame can mix old and new values. An
   * offset in dp would then move the map by hundreds of dp during a pinch.
   */
  values: Record<'offsetX' | 'offsetY' | 'scale', Animated.Value>;
  getCamera: () => Camera;
  /** Stops any animation. */
  setCamera: (camera: Camera) => void;
  setViewport: (viewport: Size) => void;
  /** Animates a zoom about `screenPosition`, by default the viewport's centre. */
  zoomBy: (factor: number, screenPosition?: Position) => void;
  /** `velocity` is in dp per ms. */
  startFling: (velocity: Position) => void;
  stopAnimation: () => void;
}

function getViewState(camera: Camera, viewport: Size, lastState?: ViewState): ViewState {
  const region = getVisibleRegion(camera, viewport);
  const { region: lastRegion = region, previousRegion = null } = lastState ?? {};
  return {
    viewport,
    region: isSameRegion(region, lastRegion) ? lastRegion : region,
    previousRegion: region.zoom === lastRegion.zoom ? previousRegion : lastRegion,
    canZoomIn: camera.scale < MAX_SCALE,
    canZoomOut: camera.scale > getMinScale(viewport),
  };
}

export function createCameraController(
  initialCamera: Camera,
  initialViewport: Size,
  useNativeDriver: boolean,
): CameraController {
  const store = createStore(() => getViewState(initialCamera, initialViewport));
  const values = {
    offsetX: new Animated.Value(0, { useNativeDriver }),
    offsetY: new Animated.Value(0, { useNativeDriver }),
    scale: new Animated.Value(initialCamera.scale, { useNativeDriver }),
  };
  let camera = initialCamera;
  let frameRequest = 0;
  /** The end of the running zoom, so that quick presses of a zoom button add up. */
  let zoomTarget: Camera | null = null;

  function applyCamera(nextCamera: Camera, viewport = store.getState().viewport): void {
    const previousScale = camera.scale;
    camera = clampCamera(nextCamera, viewport);
    const center = projectPosition(camera.center, 1);
    values.offsetX.setValue(-center.x);
    values.offsetY.setValue(-center.y);
    // Setting the scale, even to its current value, updates the view of every annotation.
    if (camera.scale !== previousScale) values.scale.setValue(camera.scale);
    store.setState((state) => getViewState(camera, viewport, state));
  }

  function stopAnimation(): void {
    cancelAnimationFrame(frameRequest);
    zoomTarget = null;
  }

  /** `getFrameCamera` receives the elapsed share of `durationMs`, from 0 to 1. */
  function startAnimation(durationMs: number, getFrameCamera: (fraction: number) => Camera): void {
    stopAnimation();
    const startMs = performance.now();
    function drawFrame(): void {
      const fraction = Math.min((performance.now() - startMs) / durationMs, 1);
      applyCamera(getFrameCamera(fraction));
      if (fraction < 1) frameRequest = requestAnimationFrame(drawFrame);
      else zoomTarget = null;
    }
    frameRequest = requestAnimationFrame(drawFrame);
  }

  applyCamera(initialCamera);
  return {
    store,
    values,
    stopAnimation,
    getCamera: () => camera,
    setCamera(nextCamera) {
      stopAnimation();
      applyCamera(nextCamera);
    },
    setViewport: (viewport) => applyCamera(camera, viewport),
    zoomBy(factor, screenPosition) {
      const { viewport } = store.getState();
      const anchor = screenPosition ?? { x: viewport.width / 2, y: viewport.height / 2 };
      const start = camera;
      const end = zoomCamera(zoomTarget ?? camera, viewport, factor, anchor);
      startAnimation(ZOOM_DURATION_MS, (fraction) =>
        fraction === 1 ? end : interpolateCamera(start, end, 1 - (1 - fraction) ** 3),
      );
      zoomTarget = end;
    },
    startFling(velocity) {
      const start = camera;
      startAnimation(FLING_DURATION_MS, (fraction) => {
        const decay = Math.exp((-fraction * FLING_DURATION_MS) / FLING_TIME_CONSTANT_MS);
        const travelMs = FLING_TIME_CONSTANT_MS * (1 - decay);
        return panCamera(start, { x: velocity.x * travelMs, y: velocity.y * travelMs });
      });
    },
  };
}
