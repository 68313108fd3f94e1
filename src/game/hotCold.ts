import type { Clue } from './clue';
import { getSquareDistance } from './squareDistance';
import type { WorldPoint } from './worldPoint';

export type HotColdTier = 'beginner' | 'master';

/** The strange device's messages, from the farthest to the nearest. */
export const TEMPERATURES = [
  'Ice cold',
  'Very cold',
  'Cold',
  'Warm',
  'Hot',
  'Very hot',
  'Incredibly hot',
  'Visibly shaking',
] as const;
export type Temperature = (typeof TEMPERATURES)[number];

/** The device shakes within this many squares of the spot. Source: RuneLite's `HotColdTemperature`. */
export const DIG_RADIUS: Record<HotColdTier, number> = { beginner: 3, master: 4 };

export interface HotColdPosition {
  point: WorldPoint;
  /** How many squares the player may be from `point`. */
  toleranceSquares: number;
}

export interface HotColdReading extends HotColdPosition {
  temperature: Temperature;
}

/** Only beginner and master trails have hot-cold steps; any other `tier` gives master. */
export function getHotColdTier(tier: string): HotColdTier {
  return tier === 'beginner' ? 'beginner' : 'master';
}

/** The inclusive range of distances, in squares, at which the device reports `temperature`. */
function getDistanceRange(temperature: Temperature, tier: HotColdTier): [number, number] {
  const ranges: Record<Temperature, [number, number]> = {
    'Ice cold': [500, Infinity],
    'Very cold': [200, 499],
    Cold: [150, 199],
    Warm: [100, 149],
    Hot: [70, 99],
    'Very hot': [30, 69],
    'Incredibly hot': [DIG_RADIUS[tier] + 1, 29],
    'Visibly shaking': [0, DIG_RADIUS[tier]],
  };
  return ranges[temperature];
}

/** The square on the surface that the device measures to. */
export function getSpotPoint(spot: Clue): WorldPoint | undefined {
  return spot.location?.surfacePoint ?? spot.location?.point;
}

/** The hot-cold spots of `tier` that agree with every reading. */
export function findRemainingSpots(
  clues: readonly Clue[],
  tier: HotColdTier,
  readings: readonly HotColdReading[],
): Clue[] {
  let spots = clues.filter((clue) => clue.type === 'hotColdLocation' && clue.tier === tier);
  for (const { point, toleranceSquares, temperature } of readings) {
    const [minDistance, maxDistance] = getDistanceRange(temperature, tier);
    spots = spots.filter((spot) => {
      const spotPoint = getSpotPoint(spot);
      if (spotPoint === undefined) return false;
      const distance = getSquareDistance(point, spotPoint);
      return (
        distance >= minDistance - toleranceSquares && distance <= maxDistance + toleranceSquares
      );
    });
  }
  return spots;
}
