import treasureMapIcon from '@iconify-icons/game-icons/treasure-map';
import type { ReactNode } from 'react';
import { cluesContent } from '../../features/clues/cluesContent';
import { useContent } from '../../features/content/content';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { ClueCard } from './card/ClueCard';
import { CompactClueCard } from './card/CompactClueCard';
import { GALLERY_VIEW, HOT_COLD_VIEW } from './clueViews';
import { MapClueGallery } from './gallery/MapClueGallery';
import { HotColdSolver } from './hotCold/HotColdSolver';
import { ClueSearchScreen } from './search/ClueSearchScreen';

export function CluesTool({ params }: ToolProps<'clues'>): ReactNode {
  if (params.clueId !== undefined) return <ClueScreen clueId={params.clueId} />;
  if (params.view === GALLERY_VIEW) return <MapClueGallery />;
  if (params.view === HOT_COLD_VIEW) return <HotColdSolver />;
  return <ClueSearchScreen />;
}

function ClueScreen({ clueId }: { clueId: string }): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const { isCompact } = useTheme();
  const clue = useContent(cluesContent).records.find(({ id }) => id === clueId);
  if (clue !== undefined)
    return isCompact ? <CompactClueCard clue={clue} /> : <ClueCard clue={clue} />;
  return (
    <ScrollBody>
      <EmptyState
        icon={treasureMapIcon}
        title="Clue not found"
        message="It may have left the game in an update."
        action={{ label: 'Search clues', onPress: navigateToToolRoot }}
      />
    </ScrollBody>
  );
}
