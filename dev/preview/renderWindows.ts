import { AppRegistry } from 'react-native';
import { OVERLAY_COMPONENT_NAME } from '../../src/services/OverlayService';
import type { FakeOverlay } from '../fakes/createFakeOverlay';
import { getElement } from './previewElements';
import { applyBounds, enableDragging } from './windowDragging';

interface Surface {
  element: HTMLElement;
  unmount: () => void;
}

/** The signature in react-native-web, whose root tag is an element. */
type RunApplication = (
  name: string,
  parameters: { rootTag: HTMLElement; initialProps: object },
) => { unmount: () => void };

function createSurface(windowId: string, overlay: FakeOverlay): Surface {
  const element = document.createElement('div');
  element.className = 'floating-window';
  getElement('windows').append(element);
  enableDragging(element, windowId, overlay);
  const runApplication = AppRegistry.runApplication as unknown as RunApplication;
  const application = runApplication(OVERLAY_COMPONENT_NAME, {
    rootTag: element,
    initialProps: { windowId },
  });
  return { element, unmount: () => application.unmount() };
}

/** Draws the real window root on the page for each window of the fake module. */
export function renderWindows(overlay: FakeOverlay): void {
  const surfaces = new Map<string, Surface>();
  overlay.store.subscribe(({ windows }, previousState) => {
    if (windows === previousState.windows) return;
    for (const [windowId, { element, unmount }] of surfaces) {
      if (windows.some(({ id }) => id === windowId)) continue;
      surfaces.delete(windowId);
      element.remove();
      // React forbids unmounting a root during the event that closed it.
      queueMicrotask(unmount);
    }
    for (const spec of windows) {
      const surface = surfaces.get(spec.id) ?? createSurface(spec.id, overlay);
      surfaces.set(spec.id, surface);
      applyBounds(surface.element, spec);
    }
  });
}
