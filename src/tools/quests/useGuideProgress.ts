import { useMemo } from 'react';
import { usePlayerRecords } from '../../features/player/playerCollection';
import { guidePositionsCollection } from '../../features/quests/guidePositions';
import { loadQuestGuide } from '../../features/quests/questGuide';
import { questStatesCollection } from '../../features/quests/questStates';
import { useRuntime } from '../../services/runtime';
import {
  getIndexOnNewRoute,
  getRouteSteps,
  getStepIndex,
  getVariants,
  type RouteStep,
} from './guideRoute';

export interface GuideProgress {
  variants: string[];
  /** Undefined for a guide with one route, and until the player has chosen one. */
  variant: string | undefined;
  needsVariant: boolean;
  variantHint: string | undefined;
  steps: RouteStep[];
  stepIndex: number;
  /** Saves the position, and marks a quest that has no state as started. */
  goToStep: (stepIndex: number) => void;
  selectVariant: (variant: string) => void;
}

/** The default player's position in the quest's guide. Null when the quest has no guide. */
export function useGuideProgress(questId: string): GuideProgress | null {
  const runtime = useRuntime();
  const guide = useMemo(() => loadQuestGuide(runtime, questId), [runtime, questId]);
  const positions = usePlayerRecords(guidePositionsCollection);
  const states = usePlayerRecords(questStatesCollection);
  const position = positions.values.get(questId);
  const variants = guide ? getVariants(guide) : [];
  const variant = variants.find((name) => name === position?.variant);
  if (guide === null) return null;
  const steps = getRouteSteps(guide, variant);

  const savePosition = (newVariant: string | undefined, stepIndex: number): void => {
    const stepId = getRouteSteps(guide, newVariant)[stepIndex]?.step.id;
    if (stepId === undefined) return;
    positions.put(questId, { stepId, stepIndex, variant: newVariant, visitedAtMs: Date.now() });
  };

  return {
    variants,
    variant,
    needsVariant: variants.length > 0 && variant === undefined,
    variantHint: guide.records.find((section) => section.variantHint)?.variantHint,
    steps,
    stepIndex: getStepIndex(steps, position),
    goToStep(stepIndex) {
      savePosition(variant, stepIndex);
      if (!states.values.has(questId)) states.put(questId, 'started');
    },
    selectVariant(newVariant) {
      savePosition(
        newVariant,
        getIndexOnNewRoute(getRouteSteps(guide, newVariant), position?.stepId),
      );
    },
  };
}
