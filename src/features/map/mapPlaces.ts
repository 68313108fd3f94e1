import type { WorldPoint } from '../../game/worldPoint';
import type { Runtime } from '../../services/runtime';
import { fairyRingsContent } from '../fairyRings/fairyRings';
import { findNearest, findSurfacePosition, isOnSurface, isUnderground } from './geometry/mapBounds';
import { mapLabelsContent } from './mapLabels';
import { mapLocationsContent, type MapLocation, type MapLocationCategory } from './mapLocations';

const MAX_LANDMARK_DISTANCE = 150;

export type MapPlaceCategory = MapLocationCategory | 'label' | 'fairyRing';

/** Anything that can be found on the map: a place name, a fairy ring or a location. */
export interface MapPlace {
  id: string;
  category: MapPlaceCategory;
  name: string;
  /** What kind of place it is, with its level or item. Empty for a place name. */
  detail: string;
  point: WorldPoint;
}

const CATEGORY_NAMES: Record<MapLocationCategory, string> = {
  teleport: 'Teleport',
  transport: 'Transport',
  dungeon: 'Dungeon',
  minigame: 'Minigame',
  agilityCourse: 'Agility course',
  agilityShortcut: 'Agility shortcut',
  farmingPatch: 'Farming patch',
  miningSite: 'Mining site',
  fishingSpot: 'Fishing spot',
  hunterArea: 'Hunter area',
  rareTree: 'Tree',
  runecraftAltar: 'Altar',
  mooring: 'Mooring',
  salvagingSpot: 'Shipwreck',
};

const SPELL_NAMES: Record<string, string> = {
  standardSpell: 'Standard spellbook',
  ancientSpell: 'Ancient Magicks',
  lunarSpell: 'Lunar spellbook',
  arceuusSpell: 'Arceuus spellbook',
  scroll: 'Scroll',
};

function convertLocation(location: MapLocation): MapPlace {
  const {
    id,
    category,
    point,
    areaName,
    teleportType = '',
    item,
    skill,
    level,
    resources,
  } = location;
  const categoryName = CATEGORY_NAMES[category];
  // A gathering spot has only the name of its category, so its area names it.
  const name = areaName && location.name === categoryName ? areaName : location.name;
  const details = [
    categoryName,
    SPELL_NAMES[teleportType] ?? (item === name ? null : item),
    skill && level ? `${level} ${skill}` : null,
    resources?.join(', '),
  ];
  return { id, category, name, point, detail: details.filter(Boolean).join(' · ') };
}

function createLabelPlaces(runtime: Runtime): MapPlace[] {
  return runtime.getSingleton(mapLabelsContent).records.map(({ id, name, x, y }) => ({
    id,
    category: 'label',
    name,
    detail: '',
    point: { x, y, plane: 0 },
  }));
}

/** The `id` of a ring's place is its code. */
export function createMapPlaces(runtime: Runtime): MapPlace[] {
  const rings = runtime.getSingleton(fairyRingsContent).records;
  return [
    ...runtime.getSingleton(createLabelPlaces),
    ...rings.flatMap(({ code, name, point }): MapPlace[] =>
      point ? [{ id: code, category: 'fairyRing', name, detail: `Fairy ring ${code}`, point }] : [],
    ),
    ...runtime.getSingleton(mapLocationsContent).records.map(convertLocation),
  ];
}

/** The towns and seas. A region is too large for "near", and a site too little known. */
function createLandmarks(runtime: Runtime): MapPlace[] {
  const { records } = runtime.getSingleton(mapLabelsContent);
  return runtime
    .getSingleton(createLabelPlaces)
    .filter(({ point }, index) => isOnSurface(point) && records[index]?.size === 1);
}

function describeSurroundings(runtime: Runtime, { name, point }: MapPlace): string {
  const surfacePosition = findSurfacePosition(point);
  if (surfacePosition === null) return 'Off the main map';
  const landmarks = runtime.getSingleton(createLandmarks);
  const landmark = findNearest(landmarks, surfacePosition, MAX_LANDMARK_DISTANCE);
  if (isUnderground(point)) return landmark ? `Underground near ${landmark.name}` : 'Underground';
  if (landmark === null || name.includes(landmark.name) || landmark.name.includes(name)) return '';
  return `Near ${landmark.name}`;
}

/** A subtitle for `place`. It searches for the nearest town, so call it for visible rows only. */
export function describePlace(runtime: Runtime, place: MapPlace): string {
  const parts = [place.detail, describeSurroundings(runtime, place)];
  return parts.filter(Boolean).join(' · ') || 'Place';
}
