import anvilIcon from '@iconify-icons/game-icons/anvil';
import cycleIcon from '@iconify-icons/game-icons/cycle';
import dramaMasksIcon from '@iconify-icons/game-icons/drama-masks';
import lyreIcon from '@iconify-icons/game-icons/lyre';
import mushroomsIcon from '@iconify-icons/game-icons/mushrooms';
import musicalNotesIcon from '@iconify-icons/game-icons/musical-notes';
import padlockIcon from '@iconify-icons/game-icons/padlock';
import scrollIcon from '@iconify-icons/game-icons/scroll-unfurled';
import sextantIcon from '@iconify-icons/game-icons/sextant';
import treasureMapIcon from '@iconify-icons/game-icons/treasure-map';
import thermometerIcon from '@iconify-icons/lucide/thermometer';
import type { ClueType } from '../../game/clue';
import type { IconData } from '../../host/ToolHost';

export const CLUE_TYPE_ICONS: Record<ClueType, IconData> = {
  anagram: cycleIcon,
  cipher: padlockIcon,
  coordinate: sextantIcon,
  cryptic: scrollIcon,
  emote: dramaMasksIcon,
  map: treasureMapIcon,
  faloTheBard: lyreIcon,
  music: musicalNotesIcon,
  fairyRing: mushroomsIcon,
  skillChallenge: anvilIcon,
  hotCold: thermometerIcon,
  hotColdLocation: thermometerIcon,
};
