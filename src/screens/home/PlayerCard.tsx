import type { ReactNode } from 'react';
import { PlayerPicker } from '../../features/player/PlayerPicker';

export function PlayerCard(): ReactNode {
  return <PlayerPicker />;
}
