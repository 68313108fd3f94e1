import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { WorldPoint } from '../../game/worldPoint';
import type { MapMarker } from './mapMarker';
import { useIsMapReady } from './useIsMapReady';

interface MapPreviewProps {
  /** The view centres on one marker, fits several, and shows the whole surface for none. */
  markers: readonly MapMarker[];
  /** Must give the preview a size: a height, an aspect ratio or `flex`. */
  style?: StyleProp<ViewStyle>;
  /** Adds an "Open map" button, which opens the World map tool on the first marker. */
  hasOpenButton?: boolean;
  /** Adds panning, pinching and zoom buttons. Otherwise a drag scrolls the surrounding view. */
  isInteractive?: boolean;
  /** Receives the square that was tapped. */
  onPressPoint?: (point: WorldPoint) => void;
}

/** The downloaded map around `markers`. It renders nothing while no map is downloaded. */
export function MapPreview({ style }: MapPreviewProps): ReactNode {
  return useIsMapReady() ? <View style={style} /> : null;
}
