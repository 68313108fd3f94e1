import * as fc from 'fast-check';
import { clampCamera, createCameraAt } from '../../../../src/features/map/geometry/camera';
import { fitCamera } from '../../../../src/features/map/geometry/fitCamera';
import { LUMBRIDGE } from '../../../../src/features/map/geometry/mapBounds';

const VIEWPORT = { width: 400, height: 300 };
const PIN_HEIGHT = 36;
const PADDING = { top: 44, right: 70, bottom: 24, left: 22 };

test('fitting one square opens it at 4 dp per square', () => {
  expect(fitCamera([LUMBRIDGE], VIEWPORT, PADDING)).toEqual(createCameraAt(LUMBRIDGE, 4));
});

test('every fitted square lies within the padding', async () => {
  const square = fc.record({
    x: fc.integer({ min: 1100, max: 3900 }),
    y: fc.integer({ min: 2200, max: 4100 }),
  });

  await fc.assert(
    fc.property(fc.array(square, { minLength: 1 }), (squares) => {
      const { center, scale } = fitCamera(squares, VIEWPORT, PADDING);
      for (const { x, y } of squares) {
        const left = VIEWPORT.width / 2 + (x + 0.5 - center.x) * scale;
        const top = VIEWPORT.height / 2 - (y + 0.5 - center.y) * scale;
        expect(top).toBeGreaterThan(PADDING.top);
        expect(top).toBeLessThan(VIEWPORT.height - PADDING.bottom);
        expect(left).toBeGreaterThan(PADDING.left);
        expect(left).toBeLessThan(VIEWPORT.width - PADDING.right);
      }
    }),
    { seed: 1 },
  );
});

test.each([110, 160, 200, 300])(
  'in a viewport %i dp high, the clamped camera has room for a pin in the deep Wilderness',
  async (height) => {
    const viewport = { width: 380, height };
    const northernSquare = { x: 3100, y: 3960 };

    await fc.assert(
      fc.property(fc.integer({ min: 2400, max: 3960 }), (southernY) => {
        const squares = [northernSquare, { x: 3100, y: southernY }];
        const { center, scale } = clampCamera(fitCamera(squares, viewport, PADDING), viewport);
        expect(height / 2 - (northernSquare.y - center.y) * scale).toBeGreaterThan(PIN_HEIGHT);
      }),
      { seed: 1 },
    );
  },
);

test('fitting ignores a dungeon square when the first square is on the surface', () => {
  expect(fitCamera([LUMBRIDGE, { x: 3447, y: 9824 }], VIEWPORT, PADDING)).toEqual(
    createCameraAt(LUMBRIDGE),
  );
});
