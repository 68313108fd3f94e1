import { createMapPlaces } from '../../../src/features/map/mapPlaces';
import { findNearestRing } from '../../../src/tools/world-map/findNearestRing';
import { createTestRuntime } from '../../support/createTestRuntime';

const places = createTestRuntime().getSingleton(createMapPlaces);

const findRingNear = (x: number, y: number) =>
  findNearestRing(places, {
    id: 'spot',
    category: 'label',
    name: 'Spot',
    detail: '',
    point: { x, y, plane: 0 },
  });

test('the ring nearest to the Grand Exchange is DKR', () => {
  expect(findRingNear(3164, 3487)).toMatchObject({ ring: { id: 'DKR' }, distance: 36 });
});

test('the square of a ring has no nearest ring', () => {
  expect(findRingNear(3129, 3496)).toBeNull();
});

test('a square off the surface has no nearest ring', () => {
  expect(findRingNear(2420, 4440)).toBeNull();
});
