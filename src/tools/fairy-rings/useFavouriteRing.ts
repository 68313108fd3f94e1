import starIcon from '@iconify-icons/lucide/star';
import { favouriteRingsCollection } from '../../features/fairyRings/favouriteRings';
import { useCollection, useRecord } from '../../features/storage/storageHooks';
import type { HeaderAction } from '../../host/ToolHost';

/** The star of a ring, as the props of an `IconButton` or a header action. */
export function useFavouriteRing(code: string): HeaderAction {
  const favourites = useCollection(favouriteRingsCollection);
  const isActive = useRecord(favouriteRingsCollection, code) !== undefined;
  return {
    icon: starIcon,
    label: isActive ? `Remove ${code} from favourites` : `Add ${code} to favourites`,
    isActive,
    onPress: () =>
      isActive ? favourites.remove(code) : favourites.put(code, { addedAtMs: Date.now() }),
  };
}
