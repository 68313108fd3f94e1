import type { FairyRing } from '../../../src/features/fairyRings/fairyRings';
import type { MapPlace } from '../../../src/features/map/mapPlaces';
import type { Clue } from '../../../src/game/clue';
import { listFairyRingFacts, listRouteFacts } from '../../../src/tools/clues/card/travelFacts';

const getPoint = (x: number, y: number) => ({ x, y, plane: 0 });

const CLUE: Clue = {
  id: 'clue',
  type: 'cryptic',
  tier: 'hard',
  action: 'dig',
  solution: 'Dig',
  location: { name: 'Spot', point: getPoint(3000, 3000) },
};
const RINGS: FairyRing[] = [
  { id: 'far', code: 'AIQ', name: 'Far shore', point: getPoint(3100, 3000) },
  { id: 'near', code: 'AIR', name: 'Near shore', point: getPoint(3030, 3040) },
  { id: 'house', code: 'DIQ', name: 'House' },
];

function createTeleport(name: string, x: number): MapPlace {
  return { id: name, name, category: 'teleport', detail: 'Teleport', point: getPoint(x, 3000) };
}

test('a computed ring is the nearest, and is labelled as a straight-line distance', () => {
  expect(listFairyRingFacts(CLUE, RINGS)).toMatchObject([
    { code: 'AIR', detail: '50 squares in a straight line' },
  ]);
});

test('a known ring takes precedence over a nearer one', () => {
  expect(listFairyRingFacts({ ...CLUE, fairyRing: 'AIQ' }, RINGS)).toMatchObject([
    { code: 'AIQ', detail: 'Far shore' },
  ]);
});

test('a dungeon gets no ring from a neighbouring dungeon', () => {
  const location = { ...CLUE.location!, isOffSurface: true };
  expect(listFairyRingFacts({ ...CLUE, location }, RINGS)).toEqual([]);
});

test('a clue without a square has no nearest ring', () => {
  expect(listFairyRingFacts({ ...CLUE, location: undefined }, RINGS)).toEqual([]);
});

test('the two nearest teleports are listed, nearest first', () => {
  const teleports = [
    createTeleport('C', 3090),
    createTeleport('A', 3001),
    createTeleport('B', 2980),
  ];
  expect(listRouteFacts(CLUE, [], teleports).map(({ title }) => title)).toEqual(['A', 'B']);
});

test('the nearest ring is sorted among the teleports by distance', () => {
  const teleports = [createTeleport('Far', 3090), createTeleport('Near', 3011)];
  expect(listRouteFacts(CLUE, RINGS, teleports).map(({ title }) => title)).toEqual([
    'Near',
    'Nearest fairy ring',
    'Far',
  ]);
});

test('a clue with a known ring has no ring among its routes', () => {
  expect(listRouteFacts({ ...CLUE, fairyRing: 'AIQ' }, RINGS, [])).toEqual([]);
});
