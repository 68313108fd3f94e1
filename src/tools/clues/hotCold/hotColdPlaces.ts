import { cluesContent } from '../../../features/clues/cluesContent';
import { isOnSurface } from '../../../features/map/geometry/mapBounds';
import { createMapPlaces } from '../../../features/map/mapPlaces';
import { createTextSearch, type TextSearch } from '../../../features/search/textSearch';
import { getSpotPoint } from '../../../game/hotCold';
import type { WorldPoint } from '../../../game/worldPoint';
import type { Runtime } from '../../../services/runtime';
import type { NamedPosition } from '../clueToolState';

/** A teleport lands a few squares from its centre, and a player rarely stands on a named square. */
const PLACE_TOLERANCE_SQUARES = 5;

export interface HotColdPlace extends NamedPosition {
  description: string;
}

function createPlace(name: string, description: string, point?: WorldPoint): HotColdPlace[] {
  if (point === undefined || !isOnSurface(point)) return [];
  return [{ name, description, point, toleranceSquares: PLACE_TOLERANCE_SQUARES }];
}

/** Creates the search over teleports, fairy rings and hot-cold spots. An empty query lists all. */
export function createPlaceSearch(runtime: Runtime): TextSearch<HotColdPlace> {
  const mapPlaces = runtime.getSingleton(createMapPlaces);
  const arrivalPlaces = ['teleport', 'fairyRing']
    .flatMap((category) => mapPlaces.filter((place) => place.category === category))
    .flatMap(({ name, detail, point }) => createPlace(name, detail, point));
  const spots = runtime
    .getSingleton(cluesContent)
    .records.filter(({ type }) => type === 'hotColdLocation')
    .flatMap((spot) => createPlace(spot.location?.name ?? '', spot.solution, getSpotPoint(spot)));

  const places = [...arrivalPlaces, ...spots];
  const searchPlaces = createTextSearch(places, ({ name, description }) => ({
    name,
    keywords: description,
  }));
  const listPlaces = (query: string): HotColdPlace[] =>
    query.trim() === '' ? places : searchPlaces(query);
  return Object.assign(listPlaces, { warmUp: searchPlaces.warmUp });
}
