import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import type { MapRelease } from '../../../services/MapApi';
import { useRuntime } from '../../../services/runtime';
import { COLORS } from '../../../ui/colors';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { getArchiveReader, type ArchiveReader, type MapMetadata } from '../archiveReader';
import type { MapBadge, MapMarker } from '../mapMarker';
import { AnnotationLayer } from './AnnotationLayer';
import type { CameraController } from './cameraController';
import type { GestureOptions } from './gestureTracker';
import { MapTheme } from './mapControls';
import { REGION_LABEL_SIZE } from './placeAnnotations';
import { EMPTY_MAP_COLOR, OPEN_SEA_COLOR, TileLayer } from './TileLayer';
import { useMapGestures } from './useMapGestures';

const NO_ANNOTATIONS: readonly never[] = [];

interface MapViewerProps extends GestureOptions {
  release: MapRelease;
  controller: CameraController;
  markers: readonly MapMarker[];
  badges?: readonly MapBadge[];
  /** False omits the names of kingdoms and oceans, which are too long for a small map. */
  hasRegionNames?: boolean;
}

function useMetadata(reader: ArchiveReader): MapMetadata | 'loading' | 'unreadable' {
  const [metadata, setMetadata] = useState<MapMetadata | 'loading' | 'unreadable'>('loading');
  useEffect(() => {
    let isCurrent = true;
    void reader
      .loadMetadata()
      .catch(() => 'unreadable' as const)
      .then((result) => isCurrent && setMetadata(result));
    return () => {
      isCurrent = false;
    };
  }, [reader]);
  return metadata;
}

function describeMap([marker, otherMarker]: readonly MapMarker[]): string {
  return marker?.label && !otherMarker ? `Map showing ${marker.label}` : 'Map';
}

/** Fills its parent with the map. Controls go beside it, because it takes every touch. */
export function MapViewer({
  release,
  controller,
  markers,
  badges = NO_ANNOTATIONS,
  hasRegionNames = true,
  ...gestureOptions
}: MapViewerProps): ReactNode {
  const reader = getArchiveReader(useRuntime(), release);
  const metadata = useMetadata(reader);
  const labels = useMemo(() => {
    if (typeof metadata === 'string') return NO_ANNOTATIONS;
    return metadata.labels.filter(({ size }) => hasRegionNames || size !== REGION_LABEL_SIZE);
  }, [metadata, hasRegionNames]);
  const isOnSurface = useStore(controller.store, (state) => state.region.isOnSurface);
  const panHandlers = useMapGestures(controller, gestureOptions);
  const worldStyle = useMemo(() => {
    const { offsetX, offsetY, scale } = controller.values;
    const translateX = Animated.multiply(offsetX, scale);
    const translateY = Animated.multiply(offsetY, scale);
    return [styles.world, { transform: [{ translateX }, { translateY }] }];
  }, [controller]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can be laid out with no size.
    if (layout.width > 0) controller.setViewport({ width: layout.width, height: layout.height });
  }

  if (metadata === 'unreadable') {
    return (
      <MapTheme>
        <View style={[styles.viewport, styles.message]}>
          <Text variant="small" align="center">
            The map couldn’t be read. Download it again in Settings.
          </Text>
        </View>
      </MapTheme>
    );
  }
  return (
    <MapTheme>
      <View
        {...panHandlers}
        accessible
        role="img"
        aria-label={describeMap(markers)}
        onLayout={handleLayout}
        style={[styles.viewport, isOnSurface && styles.openSea]}
      >
        <Animated.View style={worldStyle}>
          <TileLayer controller={controller} reader={reader} />
          <AnnotationLayer
            controller={controller}
            labels={labels}
            badges={badges}
            markers={markers}
            isInteractive={gestureOptions.isInteractive}
          />
        </Animated.View>
        {metadata !== 'loading' && (
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={styles.attribution}
          >
            {metadata.attribution}
          </Text>
        )}
      </View>
    </MapTheme>
  );
}

const styles = StyleSheet.create({
  viewport: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: EMPTY_MAP_COLOR,
    pointerEvents: 'box-only',
  },
  openSea: { backgroundColor: OPEN_SEA_COLOR },
  message: { justifyContent: 'center', padding: SPACING.xl },
  world: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 0,
    height: 0,
    pointerEvents: 'none',
  },
  attribution: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingLeft: 10,
    paddingRight: 6,
    borderTopRightRadius: 6,
    backgroundColor: COLORS.dark.background,
    fontSize: 9,
    lineHeight: 13,
    userSelect: 'none',
  },
});
