import arrowUpIcon from '@iconify-icons/lucide/arrow-up-from-line';
import locateIcon from '@iconify-icons/lucide/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createCameraAt } from '../../features/map/geometry/camera';
import { findSurfacePosition, LUMBRIDGE } from '../../features/map/geometry/mapBounds';
import { MapButton, MapIconButton, ZoomButtons } from '../../features/map/viewer/mapControls';
import { useToolHost } from '../../host/ToolHost';
import { Row } from '../../ui/layout';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { PlaceCard } from './PlaceCard';
import { UpdateNotice } from './UpdateNotice';
import type { MapSession } from './useMapSession';

/** From this width, cards lie beside the zoom buttons instead of below them. */
const MIN_WIDE_LAYOUT_WIDTH = 560;
const WIDE_CARD_WIDTH = 340;

/** The zoom buttons, the way back to the surface, and the selected place. */
export function MapBottomBar({
  session: { controller, selectedPlace, showPlace },
}: {
  session: MapSession;
}): ReactNode {
  const { contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const isOnSurface = useStore(controller.store, (state) => state.region.isOnSurface);

  function returnToSurface(): void {
    const { center, scale } = controller.getCamera();
    controller.setCamera(createCameraAt(findSurfacePosition(center) ?? LUMBRIDGE, scale));
  }

  const surfaceButton = !isOnSurface && (
    <MapButton
      icon={arrowUpIcon}
      label="Back to surface"
      onPress={returnToSurface}
      style={styles.surfaceButton}
    />
  );

  if (isCompact) {
    return (
      <View style={styles.layer}>
        <ZoomButtons controller={controller} style={styles.compactZoomButtons} />
        <View style={styles.compactButtons}>
          {selectedPlace && (
            <MapIconButton
              icon={locateIcon}
              label="Centre on the pin"
              onPress={() => showPlace(selectedPlace)}
            />
          )}
          {!isOnSurface && (
            <MapIconButton icon={arrowUpIcon} label="Back to surface" onPress={returnToSurface} />
          )}
        </View>
      </View>
    );
  }

  const zoomButtons = <ZoomButtons controller={controller} />;
  const card = selectedPlace ? (
    <PlaceCard place={selectedPlace} onShowPlace={showPlace} />
  ) : (
    <UpdateNotice />
  );

  if (contentSize.width >= MIN_WIDE_LAYOUT_WIDTH) {
    return (
      <View style={[styles.layer, styles.stack, styles.buttonRow]}>
        {zoomButtons}
        <View style={styles.wideCards}>
          {surfaceButton && <Row style={styles.touchThrough}>{surfaceButton}</Row>}
          {card}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.layer, styles.stack]}>
      <View style={styles.buttonRow}>
        {zoomButtons}
        {surfaceButton}
      </View>
      {card}
    </View>
  );
}

const useStyles = createStylesHook(({ gutter }) =>
  StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    stack: {
      justifyContent: 'flex-end',
      padding: gutter,
      paddingBottom: SPACING.xl,
      gap: SPACING.sm,
    },
    buttonRow: {
      flexDirection: 'row-reverse',
      justifyContent: 'space-between',
      alignItems: 'flex-end',
      gap: SPACING.sm,
      pointerEvents: 'box-none',
    },
    wideCards: { width: WIDE_CARD_WIDTH, gap: SPACING.sm, pointerEvents: 'box-none' },
    touchThrough: { pointerEvents: 'box-none' },
    surfaceButton: { flexShrink: 1 },
    // The window's resize handle takes the bottom-right corner.
    compactZoomButtons: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
    compactButtons: {
      position: 'absolute',
      left: gutter,
      bottom: SPACING.lg,
      flexDirection: 'row',
      gap: SPACING.xs,
      pointerEvents: 'box-none',
    },
  }),
);
