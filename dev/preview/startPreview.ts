import { Dimensions } from 'react-native';
import type { ToolRoute } from '../../src/host/toolRoutes';
import { openWindows } from '../../src/overlay/openWindows';
import { registerRoots } from '../../src/registerRoots';
import type { Runtime } from '../../src/services/runtime';
import { connectPreviewControls, setDisplaySize } from './connectPreviewControls';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { getPreviewConfig } from './previewConfig';
import { getElement } from './previewElements';
import { renderWindows } from './renderWindows';

declare global {
  interface Window {
    /** The handles that end-to-end tests use. */
    preview: {
      services: PreviewServices;
      runtime: Runtime;
      setDisplaySize: (width: number, height: number) => void;
      /** Changes what `PixelRatio.getFontScale()` reports from the next render on. */
      setFontScale: (fontScale: number) => void;
      openWindow: (route: ToolRoute) => Promise<string>;
    };
  }
}

export function startPreview(): void {
  const config = getPreviewConfig();
  const services = createPreviewServices(config);
  getElement('data-notice').textContent = config.isLive
    ? 'Preview with live game data'
    : 'Preview with sample data';
  connectPreviewControls(services);
  renderWindows(services.overlay);

  const runtime = registerRoots(services);
  window.preview = {
    services,
    runtime,
    setDisplaySize: (width, height) => setDisplaySize(services, width, height),
    setFontScale: (fontScale) => Object.assign(Dimensions.get('window'), { fontScale }),
    openWindow: (route) => openWindows(runtime, route),
  };
}
