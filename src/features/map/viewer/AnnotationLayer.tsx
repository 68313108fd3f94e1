import { memo, useMemo, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getSquareCenter, isWithinBounds, type Position } from '../geometry/mapBounds';
import { projectPosition } from '../geometry/tiles';
import type { MapLabel } from '../mapLabels';
import type { MapBadge, MapMarker } from '../mapMarker';
import { BadgeSymbol, LabelSymbol, MarkerSymbol } from './annotationSymbols';
import type { CameraController } from './cameraController';
import { isLabelInsideViewport, placeAnnotations, type PlacedLabel } from './placeAnnotations';

interface AnchorProps {
  scale: Animated.Value;
  square: Position;
  children: ReactNode;
}

/** Follows the centre of `square` through a zoom, without scaling its children. */
function Anchor({ scale, square: { x, y }, children }: AnchorProps): ReactNode {
  const style = useMemo(() => {
    const unitOffset = projectPosition(getSquareCenter({ x, y }), 1);
    const translateX = Animated.multiply(scale, unitOffset.x);
    const translateY = Animated.multiply(scale, unitOffset.y);
    return [styles.anchor, { transform: [{ translateX }, { translateY }] }];
  }, [scale, x, y]);
  return <Animated.View style={style}>{children}</Animated.View>;
}

const Label = memo(function Label({
  scale,
  label,
  offsetY,
}: PlacedLabel & { scale: Animated.Value }): ReactNode {
  return (
    <Anchor scale={scale} square={label}>
      <LabelSymbol label={label} offsetY={offsetY} />
    </Anchor>
  );
});

const Badge = memo(function Badge(props: { scale: Animated.Value; badge: MapBadge }): ReactNode {
  return (
    <Anchor scale={props.scale} square={props.badge.point}>
      <BadgeSymbol badge={props.badge} />
    </Anchor>
  );
});

interface AnnotationLayerProps {
  controller: CameraController;
  labels: readonly MapLabel[];
  badges: readonly MapBadge[];
  markers: readonly MapMarker[];
  /** False omits clipped labels, because no pan can reveal them. */
  isInteractive: boolean;
}

export const AnnotationLayer = memo(function AnnotationLayer({
  controller,
  labels,
  badges,
  markers,
  isInteractive,
}: AnnotationLayerProps): ReactNode {
  const region = useStore(controller.store, (state) => state.region);
  const viewport = useStore(controller.store, (state) => state.viewport);
  // The store notifies on every camera change. An interactive map must not render on each.
  const fixedCamera = useStore(controller.store, () =>
    isInteractive ? null : controller.getCamera(),
  );
  const { scale } = controller.values;
  const placed = placeAnnotations({ badges, labels }, markers, region);
  const shownLabels = fixedCamera
    ? placed.labels.filter((label) => isLabelInsideViewport(label, fixedCamera, viewport))
    : placed.labels;
  return (
    <>
      {shownLabels.map(({ label, offsetY }) => (
        <Label
          key={`${label.name}/${label.x}/${label.y}`}
          scale={scale}
          label={label}
          offsetY={offsetY}
        />
      ))}
      {placed.badges.map((badge) => (
        <Badge key={badge.id} scale={scale} badge={badge} />
      ))}
      {markers.map(
        (marker, index) =>
          isWithinBounds(marker.point, region.bounds) && (
            <Anchor key={index} scale={scale} square={marker.point}>
              <MarkerSymbol marker={marker} />
            </Anchor>
          ),
      )}
    </>
  );
});

const styles = StyleSheet.create({ anchor: { position: 'absolute', width: 0, height: 0 } });
