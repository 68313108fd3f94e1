import swapBagIcon from '@iconify-icons/game-icons/swap-bag';
import type { ReactNode } from 'react';
import { GameIcon } from './GameIcon';

export function ItemIcon({ itemId, size }: { itemId?: number | null; size?: number }): ReactNode {
  return (
    <GameIcon
      kind="items"
      id={itemId ?? null}
      fallbackIcon={swapBagIcon}
      size={size}
      spriteScale={0.9}
    />
  );
}
