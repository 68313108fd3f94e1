import { getQuestRequirements } from '../../features/quests/questProgress';
import type { Quest } from '../../features/quests/quests';
import { evaluateAllRequirements, type Account } from '../../game/evaluateRequirement';
import type { QuestState } from '../../game/Requirement';

export type QuestSort = 'name' | 'main' | 'ironman';

export interface QuestFilters {
  membership: 'all' | 'free' | 'members';
  difficulty: 'all' | Quest['difficulty'];
  progress: 'all' | 'unfinished' | 'notStarted' | QuestState;
  isDoableOnly: boolean;
}

export const NO_QUEST_FILTERS: QuestFilters = {
  membership: 'all',
  difficulty: 'all',
  progress: 'all',
  isDoableOnly: false,
};

export function hasQuestFilters({
  membership,
  difficulty,
  progress,
  isDoableOnly,
}: QuestFilters): boolean {
  return isDoableOnly || [membership, difficulty, progress].some((value) => value !== 'all');
}

/** Whether the quest is unfinished, and each requirement is met or within reach of a boost. */
export function isQuestDoable(quest: Quest, account: Account): boolean {
  if (account.questStates.get(quest.id) === 'finished') return false;
  const status = evaluateAllRequirements(getQuestRequirements(quest, account.mode), account);
  return status === 'met' || status === 'boostable';
}

function matchesProgress(
  progress: QuestFilters['progress'],
  state: QuestState | undefined,
): boolean {
  if (progress === 'unfinished') return state !== 'finished';
  return progress === 'all' || progress === (state ?? 'notStarted');
}

export function filterQuests(
  quests: readonly Quest[],
  { membership, difficulty, progress, isDoableOnly }: QuestFilters,
  account: Account,
): Quest[] {
  return quests.filter(
    (quest) =>
      (membership === 'all' || quest.isMembers === (membership === 'members')) &&
      (difficulty === 'all' || quest.difficulty === difficulty) &&
      matchesProgress(progress, account.questStates.get(quest.id)) &&
      (!isDoableOnly || isQuestDoable(quest, account)),
  );
}

/** The game's quest list ignores a leading article. */
function getSortName({ name }: Quest): string {
  return name.replace(/^(The|An?) /, '').toLowerCase();
}

/** Quests that the optimal order omits come last, by name. */
export function sortQuests(quests: readonly Quest[], sort: QuestSort): Quest[] {
  return quests
    .map((quest) => ({
      quest,
      rank: (sort === 'name' ? null : quest.optimalOrder[sort]) ?? Number.MAX_SAFE_INTEGER,
      name: getSortName(quest),
    }))
    .sort((first, second) => first.rank - second.rank || (first.name < second.name ? -1 : 1))
    .map(({ quest }) => quest);
}
