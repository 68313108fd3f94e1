import * as fc from 'fast-check';
import { isWithinBounds, WORLD_BOUNDS } from '../../../src/features/map/geometry/mapBounds';
import { parseMapTarget } from '../../../src/tools/world-map/parseMapTarget';

test('a route without coordinates has no target', () => {
  expect(parseMapTarget({})).toBeNull();
});

test('the plane and the label are optional', () => {
  expect(parseMapTarget({ x: '3222', y: '3218' })).toMatchObject({
    name: 'Marked spot',
    point: { x: 3222, y: 3218, plane: 0 },
  });
});

test.each([
  { x: '3222' },
  { x: '', y: '' },
  { x: '1e99', y: '3218' },
  { x: '3222', y: '3218', plane: '7' },
])('%j is invalid', (params) => {
  expect(parseMapTarget(params)).toBe('invalid');
});

test('any parameters give no target, or a point on the map with a bounded name', async () => {
  const texts = fc.oneof(fc.string(), fc.integer({ min: -100, max: 13_000 }).map(String));

  await fc.assert(
    fc.property(texts, texts, fc.string({ maxLength: 500, size: 'max' }), (x, y, label) => {
      const target = parseMapTarget({ x, y, label });
      return (
        target === 'invalid' ||
        (target !== null && isWithinBounds(target.point, WORLD_BOUNDS) && target.name.length <= 120)
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
