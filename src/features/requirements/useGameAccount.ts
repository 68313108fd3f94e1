import { useMemo } from 'react';
import type { Account } from '../../game/evaluateRequirement';
import { useContent } from '../content/content';
import { useDefaultPlayer } from '../player/defaultPlayer';
import { usePlayerRecords } from '../player/playerCollection';
import { getQuestPoints, hasFinishedAllQuests } from '../quests/questProgress';
import { questsContent } from '../quests/quests';
import { questStatesCollection } from '../quests/questStates';
import { useKnownSkills } from '../skills/useKnownSkills';
import { unlocksCollection } from './unlocks';
import { usePlayerTicks } from './usePlayerTicks';

/** Everything that `evaluateRequirement` needs to know about the default player. */
export function useGameAccount(): Account {
  const mode = useDefaultPlayer()?.mode ?? 'normal';
  const skills = useKnownSkills();
  const { records: quests } = useContent(questsContent);
  const { values: questStates } = usePlayerRecords(questStatesCollection);
  const { tickedIds: unlockNames } = usePlayerTicks(unlocksCollection);
  return useMemo(
    () => ({
      mode,
      skills,
      questStates,
      questPoints: getQuestPoints(quests, questStates),
      hasFinishedAllQuests: hasFinishedAllQuests(quests, questStates),
      unlockNames,
    }),
    [mode, skills, quests, questStates, unlockNames],
  );
}
