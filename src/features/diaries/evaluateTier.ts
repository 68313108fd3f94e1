import {
  evaluateAllRequirements,
  type Account,
  type RequirementStatus,
} from '../../game/evaluateRequirement';
import { isIronmanMode, type GameMode } from '../../game/gameModes';
import { mergeRequirements } from '../../game/mergeRequirements';
import { getMissingLevels, sumMissingXp, type MissingLevel } from '../../game/missingLevels';
import type { Requirement } from '../../game/Requirement';
import type { DiaryTask, DiaryTier } from './diaries';

export interface TierEvaluation {
  tier: DiaryTier;
  completedTaskCount: number;
  isComplete: boolean;
  /** Those of the tasks that are not completed, merged. The other fields derive from them. */
  requirements: Requirement[];
  status: RequirementStatus;
  missingLevels: MissingLevel[];
  missingXp: number;
}

export function getTaskRequirements(task: DiaryTask, mode: GameMode): Requirement[] {
  if (!isIronmanMode(mode)) return task.requirements;
  const replacement = mode === 'ultimate' ? task.ultimateIronmanRequirements : undefined;
  return [...(replacement ?? task.requirements), ...(task.ironmanRequirements ?? [])];
}

export function evaluateTier(
  tier: DiaryTier,
  account: Account,
  completedTaskIds: ReadonlySet<string>,
): TierEvaluation {
  const openTasks = tier.tasks.filter(({ id }) => !completedTaskIds.has(id));
  const requirements = mergeRequirements(
    openTasks.flatMap((task) => getTaskRequirements(task, account.mode)),
  );
  const missingLevels = getMissingLevels(requirements, account);
  return {
    tier,
    completedTaskCount: tier.tasks.length - openTasks.length,
    isComplete: openTasks.length === 0,
    requirements,
    status: evaluateAllRequirements(requirements, account),
    missingLevels,
    missingXp: sumMissingXp(missingLevels),
  };
}

/** The tiers that still need XP, with the least XP missing first. */
export function getClosestTiers(evaluations: readonly TierEvaluation[]): TierEvaluation[] {
  return evaluations
    .filter(({ missingXp }) => missingXp > 0)
    .sort((first, second) => first.missingXp - second.missingXp);
}
