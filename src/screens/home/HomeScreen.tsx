import type { ReactNode } from 'react';
import { useToolHost } from '../../host/ToolHost';
import { SearchPanel } from '../../search/SearchPanel';
import { FullScreenHost } from '../host/FullScreenHost';
import { OverlayToggle } from './OverlayToggle';
import { PlayerCard } from './PlayerCard';
import { ToolGrid } from './ToolGrid';

function HomeContent(): ReactNode {
  const { navigateToTool } = useToolHost();
  return (
    <SearchPanel onOpenRoute={navigateToTool}>
      <PlayerCard />
      <ToolGrid />
    </SearchPanel>
  );
}

export function HomeScreen(): ReactNode {
  return (
    <FullScreenHost title="Runeside" isRoot headerControls={<OverlayToggle />}>
      <HomeContent />
    </FullScreenHost>
  );
}
