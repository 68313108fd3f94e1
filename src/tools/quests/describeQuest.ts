import {
  QUEST_DIFFICULTY_NAMES,
  QUEST_LENGTH_NAMES,
  type Quest,
} from '../../features/quests/quests';

/** "Novice · Short · Free". */
export function describeQuest({ type, difficulty, length, isMembers }: Quest): string {
  return [
    type === 'miniquest' && 'Miniquest',
    QUEST_DIFFICULTY_NAMES[difficulty],
    QUEST_LENGTH_NAMES[length],
    isMembers ? 'Members' : 'Free',
  ]
    .filter(Boolean)
    .join(' · ');
}
