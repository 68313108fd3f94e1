import * as fc from 'fast-check';
import { createMapPlaces, describePlace } from '../../../src/features/map/mapPlaces';
import { createMapPlaceSearch } from '../../../src/features/map/mapPlaceSearch';
import { PLACE_NAMES_BY_SLANG } from '../../../src/features/map/placeSlang';
import { createTestRuntime } from '../../support/createTestRuntime';

const runtime = createTestRuntime();
const searchPlaces = runtime.getSingleton(createMapPlaceSearch);

test.each(['Varrock', 'Falador', 'Catherby', 'Port Sarim'])(
  'the town %s comes before locations of that name',
  (name) => {
    expect(searchPlaces(name)[0]).toMatchObject({ name, category: 'label' });
  },
);

test.each([
  ['grand exchnage', 'Grand Exchange'],
  ['cooks guild', "Cooks' Guild"],
  ['bjs', 'Island near Zul-Andra'],
  ['glory edge', 'Edgeville'],
  ['GE', 'Grand Exchange'],
  ['wc guild', 'Woodcutting Guild'],
  ['X: 3222, Y: 3218', '3222, 3218'],
  ['x=3222,y=3218,plane=1', '3222, 3218'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchPlaces(query)[0]?.name).toBe(expectedName);
});

test.each([...PLACE_NAMES_BY_SLANG])('the slang "%s" finds "%s" first', (slang, name) => {
  expect(searchPlaces(slang)[0]?.name.toLowerCase()).toContain(name);
});

test('a word that is slang still matches as a prefix', () => {
  expect(searchPlaces('ba').map(({ name }) => name)).toContain('Barrows');
});

test('neighbouring spots with the same text are one result', () => {
  expect(searchPlaces('sacred eel')).toHaveLength(1);
});

test('a resource finds its gathering spots', () => {
  expect(searchPlaces('sacred eel')[0]).toMatchObject({
    category: 'fishingSpot',
    name: 'Zul Andra',
  });
});

test.each(['', '   ', '🗺️', 'مرحبا', '(', '9999, 99999', 'q'.repeat(100_000)])(
  'unusable query %# finds nothing',
  (query) => {
    expect(searchPlaces(query)).toEqual([]);
  },
);

test('any coordinates on the map are found as that point', async () => {
  const points = fc.record({
    x: fc.integer({ min: 960, max: 4223 }),
    y: fc.integer({ min: 1216, max: 12607 }),
    plane: fc.nat(3),
  });

  await fc.assert(
    fc.property(points, fc.constantFrom(' ', ',', ', '), (point, separator) => {
      expect(
        searchPlaces(`(${[point.x, point.y, point.plane].join(separator)})`)[0]?.point,
      ).toEqual(point);
    }),
    { seed: 1 },
  );
});

test('every place has a unique id', () => {
  const places = runtime.getSingleton(createMapPlaces);

  expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
});

test.each([
  ['teleport-varrock', 'Teleport · Standard spellbook · 25 Magic'],
  ['BKS', 'Fairy ring BKS · Off the main map'],
  ['teleport-paddewwa', 'Teleport · Ancient Magicks · 54 Magic · Underground near Edgeville'],
])('the description of %s is "%s"', (id, expectedDescription) => {
  const place = runtime.getSingleton(createMapPlaces).find((candidate) => candidate.id === id)!;

  expect(describePlace(runtime, place)).toBe(expectedDescription);
});
