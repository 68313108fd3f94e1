import starIcon from '@iconify-icons/lucide/star';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useFavouriteToggle } from './favouritePlayers';
import type { Player } from './player';

export function FavouriteButton({ player }: { player: Player }): ReactNode {
  const [isFavourite, toggleFavourite] = useFavouriteToggle(player);
  return (
    <IconButton
      icon={starIcon}
      label={
        isFavourite ? `Remove ${player.name} from favourites` : `Add ${player.name} to favourites`
      }
      isActive={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
