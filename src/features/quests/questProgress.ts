import { isQuestStateReached, type Account } from '../../game/evaluateRequirement';
import { isIronmanMode, type GameMode } from '../../game/gameModes';
import type { QuestRequirement, QuestState, Requirement } from '../../game/Requirement';
import type { Quest } from './quests';

type QuestStates = Account['questStates'];

export function getQuestRequirements(quest: Quest, mode: GameMode): Requirement[] {
  return isIronmanMode(mode)
    ? [...quest.requirements, ...quest.ironmanRequirements]
    : quest.requirements;
}

/** The direct prerequisites. A quest inside an `anyOf` is not one, since it can be avoided. */
export function getPrerequisites(quest: Quest | undefined): QuestRequirement[] {
  return quest?.requirements.filter((requirement) => requirement.type === 'quest') ?? [];
}

/** A miniquest's prerequisites can apply to its later parts alone, so starting it implies none. */
export function impliesPrerequisites(
  { state }: QuestRequirement,
  quest: Quest | undefined,
): boolean {
  return state === 'finished' || quest?.type !== 'miniquest';
}

/** A subquest counts until its parent, whose points include it, is finished. */
export function getQuestPoints(quests: readonly Quest[], states: QuestStates): number {
  return quests
    .filter(({ id }) => states.get(id) === 'finished')
    .filter(({ parentId }) => parentId === undefined || states.get(parentId) !== 'finished')
    .reduce((total, { questPoints }) => total + questPoints, 0);
}

/** The condition of the quest cape, which miniquests are no part of. */
export function hasFinishedAllQuests(quests: readonly Quest[], states: QuestStates): boolean {
  return quests.every(({ id, type }) => type !== 'quest' || states.get(id) === 'finished');
}

/** The state that each direct or transitive prerequisite needs and does not yet have, by quest id. */
export function getMissingPrerequisites(
  questId: string,
  questsById: ReadonlyMap<string, Quest>,
  states: QuestStates,
): Map<string, QuestState> {
  const missingStates = new Map<string, QuestState>();
  // A Set also iterates over the ids that are added during the loop.
  const questIds = new Set([questId]);
  for (const id of questIds) {
    for (const prerequisite of getPrerequisites(questsById.get(id))) {
      if (impliesPrerequisites(prerequisite, questsById.get(prerequisite.questId)))
        questIds.add(prerequisite.questId);
      if (
        !isQuestStateReached(prerequisite, states) &&
        !isQuestStateReached(prerequisite, missingStates)
      ) {
        missingStates.set(prerequisite.questId, prerequisite.state);
      }
    }
  }
  return missingStates;
}
