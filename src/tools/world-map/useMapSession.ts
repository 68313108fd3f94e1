import { useCallback, useEffect, useState } from 'react';
import { createCameraAt, type Camera } from '../../features/map/geometry/camera';
import { LUMBRIDGE } from '../../features/map/geometry/mapBounds';
import type { MapPlace } from '../../features/map/mapPlaces';
import type { CameraController } from '../../features/map/viewer/cameraController';
import { useCameraController } from '../../features/map/viewer/useCameraController';
import { defineToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import { useSingleton } from '../../services/runtime';

const INITIAL_SCALE = 2;

interface SavedSession {
  /** A function, because the camera changes with every frame. */
  getCamera: () => Camera;
  selectedPlace: MapPlace | null;
}

/** The last view of the tool's first screen. A route with a pin always opens on that pin. */
const savedSessionState = defineToolState<SavedSession>({
  getCamera: () => createCameraAt(LUMBRIDGE, INITIAL_SCALE),
  selectedPlace: null,
});

export interface MapSession {
  controller: CameraController;
  selectedPlace: MapPlace | null;
  /** Null returns to the route's pin, if there is one. */
  selectPlace: (place: MapPlace | null) => void;
  /** Selects `place` and centres the camera on it. */
  showPlace: (place: MapPlace) => void;
}

export function useMapSession(target: MapPlace | null): MapSession {
  const { contentSize } = useToolHost();
  const savedSession = useSingleton(savedSessionState);
  const controller = useCameraController(
    () => (target ? createCameraAt(target.point) : savedSession.getState().getCamera()),
    contentSize,
  );
  const [selectedPlace, selectPlace] = useState(() =>
    target ? null : savedSession.getState().selectedPlace,
  );

  useEffect(() => {
    if (target === null) savedSession.setState({ getCamera: controller.getCamera, selectedPlace });
  }, [savedSession, target, controller, selectedPlace]);

  const showPlace = useCallback(
    (place: MapPlace) => {
      selectPlace(place);
      controller.setCamera(createCameraAt(place.point));
    },
    [controller],
  );

  return { controller, selectedPlace: selectedPlace ?? target, selectPlace, showPlace };
}
