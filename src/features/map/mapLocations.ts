import type { WorldPoint } from '../../game/worldPoint';
import { defineContent, type ContentFile } from '../content/content';

export type MapLocationCategory =
  | 'teleport'
  | 'transport'
  | 'dungeon'
  | 'minigame'
  | 'agilityCourse'
  | 'agilityShortcut'
  | 'farmingPatch'
  | 'miningSite'
  | 'fishingSpot'
  | 'hunterArea'
  | 'rareTree'
  | 'runecraftAltar'
  | 'mooring'
  | 'salvagingSpot';

type TeleportType =
  | 'standardSpell'
  | 'ancientSpell'
  | 'lunarSpell'
  | 'arceuusSpell'
  | 'jewellery'
  | 'scroll'
  | 'other';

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
