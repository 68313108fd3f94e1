import { getSquareCenter } from '../../../../src/features/map/geometry/mapBounds';
import {
  getArchiveCoordinates,
  getTileAt,
  getTileOrigin,
  listTiles,
  projectPosition,
} from '../../../../src/features/map/geometry/tiles';

test.each([
  ['Lumbridge castle', 3222, 3218, 2, [50, 50], [90, 182]],
  ['Lumbridge castle', 3222, 3218, 0, [12, 12], [150.5, 109.5]],
  ['Grand Exchange', 3164, 3487, 2, [49, 54], [114, 130]],
  ['Grand Exchange', 3164, 3487, 0, [12, 13], [92.5, 96.5]],
  ['ring CIS', 1636, 3869, 2, [25, 60], [146, 138]],
  ['ring CIS', 1636, 3869, 0, [6, 15], [100.5, 226.5]],
  ['ring AJP', 1648, 3011, 2, [25, 47], [194, 242]],
  ['ring AJP', 1648, 3011, 0, [6, 11], [112.5, 60.5]],
  ['ring CJQ', 3178, 2445, 2, [49, 38], [170, 202]],
  ['ring CJQ', 3178, 2445, 0, [12, 9], [106.5, 114.5]],
])(
  '%s (%d, %d) at zoom %d is in tile %j at pixel %j',
  (_name, x, y, zoom, expectedTile, expectedPixel) => {
    const tile = getTileAt({ x, y }, zoom);
    const origin = getTileOrigin(tile);
    const marker = projectPosition(getSquareCenter({ x, y }), 2 ** zoom);

    expect([tile.tileX, tile.tileY]).toEqual(expectedTile);
    expect([marker.x - origin.x, marker.y - origin.y]).toEqual(expectedPixel);
  },
);

test('archive rows increase southward', () => {
  expect(getArchiveCoordinates({ zoom: 2, tileX: 50, tileY: 50 })).toEqual([8, 50, 205]);
});

test('bounds that end on a tile edge exclude the next tile', () => {
  expect(listTiles({ minX: 256, maxX: 512, minY: 0, maxY: 256 }, 0)).toEqual([
    { zoom: 0, tileX: 1, tileY: 0 },
  ]);
});
