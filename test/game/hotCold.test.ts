import * as fc from 'fast-check';
import type { Clue } from '../../src/game/clue';
import {
  findRemainingSpots,
  TEMPERATURES,
  type HotColdTier,
  type Temperature,
} from '../../src/game/hotCold';
import { CLUES } from '../support/clues';

const ORIGIN = { x: 3000, y: 3000, plane: 0 };

function createSpot(tier: HotColdTier, distance: number): Clue {
  const point = { x: ORIGIN.x + distance, y: ORIGIN.y - distance, plane: 0 };
  const location = { name: 'Spot', point };
  return { id: 'spot', type: 'hotColdLocation', tier, action: 'dig', solution: 'Dig', location };
}

function createReading(temperature: Temperature, toleranceSquares = 0, point = ORIGIN) {
  return { point, toleranceSquares, temperature };
}

test.each([
  ['beginner', 5],
  ['master', 136],
] as const)('without readings, %s has %d spots', (tier, spotCount) => {
  expect(findRemainingSpots(CLUES, tier, [])).toHaveLength(spotCount);
});

test.each([
  ['beginner', 3, 'Visibly shaking'],
  ['beginner', 4, 'Incredibly hot'],
  ['master', 4, 'Visibly shaking'],
  ['master', 29, 'Incredibly hot'],
  ['master', 30, 'Very hot'],
  ['master', 70, 'Hot'],
  ['master', 100, 'Warm'],
  ['master', 150, 'Cold'],
  ['master', 499, 'Very cold'],
  ['master', 500, 'Ice cold'],
] as const)('a %s spot %d diagonal steps away is only %s', (tier, distance, expected) => {
  const spots = [createSpot(tier, distance)];
  const temperatures = TEMPERATURES.filter(
    (temperature) => findRemainingSpots(spots, tier, [createReading(temperature)]).length > 0,
  );
  expect(temperatures).toEqual([expected]);
});

test('an imprecise position keeps a spot just outside the range', () => {
  const spots = [createSpot('master', 104)];
  expect(findRemainingSpots(spots, 'master', [createReading('Hot', 5)])).toEqual(spots);
});

test('a spot must agree with every reading', () => {
  const readings = [createReading('Hot'), createReading('Ice cold')];
  expect(findRemainingSpots([createSpot('master', 80)], 'master', readings)).toEqual([]);
});

test('from any square, each spot has exactly one temperature', async () => {
  const coordinate = fc.integer({ min: 1000, max: 4200 });
  await fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      const spots = TEMPERATURES.flatMap((temperature) =>
        findRemainingSpots(CLUES, 'master', [createReading(temperature, 0, { x, y, plane: 0 })]),
      );
      expect([spots.length, new Set(spots).size]).toEqual([136, 136]);
    }),
    { seed: 5 },
  );
});
