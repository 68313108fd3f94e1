import type { WorldPoint } from '../../game/worldPoint';
import { defineContent, type ContentFile } from '../content/content';

export const MAP_LOCATION_CATEGORIES = [
  'teleport',
  'transport',
  'dungeon',
  'minigame',
  'agilityCourse',
  'agilityShortcut',
  'farmingPatch',
  'miningSite',
  'fishingSpot',
  'hunterArea',
  'rareTree',
  'runecraftAltar',
  'mooring',
  'salvagingSpot',
] as const;
export type MapLocationCategory = (typeof MAP_LOCATION_CATEGORIES)[number];

export const TELEPORT_TYPES = [
  'standardSpell',
  'ancientSpell',
  'lunarSpell',
  'arceuusSpell',
  'jewellery',
  'scroll',
  'other',
] as const;
type TeleportType = (typeof TELEPORT_TYPES)[number];

export interface MapLocation {
  id: string;
  category: MapLocationCategory;
  /** For a teleport, its destination. */
  name: string;
  point: WorldPoint;
  /** The matching square of the surface, for a location in Prifddinas. */
  surfacePoint?: WorldPoint;
  areaName?: string;
  teleportType?: TeleportType;
  /** The item or object that teleports. Absent for a spell. */
  item?: string;
  /** The display name of the skill that `level` applies to. */
  skill?: string;
  level?: number;
  /** The ores, fish or creatures of a gathering spot. */
  resources?: string[];
}

export const mapLocationsContent = defineContent<ContentFile<MapLocation>>('map-locations');
