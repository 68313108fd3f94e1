import type { FairyRing } from '../../../features/fairyRings/fairyRings';
import { getDistance } from '../../../features/map/geometry/mapBounds';
import type { MapPlace } from '../../../features/map/mapPlaces';
import type { Clue } from '../../../game/clue';
import { formatCount } from '../../../game/quantity';
import type { WorldPoint } from '../../../game/worldPoint';
import type { ClueFact } from './ClueFact';

const MAX_TELEPORT_COUNT = 2;
const MAX_SURFACE_DISTANCE = 300;
/** Unconnected dungeons lie side by side on the grid, so only a close square is in the same one. */
const MAX_OFF_SURFACE_DISTANCE = 48;
const MAX_ADJACENT_DISTANCE = 15;

/** The `places` within reach of the clue's square, nearest first. */
function listByDistance<Place extends { point?: WorldPoint }>(
  { location }: Clue,
  places: readonly Place[],
): { place: Place; distance: number }[] {
  const targets = [location?.point, location?.surfacePoint].filter((point) => point !== undefined);
  const maxDistance = location?.isOffSurface ? MAX_OFF_SURFACE_DISTANCE : MAX_SURFACE_DISTANCE;
  return places
    .flatMap((place) => {
      const { point } = place;
      if (point === undefined) return [];
      const distance = Math.min(...targets.map((target) => getDistance(point, target)));
      return distance <= maxDistance ? { place, distance: Math.round(distance) } : [];
    })
    .sort((first, second) => first.distance - second.distance);
}

function describeDistance(distance: number): string {
  return `${formatCount(distance, 'square')} in a straight line`;
}

/** The ring that is known to lead to the clue, or else the nearest one. */
export function listFairyRingFacts(clue: Clue, rings: readonly FairyRing[]): ClueFact[] {
  const icon = { symbol: 'fairyRing' } as const;
  const nearbyRings = listByDistance(clue, rings);
  const knownRing = rings.find(({ code }) => code === clue.fairyRing);
  if (knownRing) {
    const isAdjacent = nearbyRings.some(
      ({ place, distance }) => place === knownRing && distance <= MAX_ADJACENT_DISTANCE,
    );
    const requirement = clue.fairyRingAgilityLevel
      ? `The way from it needs ${clue.fairyRingAgilityLevel} Agility`
      : undefined;
    const detail = requirement ?? (isAdjacent ? 'Next to the spot' : knownRing.name);
    return [
      { icon, title: 'Fairy ring', code: knownRing.code, detail, compactDetail: requirement },
    ];
  }
  return nearbyRings.slice(0, 1).map(({ place, distance }) => ({
    icon,
    title: 'Nearest fairy ring',
    code: place.code,
    distance,
    detail: describeDistance(distance),
    compactDetail: describeDistance(distance),
  }));
}

function listTeleportFacts(clue: Clue, places: readonly MapPlace[]): ClueFact[] {
  const teleports = places.filter(({ category }) => category === 'teleport');
  return listByDistance(clue, teleports)
    .slice(0, MAX_TELEPORT_COUNT)
    .map(({ place, distance }) => {
      const detail = `${place.detail}\n${describeDistance(distance)}`;
      return {
        icon: { symbol: 'teleport' },
        title: place.name,
        distance,
        detail,
        compactDetail: detail,
      };
    });
}

/** The nearest teleports and fairy ring, nearest first. A clue's known ring is a main fact instead. */
export function listRouteFacts(
  clue: Clue,
  rings: readonly FairyRing[],
  places: readonly MapPlace[],
): ClueFact[] {
  const ringFacts = clue.fairyRing === undefined ? listFairyRingFacts(clue, rings) : [];
  return [...ringFacts, ...listTeleportFacts(clue, places)].sort(
    (first, second) => (first.distance ?? 0) - (second.distance ?? 0),
  );
}
