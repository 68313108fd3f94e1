import chartLineIcon from '@iconify-icons/lucide/chart-line';
import gridIcon from '@iconify-icons/lucide/layout-grid';
import listIcon from '@iconify-icons/lucide/list';
import refreshIcon from '@iconify-icons/lucide/refresh-cw';
import scaleIcon from '@iconify-icons/lucide/scale';
import sparklesIcon from '@iconify-icons/lucide/sparkles';
import starIcon from '@iconify-icons/lucide/star';
import userCheckIcon from '@iconify-icons/lucide/user-round-check';
import { saveDefaultPlayer } from '../../features/player/defaultPlayer';
import { useFavouriteToggle } from '../../features/player/favouritePlayers';
import { useDocument } from '../../features/storage/storageHooks';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import type { MenuAction } from '../../ui/dialogs/useActionMenu';
import { hiscoresPreferencesDocument } from './hiscoresPreferences';
import type { HiscoresResult } from './useHiscoresView';

type ActionId =
  'refresh' | 'favourite' | 'compare' | 'track' | 'virtualLevels' | 'layout' | 'defaultPlayer';

export function useHiscoresActions({
  player,
  query,
}: HiscoresResult): Record<ActionId, MenuAction> {
  const runtime = useRuntime();
  const { navigateToTool, showToast } = useToolHost();
  const [isFavourite, toggleFavourite] = useFavouriteToggle(player);
  const [{ hasVirtualLevels, hasSkillList }, updatePreferences] = useDocument(
    hiscoresPreferencesDocument,
  );

  return {
    refresh: { label: 'Refresh', icon: refreshIcon, onPress: () => void query.refetch() },
    favourite: {
      label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
      icon: starIcon,
      onPress: toggleFavourite,
    },
    compare: {
      label: 'Compare',
      icon: scaleIcon,
      onPress: () => navigateToTool({ toolId: 'compare', params: player }),
    },
    track: {
      label: 'Track gains',
      icon: chartLineIcon,
      onPress: () => navigateToTool({ toolId: 'tracker', params: player }),
    },
    virtualLevels: {
      label: hasVirtualLevels ? 'Hide virtual levels' : 'Show virtual levels',
      icon: sparklesIcon,
      onPress: () => updatePreferences({ hasVirtualLevels: !hasVirtualLevels }),
    },
    layout: {
      label: hasSkillList ? 'Show skills as a grid' : 'List skills with XP and rank',
      icon: hasSkillList ? gridIcon : listIcon,
      onPress: () => updatePreferences({ hasSkillList: !hasSkillList }),
    },
    defaultPlayer: {
      label: 'Set as my player',
      icon: userCheckIcon,
      onPress() {
        saveDefaultPlayer(runtime, player);
        showToast({ message: `Your tools now use ${player.name}’s levels.` });
      },
    },
  };
}
