import type { ReactNode } from 'react';
import { Screen, ScrollBody } from '../../ui/Screen';
import { FullScreenHost } from '../host/FullScreenHost';
import { OverlayToggle } from './OverlayToggle';
import { PlayerCard } from './PlayerCard';
import { ToolGrid } from './ToolGrid';

export function HomeScreen(): ReactNode {
  return (
    <FullScreenHost title="Runeside" isRoot headerControls={<OverlayToggle />}>
      <Screen>
        <ScrollBody>
          <PlayerCard />
          <ToolGrid />
        </ScrollBody>
      </Screen>
    </FullScreenHost>
  );
}
