import { clamp } from '../../src/game/clamp';
import type { WindowBounds, WindowSpec } from '../../src/services/OverlayService';
import type { FakeOverlay } from '../fakes/createFakeOverlay';

const TOUCH_SLOP = 8;

export function applyBounds(element: HTMLElement, { x, y, width, height }: WindowBounds): void {
  Object.assign(element.style, {
    left: `${x}px`,
    top: `${y}px`,
    width: `${width}px`,
    height: `${height}px`,
  });
}

function getDragMode(spec: WindowSpec, offsetX: number, offsetY: number): 'move' | 'resize' | null {
  if (offsetY < spec.dragHandleHeight) return 'move';
  const isInResizeHandle =
    spec.width - offsetX <= spec.resizeHandleSize && spec.height - offsetY <= spec.resizeHandleSize;
  return isInResizeHandle ? 'resize' : null;
}

/** Moves and resizes a window with the pointer, as the native root view does with a touch. */
export function enableDragging(element: HTMLElement, windowId: string, overlay: FakeOverlay): void {
  element.addEventListener('pointerdown', (downEvent) => {
    const { windows, displayArea: area } = overlay.store.getState();
    const spec = windows.find(({ id }) => id === windowId);
    const { left, top } = element.getBoundingClientRect();
    const mode = spec && getDragMode(spec, downEvent.clientX - left, downEvent.clientY - top);
    if (!spec || !mode) return;

    const { x, y, width, height } = spec;
    const drag = new AbortController();
    let bounds: WindowBounds | null = null;

    const handleMove = (moveEvent: PointerEvent): void => {
      const deltaX = Math.round(moveEvent.clientX - downEvent.clientX);
      const deltaY = Math.round(moveEvent.clientY - downEvent.clientY);
      if (bounds === null && Math.hypot(deltaX, deltaY) < TOUCH_SLOP) return;
      // Capturing retargets the click, so a drag presses no button.
      element.setPointerCapture(moveEvent.pointerId);
      bounds =
        mode === 'move'
          ? {
              width,
              height,
              x: clamp(x + deltaX, 0, area.width - width),
              y: clamp(y + deltaY, 0, area.height - height),
            }
          : {
              x,
              y,
              width: clamp(width + deltaX, spec.minWidth, area.width - x),
              height: clamp(height + deltaY, spec.minHeight, area.height - y),
            };
      applyBounds(element, bounds);
    };
    const handleRelease = (): void => {
      drag.abort();
      if (bounds !== null) overlay.emit('onWindowBoundsChanged', { windowId, ...bounds });
    };
    document.addEventListener('pointermove', handleMove, { signal: drag.signal });
    document.addEventListener('pointerup', handleRelease, { signal: drag.signal });
  });
}
