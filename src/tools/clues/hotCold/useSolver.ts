import { useMemo } from 'react';
import { cluesContent } from '../../../features/clues/cluesContent';
import { useContent } from '../../../features/content/content';
import { useDocument } from '../../../features/storage/storageHooks';
import { useToolState } from '../../../features/storage/toolState';
import type { Clue } from '../../../game/clue';
import {
  findRemainingSpots,
  getHotColdTier,
  type HotColdTier,
  type Temperature,
} from '../../../game/hotCold';
import { clueTierDocument } from '../clueDocuments';
import { EMPTY_SOLVER, solverState, type NamedPosition, type SolverState } from '../clueToolState';

export interface Solver extends SolverState {
  tier: HotColdTier;
  spots: Clue[];
  canUndo: boolean;
  setTier: (tier: HotColdTier) => void;
  setPlaceQuery: (query: string | null) => void;
  setPosition: (position: NamedPosition) => void;
  /** Records `temperature` at the marked position. */
  addReading: (temperature: Temperature) => void;
  /** Removes the marked position, or else the latest reading. */
  undo: () => void;
  reset: () => void;
}

export function useSolver(): Solver {
  const clues = useContent(cluesContent).records;
  const [{ tier: rememberedTier }] = useDocument(clueTierDocument);
  const [state, setState] = useToolState(solverState);
  const { readings, position } = state;
  const tier = state.tier ?? getHotColdTier(rememberedTier);
  const spots = useMemo(() => findRemainingSpots(clues, tier, readings), [clues, tier, readings]);

  return {
    ...state,
    tier,
    spots,
    canUndo: position !== null || readings.length > 0,
    setTier: (newTier) => setState({ tier: newTier }),
    setPlaceQuery: (placeQuery) => setState({ placeQuery }),
    setPosition: (newPosition) => setState({ position: newPosition, placeQuery: null }),
    addReading(temperature) {
      if (position === null) return;
      setState({ tier, readings: [...readings, { ...position, temperature }], position: null });
    },
    undo: () => setState(position ? { position: null } : { readings: readings.slice(0, -1) }),
    reset: () => setState({ ...EMPTY_SOLVER, tier }),
  };
}
