import arrowUpIcon from '@iconify-icons/lucide/arrow-up-from-line';
import locateIcon from '@iconify-icons/lucide/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createCameraAt } from '../../features/map/geometry/camera';
import { findSurfacePosition, LUMBRIDGE } from '../../features/map/geometry/mapBounds';
import { MapButton, MapIconButton, ZoomButtons } from '../../features/map/viewer/mapControls';
import { useToolHost } from '../../host/ToolHost';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { PlaceCard } from './PlaceCard';
import { UpdateNotice } from './UpdateNotice';
import type { MapSession } from './useMapSession';

/** From this width, cards lie beside the zoom buttons instead of below them. */
const MIN_WIDE_LAYOUT_WIDTH = 560;
const WIDE_CARD_WIDTH = 320;

/** The zoom buttons, the way back to the surface, and the selected place. */
export function MapBottomBar({
  session: { controller, selectedPlace },
}: {
  session: MapSession;
}): ReactNode {
  const { contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const isOnSurface = useStore(controller.store, (state) => state.isOnSurface);

  function returnToSurface(): void {
    const { center, scale } = controller.getCamera();
    controller.setCamera(createCameraAt(findSurfacePosition(center) ?? LUMBRIDGE, scale));
  }

  function centerOnPin(): void {
    if (selectedPlace) controller.setCamera(createCameraAt(selectedPlace.point));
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
            <MapIconButton icon={locateIcon} label="Centre on the pin" onPress={centerOnPin} />
          )}
          {!isOnSurface && (
            <MapIconButton icon={arrowUpIcon} label="Back to surface" onPress={returnToSurface} />
          )}
        </View>
      </View>
    );
  }

  const isWide = contentSize.width >= MIN_WIDE_LAYOUT_WIDTH;
  return (
    <View style={[styles.layer, styles.stack, isWide && styles.wideStack]}>
      <ZoomButtons controller={controller} style={styles.zoomButtons} />
      <View style={[styles.cards, isWide && styles.wideCards]}>
        {surfaceButton}
        {selectedPlace ? (
          <PlaceCard place={selectedPlace} onCenter={centerOnPin} />
        ) : (
          <UpdateNotice />
        )}
      </View>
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
    wideStack: {
      flexDirection: 'row-reverse',
      justifyContent: 'space-between',
      alignItems: 'flex-end',
    },
    zoomButtons: { alignSelf: 'flex-end' },
    cards: { gap: SPACING.sm, pointerEvents: 'box-none' },
    wideCards: { width: WIDE_CARD_WIDTH },
    surfaceButton: { alignSelf: 'flex-start' },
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
