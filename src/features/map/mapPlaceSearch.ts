import type { Runtime } from '../../services/runtime';
import { MAX_QUERY_LENGTH, normalizeSearchText } from '../search/normalizeSearchText';
import { createTextSearch, type TextSearch } from '../search/textSearch';
import { findNearest, isWithinBounds, WORLD_BOUNDS } from './geometry/mapBounds';
import { createMapPlaces, type MapPlace } from './mapPlaces';
import { searchWithPlaceSlang } from './placeSlang';

/** Places with the same text that lie closer than this are one result, such as a row of fishing spots. */
const MIN_DISTINCT_DISTANCE = 64;

function omitRepeatedPlaces(places: readonly MapPlace[]): MapPlace[] {
  const keptPlacesByText = new Map<string, MapPlace[]>();
  return places.filter((place) => {
    const text = `${place.name}\n${place.detail}`;
    const keptPlaces = keptPlacesByText.get(text) ?? [];
    if (findNearest(keptPlaces, place.point, MIN_DISTINCT_DISTANCE)) return false;
    keptPlacesByText.set(text, [...keptPlaces, place]);
    return true;
  });
}

/** Reads world coordinates as the wiki and RuneLite show them: `(3222,3218,1)` or `x=3222 y=3218`. */
function parseCoordinates(query: string): MapPlace | null {
  const match = /^(?:x ?)?(\d{3,4}) (?:y ?)?(\d{4,5})(?: (?:z ?|plane )?([0-3]))?$/.exec(query);
  if (match === null) return null;
  const point = { x: Number(match[1]), y: Number(match[2]), plane: Number(match[3] ?? 0) };
  if (!isWithinBounds(point, WORLD_BOUNDS)) return null;
  const name = `${point.x}, ${point.y}`;
  return { id: name, category: 'label', name, detail: 'Coordinates', point };
}

/** A singleton factory. Pass a result to `describePlace` and `getMapRoute` to show and open it. */
export function createMapPlaceSearch(runtime: Runtime): TextSearch<MapPlace> {
  const searchText = createTextSearch(
    omitRepeatedPlaces(runtime.getSingleton(createMapPlaces)),
    (place) => ({
      name: place.name,
      keywords: place.detail,
    }),
  );

  function searchPlaces(text: string): MapPlace[] {
    const query = normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH));
    const coordinatePlace = parseCoordinates(query);
    if (coordinatePlace) return [coordinatePlace];
    // A town comes before the teleports and moorings that share its name.
    const places = searchWithPlaceSlang(searchText, query);
    const bestName = places[0]?.name;
    const town = places.find(({ category, name }) => category === 'label' && name === bestName);
    return town ? [town, ...places.filter((place) => place !== town)] : places;
  }

  return Object.assign(searchPlaces, { warmUp: searchText.warmUp });
}
