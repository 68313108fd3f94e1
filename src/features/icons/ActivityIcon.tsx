import crownedSkullIcon from '@iconify-icons/game-icons/crowned-skull';
import trophyIcon from '@iconify-icons/game-icons/trophy';
import type { ReactNode } from 'react';
import { GameIcon } from './GameIcon';

interface ActivityIconProps {
  /** See `getActivityMetric`. */
  metric: string;
  isBoss: boolean;
  size?: number;
}

export function ActivityIcon({ metric, isBoss, size }: ActivityIconProps): ReactNode {
  const fallbackIcon = isBoss ? crownedSkullIcon : trophyIcon;
  return <GameIcon kind="metrics" id={metric} fallbackIcon={fallbackIcon} size={size} />;
}
