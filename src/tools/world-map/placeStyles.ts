import mushroomsIcon from '@iconify-icons/game-icons/mushrooms';
import anchorIcon from '@iconify-icons/lucide/anchor';
import dungeonIcon from '@iconify-icons/lucide/door-open';
import fishIcon from '@iconify-icons/lucide/fish';
import footprintsIcon from '@iconify-icons/lucide/footprints';
import gemIcon from '@iconify-icons/lucide/gem';
import mapPinIcon from '@iconify-icons/lucide/map-pin';
import pawPrintIcon from '@iconify-icons/lucide/paw-print';
import pickaxeIcon from '@iconify-icons/lucide/pickaxe';
import routeIcon from '@iconify-icons/lucide/route';
import sparklesIcon from '@iconify-icons/lucide/sparkles';
import sproutIcon from '@iconify-icons/lucide/sprout';
import swordsIcon from '@iconify-icons/lucide/swords';
import treeIcon from '@iconify-icons/lucide/tree-deciduous';
import type { MapBadge } from '../../features/map/mapMarker';
import type { MapPlace, MapPlaceCategory } from '../../features/map/mapPlaces';
import type { IconData } from '../../host/ToolHost';
import type { ColorName } from '../../ui/colors';

export const PLACE_STYLES: Record<MapPlaceCategory, { icon: IconData; color: ColorName }> = {
  label: { icon: mapPinIcon, color: 'accent' },
  fairyRing: { icon: mushroomsIcon, color: 'info' },
  teleport: { icon: sparklesIcon, color: 'violet' },
  dungeon: { icon: dungeonIcon, color: 'negative' },
  farmingPatch: { icon: sproutIcon, color: 'positive' },
  transport: { icon: routeIcon, color: 'text' },
  minigame: { icon: swordsIcon, color: 'text' },
  agilityCourse: { icon: footprintsIcon, color: 'text' },
  agilityShortcut: { icon: footprintsIcon, color: 'text' },
  miningSite: { icon: pickaxeIcon, color: 'text' },
  fishingSpot: { icon: fishIcon, color: 'text' },
  hunterArea: { icon: pawPrintIcon, color: 'text' },
  rareTree: { icon: treeIcon, color: 'text' },
  runecraftAltar: { icon: gemIcon, color: 'text' },
  mooring: { icon: anchorIcon, color: 'text' },
  salvagingSpot: { icon: anchorIcon, color: 'text' },
};

export const MAP_LAYERS: readonly { category: MapPlaceCategory; label: string }[] = [
  { category: 'fairyRing', label: 'Fairy rings' },
  { category: 'teleport', label: 'Teleports' },
  { category: 'dungeon', label: 'Dungeons' },
  { category: 'farmingPatch', label: 'Farming' },
];

export function createBadge({ id, category, point }: MapPlace): MapBadge {
  const { icon, color } = PLACE_STYLES[category];
  return { id, point, color, symbol: category === 'fairyRing' ? id : icon };
}
