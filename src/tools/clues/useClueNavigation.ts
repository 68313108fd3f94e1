import { useMemo } from 'react';
import { getMapRoute } from '../../features/map/mapRoute';
import { readDocument, updateDocument } from '../../features/storage/document';
import type { Clue } from '../../game/clue';
import { getHotColdTier } from '../../game/hotCold';
import type { WorldPoint } from '../../game/worldPoint';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { recentCluesDocument } from './clueDocuments';
import { clueSearchState, EMPTY_SEARCH, EMPTY_SOLVER, solverState } from './clueToolState';
import { GALLERY_VIEW, HOT_COLD_VIEW } from './clueViews';

const MAX_RECENT_CLUE_COUNT = 8;

interface ClueNavigation {
  /** Shows the card, and adds the clue to the recent ones. */
  openClue: (clue: Clue) => void;
  openGallery: () => void;
  /** Shows the solver with the readings that it has. */
  openSolver: () => void;
  /** Shows the solver without readings, for the hot-cold step `clue`. */
  startSolver: (clue: Clue) => void;
  openMap: (point: WorldPoint, label: string) => void;
  /** Ends the current step: clears the search and the solver, and shows the search. */
  startNextClue: () => void;
}

export function useClueNavigation(): ClueNavigation {
  const runtime = useRuntime();
  const { navigateToTool, navigateToToolRoot } = useToolHost();

  return useMemo(() => {
    const openView = (view: string): void => navigateToTool({ toolId: 'clues', params: { view } });
    return {
      openClue({ id }) {
        const otherIds = readDocument(runtime, recentCluesDocument).clueIds.filter(
          (clueId) => clueId !== id,
        );
        const clueIds = [id, ...otherIds].slice(0, MAX_RECENT_CLUE_COUNT);
        updateDocument(runtime, recentCluesDocument, { clueIds });
        navigateToTool({ toolId: 'clues', params: { clueId: id } });
      },
      openGallery: () => openView(GALLERY_VIEW),
      openSolver: () => openView(HOT_COLD_VIEW),
      startSolver(clue) {
        const tier = getHotColdTier(clue.tier);
        runtime.getSingleton(solverState).setState({ ...EMPTY_SOLVER, tier });
        openView(HOT_COLD_VIEW);
      },
      openMap: (point, label) => navigateToTool(getMapRoute(point, label)),
      startNextClue() {
        runtime.getSingleton(clueSearchState).setState(EMPTY_SEARCH);
        runtime.getSingleton(solverState).setState(EMPTY_SOLVER);
        navigateToToolRoot();
      },
    };
  }, [runtime, navigateToTool, navigateToToolRoot]);
}
