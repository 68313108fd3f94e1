import * as fc from 'fast-check';
import {
  clampCamera,
  createCameraAt,
  getWorldPosition,
  interpolateCamera,
  MAX_SCALE,
  panCamera,
  zoomCamera,
} from '../../../../src/features/map/geometry/camera';
import {
  findSurfacePosition,
  isOnSurface,
  LUMBRIDGE,
} from '../../../../src/features/map/geometry/mapBounds';

const VIEWPORT = { width: 400, height: 300 };

test('dragging down and to the right moves the centre north-west', () => {
  const camera = panCamera(createCameraAt(LUMBRIDGE, 4), { x: 40, y: 80 });

  expect(camera.center).toEqual({ x: 3212.5, y: 3238.5 });
});

test('every frame of a zoom keeps the square under the anchor in place', async () => {
  const anchors = fc.record({
    x: fc.integer({ min: 0, max: 400 }),
    y: fc.integer({ min: 0, max: 300 }),
  });
  const factors = fc.double({ min: 0.01, max: 100, noNaN: true });
  const fractions = fc.double({ min: 0, max: 1, noNaN: true });
  const start = createCameraAt(LUMBRIDGE, 2);

  await fc.assert(
    fc.property(anchors, factors, fractions, (anchor, factor, fraction) => {
      const frame = interpolateCamera(start, zoomCamera(start, VIEWPORT, factor, anchor), fraction);
      const expected = getWorldPosition(start, VIEWPORT, anchor);
      expect(getWorldPosition(frame, VIEWPORT, anchor)).toEqual({
        x: expect.closeTo(expected.x),
        y: expect.closeTo(expected.y),
      });
    }),
    { seed: 1 },
  );
});

test('zooming stops at the maximum scale', () => {
  expect(zoomCamera(createCameraAt(LUMBRIDGE), VIEWPORT, 100, { x: 0, y: 0 }).scale).toBe(
    MAX_SCALE,
  );
});

test('a camera on the surface cannot be panned off it', () => {
  const camera = clampCamera(panCamera(createCameraAt(LUMBRIDGE), { x: -1e6, y: 1e6 }), VIEWPORT);

  expect(isOnSurface(camera.center)).toBe(true);
});

test('zoomed out fully, the surface is centred', () => {
  const camera = clampCamera(createCameraAt(LUMBRIDGE, 0.001), VIEWPORT);

  expect(camera.center).toEqual({ x: expect.closeTo(2496), y: expect.closeTo(3136) });
});

test('a dungeon target is not clamped to the surface', () => {
  const camera = clampCamera(createCameraAt({ x: 3447, y: 9824 }), VIEWPORT);

  expect(camera.center).toEqual({ x: 3447.5, y: 9824.5 });
});

test.each([
  ['a dungeon', { x: 3447, y: 9824 }, { x: 3447, y: 3424 }],
  ['Prifddinas', { x: 3264, y: 6065 }, { x: 2240, y: 3313 }],
  ['Zanaris', { x: 2412, y: 4434 }, null],
])('the surface position of %s', (_name, position, expected) => {
  expect(findSurfacePosition(position)).toEqual(expected);
});
