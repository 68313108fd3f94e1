import type { TierEvaluation } from '../../features/diaries/evaluateTier';
import { evaluateRequirement, type Account } from '../../game/evaluateRequirement';
import { formatCount } from '../../game/quantity';
import { isAboutQuests } from '../../game/Requirement';
import type { ColorName } from '../../ui/colors';

interface TierSummary {
  /** Fits a cell of the overview grid. */
  label: string;
  headline: string;
  color: ColorName;
}

/** Names the main obstacle. Levels come before quests, which many players never tick. */
export function summarizeTier(evaluation: TierEvaluation, account: Account): TierSummary {
  const { isComplete, status, requirements, missingLevels } = evaluation;
  if (isComplete) return { label: 'Done', headline: 'Complete', color: 'positive' };
  if (status === 'met')
    return { label: 'Ready', headline: 'All requirements met', color: 'positive' };
  if (status === 'boostable')
    return { label: 'Boost', headline: 'Possible with boosts', color: 'info' };

  const unmetRequirements = requirements.filter(
    (requirement) => evaluateRequirement(requirement, account) === 'unmet',
  );
  if (!unmetRequirements.every(isAboutQuests)) {
    if (missingLevels.length === 0)
      return { label: 'Unmet', headline: 'Requirements unmet', color: 'negative' };
    const label = formatCount(missingLevels.length, 'skill');
    return { label, headline: `${label} to train`, color: 'negative' };
  }
  if (status === 'unknown' || hasUnknownLevel(evaluation, account)) {
    const label = formatCount(evaluation.tier.tasks.length - evaluation.completedTaskCount, 'task');
    return { label, headline: 'Some requirements unknown', color: 'textMuted' };
  }
  const label = formatCount(unmetRequirements.length, 'quest');
  return { label, headline: `${label} not marked done`, color: 'accent' };
}

/** Whether a level that the tier asks for is unknown, which makes its missing XP a lower bound. */
export function hasUnknownLevel({ requirements }: TierEvaluation, account: Account): boolean {
  return requirements.some(
    (requirement) =>
      requirement.type === 'skill' && evaluateRequirement(requirement, account) === 'unknown',
  );
}
