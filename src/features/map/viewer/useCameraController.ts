import { useEffect, useState } from 'react';
import { useToolHost, type Size } from '../../../host/ToolHost';
import { useServices } from '../../../services/runtime';
import type { Camera } from '../geometry/camera';
import { createCameraController, type CameraController } from './cameraController';

/** The arguments apply to the first render; the viewport is replaced by the first layout. */
export function useCameraController(
  getInitialCamera: () => Camera,
  initialViewport: Size,
): CameraController {
  const { useNativeDriver } = useServices();
  const { isVisible } = useToolHost();
  const [controller] = useState(() =>
    createCameraController(getInitialCamera(), initialViewport, useNativeDriver),
  );
  useEffect(() => (isVisible ? controller.stopAnimation : undefined), [controller, isVisible]);
  return controller;
}
