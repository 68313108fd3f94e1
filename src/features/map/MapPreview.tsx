import maximizeIcon from '@iconify-icons/lucide/maximize-2';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { WorldPoint } from '../../game/worldPoint';
import { useToolHost } from '../../host/ToolHost';
import type { MapRelease } from '../../services/MapApi';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useInstalledRelease } from './download/mapDownload';
import { createCameraAt } from './geometry/camera';
import { fitCamera, type Padding } from './geometry/fitCamera';
import { LUMBRIDGE } from './geometry/mapBounds';
import type { MapMarker } from './mapMarker';
import { getMapRoute } from './mapRoute';
import { PIN_SIZE } from './viewer/annotationSymbols';
import { MapButton, MapIconButton, MapTheme, ZoomButtons } from './viewer/mapControls';
import { MapViewer } from './viewer/MapViewer';
import { useCameraController } from './viewer/useCameraController';

const UNMEASURED_VIEWPORT = { width: 0, height: 0 };
/** In a narrower preview, the zoom buttons would cover most markers. */
const MIN_WIDTH_WITH_ZOOM_BUTTONS = 160;

interface MapPreviewProps {
  /**
   * The view centres on one marker, fits several, and shows the whole surface for none. A `player`
   * marker never moves the view.
   */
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

/** Keeps a pin, which rises from its square, inside the frame and clear of the zoom buttons. */
function getPinPadding(controlWidth: number): Padding {
  const sidePadding = PIN_SIZE.width / 2 + SPACING.sm;
  return {
    top: PIN_SIZE.height + SPACING.sm,
    right: sidePadding + controlWidth,
    bottom: SPACING.xl,
    left: sidePadding,
  };
}

function getDotPadding(controlWidth: number): Padding {
  return {
    top: SPACING.md,
    right: SPACING.md + controlWidth,
    bottom: SPACING.lg,
    left: SPACING.md,
  };
}

function OpenMapButton({ marker }: { marker: MapMarker | undefined }): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const Control = isCompact ? MapIconButton : MapButton;
  return (
    <Control
      icon={maximizeIcon}
      label="Open map"
      onPress={() =>
        navigateToTool(marker ? getMapRoute(marker.point, marker.label) : { toolId: 'world-map' })
      }
      style={useStyles().openButton}
    />
  );
}

function InstalledMapPreview({
  release,
  markers,
  style,
  hasOpenButton = false,
  isInteractive = false,
  onPressPoint,
}: MapPreviewProps & { release: MapRelease }): ReactNode {
  const { touchSize } = useTheme();
  const styles = useStyles();
  const points = markers.filter(({ kind }) => kind !== 'player').map(({ point }) => point);
  const controller = useCameraController(
    () => createCameraAt(points[0] ?? LUMBRIDGE),
    UNMEASURED_VIEWPORT,
  );
  const viewport = useStore(controller.store, (state) => state.viewport);
  const hasZoomButtons = isInteractive && viewport.width >= MIN_WIDTH_WITH_ZOOM_BUTTONS;

  // The key compares by value, so a caller need not memoise `markers`.
  const pointsKey = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const fitMarkers = useEffectEvent(() => {
    if (viewport === UNMEASURED_VIEWPORT) return;
    const hasPins = markers.some(({ kind = 'pin' }) => kind === 'pin');
    const controlWidth = hasZoomButtons ? touchSize : 0;
    const padding = hasPins ? getPinPadding(controlWidth) : getDotPadding(controlWidth);
    controller.setCamera(fitCamera(points, viewport, padding));
  });
  useLayoutEffect(() => fitMarkers(), [pointsKey, viewport.width, viewport.height]);

  return (
    <View style={[styles.frame, style]}>
      <MapViewer
        release={release}
        controller={controller}
        markers={markers}
        hasRegionNames={false}
        isInteractive={isInteractive}
        onPressPoint={onPressPoint}
      />
      <MapTheme>
        {hasZoomButtons && <ZoomButtons controller={controller} style={styles.zoomButtons} />}
        {hasOpenButton && <OpenMapButton marker={markers[0]} />}
      </MapTheme>
    </View>
  );
}

/** The downloaded map around `markers`. It renders nothing while no map is downloaded. */
export function MapPreview(props: MapPreviewProps): ReactNode {
  const release = useInstalledRelease();
  return release && <InstalledMapPreview {...props} release={release} />;
}

const useStyles = createStylesHook(({ isCompact }) => {
  const inset = isCompact ? SPACING.xs : SPACING.sm;
  return {
    frame: { overflow: 'hidden', borderRadius: isCompact ? RADIUS.small : RADIUS.card },
    zoomButtons: { position: 'absolute', top: inset, right: inset },
    // A window's resize handle takes the bottom-right corner.
    openButton: isCompact
      ? { position: 'absolute', top: inset, left: inset }
      : { position: 'absolute', bottom: inset, right: inset },
  };
});
