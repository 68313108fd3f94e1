import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ArchiveReader } from '../archiveReader';
import {
  formatTileKey,
  getTileOrigin,
  listTiles,
  projectPosition,
  TILE_SIZE,
  type TileAddress,
} from '../geometry/tiles';
import type { VisibleRegion } from '../geometry/visibleRegion';
import type { CameraController } from './cameraController';

/** The tiles' own colours around a dungeon and around the surface. */
export const EMPTY_MAP_COLOR = '#000000';
export const OPEN_SEA_COLOR = '#222F3E';
/** Neighbours overlap by this much, which hides the seams of a fractional scale. */
const TILE_OVERLAP = 0.5;

const Tile = memo(function Tile({
  reader,
  zoom,
  tileX,
  tileY,
}: TileAddress & { reader: ArchiveReader }): ReactNode {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    let isCurrent = true;
    void reader
      .loadTileUri({ zoom, tileX, tileY })
      // `MapViewer` reports an unreadable archive; its tiles stay empty.
      .catch(() => null)
      .then((loadedUri) => isCurrent && setUri(loadedUri));
    return () => {
      isCurrent = false;
    };
  }, [reader, zoom, tileX, tileY]);

  if (uri === undefined) return null;
  const { x: left, y: top } = getTileOrigin({ zoom, tileX, tileY });
  if (uri === null) return <View style={[styles.tile, styles.emptyTile, { left, top }]} />;
  return (
    <Image
      testID={`map-tile-${formatTileKey({ zoom, tileX, tileY })}`}
      source={{ uri }}
      fadeDuration={0}
      resizeMode="stretch"
      style={[styles.tile, { left, top }]}
    />
  );
});

/** Draws open sea over the parts of the outermost tiles that lie beyond `bounds`. */
function SeaFrame({ zoom, bounds }: Pick<VisibleRegion, 'zoom' | 'bounds'>): ReactNode {
  const topLeft = projectPosition({ x: bounds.minX, y: bounds.maxY }, 2 ** zoom);
  const bottomRight = projectPosition({ x: bounds.maxX, y: bounds.minY }, 2 ** zoom);
  const frame = {
    left: topLeft.x - TILE_SIZE,
    top: topLeft.y - TILE_SIZE,
    width: bottomRight.x - topLeft.x + 2 * TILE_SIZE,
    height: bottomRight.y - topLeft.y + 2 * TILE_SIZE,
  };
  return <View style={[styles.seaFrame, frame]} />;
}

interface TileLayerProps {
  controller: CameraController;
  reader: ArchiveReader;
}

const TileLevel = memo(function TileLevel({
  controller,
  reader,
  region: { zoom, bounds, isOnSurface },
}: TileLayerProps & { region: VisibleRegion }): ReactNode {
  const style = useMemo(() => {
    const scale = Animated.multiply(controller.values.scale, 2 ** -zoom);
    return [styles.level, { transform: [{ scale }] }];
  }, [controller, zoom]);
  return (
    <Animated.View style={style}>
      {listTiles(bounds, zoom).map((tile) => (
        <Tile key={formatTileKey(tile)} reader={reader} {...tile} />
      ))}
      {isOnSurface && <SeaFrame zoom={zoom} bounds={bounds} />}
    </Animated.View>
  );
});

export const TileLayer = memo(function TileLayer({
  controller,
  reader,
}: TileLayerProps): ReactNode {
  const region = useStore(controller.store, (state) => state.region);
  const previousRegion = useStore(controller.store, (state) => state.previousRegion);
  return [previousRegion, region].map(
    (levelRegion) =>
      levelRegion && (
        <TileLevel
          key={levelRegion.zoom}
          controller={controller}
          reader={reader}
          region={levelRegion}
        />
      ),
  );
});

const styles = StyleSheet.create({
  // A level has no size, so it scales about the world's origin.
  level: { position: 'absolute', width: 0, height: 0 },
  tile: { position: 'absolute', width: TILE_SIZE + TILE_OVERLAP, height: TILE_SIZE + TILE_OVERLAP },
  seaFrame: { position: 'absolute', borderWidth: TILE_SIZE, borderColor: OPEN_SEA_COLOR },
  emptyTile: { backgroundColor: EMPTY_MAP_COLOR },
});
