import armourIcon from '@iconify-icons/game-icons/breastplate';
import brokenShieldIcon from '@iconify-icons/game-icons/broken-shield';
import swordsIcon from '@iconify-icons/game-icons/crossed-swords';
import pickaxeIcon from '@iconify-icons/game-icons/mining';
import skullIcon from '@iconify-icons/game-icons/skull-crossed-bones';
import sproutIcon from '@iconify-icons/game-icons/sprout';
import trophyIcon from '@iconify-icons/game-icons/trophy-cup';
import type { ReactNode } from 'react';
import type { GameMode } from '../../game/gameModes';
import type { IconData } from '../../host/ToolHost';
import { GameIcon } from '../icons/GameIcon';

/** The id of each mode's sprite, where it has one, and the icon that is shown without it. */
const MODE_ICONS: Record<GameMode, { id: string | null; fallbackIcon: IconData }> = {
  normal: { id: 'normal', fallbackIcon: trophyIcon },
  ironman: { id: 'ironman', fallbackIcon: armourIcon },
  hardcore: { id: 'hardcore_ironman', fallbackIcon: armourIcon },
  ultimate: { id: 'ultimate_ironman', fallbackIcon: armourIcon },
  deadman: { id: 'deadman', fallbackIcon: skullIcon },
  seasonal: { id: 'seasonal', fallbackIcon: trophyIcon },
  tournament: { id: null, fallbackIcon: swordsIcon },
  freshStart: { id: null, fallbackIcon: sproutIcon },
  skiller: { id: null, fallbackIcon: pickaxeIcon },
  oneDefence: { id: null, fallbackIcon: brokenShieldIcon },
  hardcoreWorlds: { id: null, fallbackIcon: skullIcon },
};

export function ModeIcon({ mode }: { mode: GameMode }): ReactNode {
  return <GameIcon kind="modes" {...MODE_ICONS[mode]} />;
}
