import { useState } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';

function createScrubHandlers(setX: (x: number | null) => void): GestureResponderHandlers {
  let startX = 0;
  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    // A vertical drag that starts on the chart still scrolls the screen.
    onShouldBlockNativeResponder: () => false,
    onPanResponderTerminationRequest: (_event, { dx, dy }) => Math.abs(dy) > Math.abs(dx),
    // `locationX` refers to whichever view is under the finger, so only the first one is used.
    onPanResponderGrant: ({ nativeEvent }) => {
      startX = nativeEvent.locationX;
      setX(startX);
    },
    onPanResponderMove: (_event, { dx }) => setX(startX + dx),
    onPanResponderRelease: () => setX(null),
    onPanResponderTerminate: () => setX(null),
  }).panHandlers;
}

interface ScrubPosition {
  /** The finger's distance from the left edge of the view; null while nothing touches it. */
  x: number | null;
  setX: (x: number | null) => void;
  /** For a view whose children all have `pointerEvents: 'none'`. */
  panHandlers: GestureResponderHandlers;
}

export function useScrubPosition(): ScrubPosition {
  const [x, setX] = useState<number | null>(null);
  const [panHandlers] = useState(() => createScrubHandlers(setX));
  return { x, setX, panHandlers };
}
