import { useEffect, useLayoutEffect, useState } from 'react';
import { PanResponder, type GestureResponderEvent } from 'react-native';
import type { Position } from '../geometry/mapBounds';
import type { CameraController } from './cameraController';
import { createGestureTracker, type GestureOptions } from './gestureTracker';

type PanHandlers = ReturnType<typeof PanResponder.create>['panHandlers'];

interface MapResponder {
  panHandlers: PanHandlers;
  setOptions: (options: GestureOptions) => void;
  cancelPendingTap: () => void;
}

function createMapResponder(controller: CameraController): MapResponder {
  let options: GestureOptions = { isInteractive: false };
  let viewportOrigin: Position = { x: 0, y: 0 };
  const tracker = createGestureTracker(controller, () => options);

  // `locationX` follows whichever view is under the finger, so it is reliable only at the grant.
  function handleTouches({ nativeEvent }: GestureResponderEvent): void {
    tracker.updateTouches(
      nativeEvent.touches.map(({ pageX, pageY }) => ({
        x: pageX - viewportOrigin.x,
        y: pageY - viewportOrigin.y,
      })),
    );
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => options.isInteractive || options.onPressPoint !== undefined,
    // A surrounding scroll view may take the gesture from a map that only reports taps.
    onPanResponderTerminationRequest: () => !options.isInteractive,
    onShouldBlockNativeResponder: () => options.isInteractive,
    onPanResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      viewportOrigin = { x: pageX - locationX, y: pageY - locationY };
      tracker.startGesture({ x: locationX, y: locationY });
    },
    onPanResponderStart: handleTouches,
    onPanResponderMove: handleTouches,
    onPanResponderEnd: handleTouches,
    onPanResponderRelease: (_event, { vx, vy }) => tracker.endGesture({ x: vx, y: vy }),
  });

  return {
    panHandlers,
    cancelPendingTap: tracker.cancelPendingTap,
    setOptions(nextOptions) {
      options = nextOptions;
    },
  };
}

/** Returns the responder props of the viewport. `options` needs no memoisation. */
export function useMapGestures(controller: CameraController, options: GestureOptions): PanHandlers {
  const [responder] = useState(() => createMapResponder(controller));
  useLayoutEffect(() => responder.setOptions(options));
  useEffect(() => responder.cancelPendingTap, [responder]);
  return responder.panHandlers;
}
