import { createCameraAt } from '../../../../src/features/map/geometry/camera';
import { LUMBRIDGE } from '../../../../src/features/map/geometry/mapBounds';
import { getVisibleRegion } from '../../../../src/features/map/geometry/visibleRegion';
import type { MapLabel } from '../../../../src/features/map/mapLabels';
import type { MapBadge } from '../../../../src/features/map/mapMarker';
import {
  isLabelInsideViewport,
  placeAnnotations,
} from '../../../../src/features/map/viewer/placeAnnotations';

const BADGE: MapBadge = { id: 'AIR', point: LUMBRIDGE, color: 'info', symbol: 'AIR' };

function getRegion(scale: number) {
  return getVisibleRegion(createCameraAt(LUMBRIDGE, scale), { width: 2000, height: 2000 });
}

function listNames(labels: MapLabel[], scale: number) {
  return placeAnnotations({ badges: [], labels }, [], getRegion(scale)).labels.map(
    ({ label }) => label.name,
  );
}

test.each([
  [0.125, []],
  [0.25, ['Region']],
  [0.5, ['Region', 'Town']],
  [1, ['Town']],
  [2, ['Town', 'Site']],
])('at %d dp per square the labels are %j', (scale, expectedNames) => {
  const labels: MapLabel[] = [
    { name: 'Site', x: 3222, y: 3018, size: 0 },
    { name: 'Town', x: 3222, y: 3218, size: 1 },
    { name: 'Region', x: 3222, y: 3418, size: 2 },
  ];

  expect(listNames(labels, scale)).toEqual(expectedNames);
});

test('the smallest label is dropped when labels do not all fit', () => {
  const towns = ['A', 'B', 'C'].map((name): MapLabel => ({ name, ...LUMBRIDGE, size: 1 }));

  expect(listNames([{ name: 'Site', ...LUMBRIDGE, size: 0 }, ...towns], 2)).toEqual([
    'A',
    'B',
    'C',
  ]);
});

test('a label moves below a badge on the same square', () => {
  const labels: MapLabel[] = [{ name: 'Lumbridge', ...LUMBRIDGE, size: 1 }];

  const placed = placeAnnotations({ badges: [BADGE], labels }, [], getRegion(2));

  expect(placed.labels[0]?.offsetY).toBeGreaterThan(0);
});

test('a realm north of the surface has no label while the camera is on the surface', () => {
  expect(listNames([{ name: 'Zanaris', x: 2412, y: 4434, size: 2 }], 0.25)).toEqual([]);
});

test.each([
  ['at the centre', 0, 0, true],
  ['across the right edge', 45, 0, false],
  ['across the top edge', 0, 24, false],
])(
  'a label %s (%d east, %d north) is inside the viewport: %s',
  (_name, deltaX, deltaY, isExpectedInside) => {
    const label: MapLabel = {
      name: 'Lumbridge',
      x: LUMBRIDGE.x + deltaX,
      y: LUMBRIDGE.y + deltaY,
      size: 1,
    };
    const viewport = { width: 200, height: 100 };

    expect(
      isLabelInsideViewport({ label, offsetY: 0 }, createCameraAt(LUMBRIDGE, 2), viewport),
    ).toBe(isExpectedInside);
  },
);

test('a badge under a pin is left out', () => {
  expect(
    placeAnnotations({ badges: [BADGE], labels: [] }, [{ point: LUMBRIDGE }], getRegion(2)).badges,
  ).toEqual([]);
});
