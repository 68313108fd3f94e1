import type { GuidePosition } from '../../features/quests/guidePositions';
import type {
  GuideItem,
  GuideSection,
  GuideStep,
  QuestGuide,
} from '../../features/quests/questGuide';
import { clamp } from '../../game/clamp';

export interface RouteStep {
  step: GuideStep;
  section: GuideSection;
  isFirstInSection: boolean;
}

/** The names of the guide's alternative routes; empty for a guide with one route. */
export function getVariants(guide: QuestGuide): string[] {
  return [...new Set(guide.records.flatMap(({ variant }) => variant ?? []))];
}

/** The steps of the shared sections and of the sections of `variant`, in order. */
export function getRouteSteps(guide: QuestGuide, variant: string | undefined): RouteStep[] {
  return guide.records
    .filter((section) => section.variant === undefined || section.variant === variant)
    .flatMap((section) =>
      section.steps.map((step, index) => ({ step, section, isFirstInSection: index === 0 })),
    );
}

/** Finds the saved step by its id. When the id is gone, the step now at its index stands in. */
export function getStepIndex(
  steps: readonly RouteStep[],
  position: Pick<GuidePosition, 'stepId' | 'stepIndex'> | undefined,
): number {
  if (position === undefined) return 0;
  const index = steps.findIndex(({ step }) => step.id === position.stepId);
  return index >= 0 ? index : clamp(position.stepIndex, 0, steps.length - 1);
}

/** The items of the step's section, minus the quantities that the step itself lists. */
export function getLaterItems({ step, section }: RouteStep): GuideItem[] {
  return section.items.flatMap((item) => {
    const stepItem = step.items?.find(({ name }) => name === item.name);
    if (stepItem === undefined) return item;
    const quantity = (item.quantity ?? 1) - (stepItem.quantity ?? 1);
    return quantity > 0 ? { ...item, quantity } : [];
  });
}

/** Where a change of route continues: at the same step if it is shared, or where the routes split. */
export function getIndexOnNewRoute(
  steps: readonly RouteStep[],
  stepId: string | undefined,
): number {
  if (stepId === undefined) return 0;
  const index = steps.findIndex(({ step }) => step.id === stepId);
  return index >= 0 ? index : steps.findIndex(({ section }) => section.variant !== undefined);
}
