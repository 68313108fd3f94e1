import { useCallback } from 'react';
import { formatCount } from '../../game/quantity';
import type { QuestState } from '../../game/Requirement';
import { useToolHost, type ConfirmationRequest } from '../../host/ToolHost';
import { useSingleton } from '../../services/runtime';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { usePlayerRecords } from '../player/playerCollection';
import { getMissingPrerequisites } from './questProgress';
import { createQuestsById } from './quests';
import { questStatesCollection } from './questStates';

const MAX_LISTED_NAME_COUNT = 3;

const STATE_DESCRIPTIONS = { started: 'started', finished: 'complete' };

function createPrerequisiteRequest(names: string[]): ConfirmationRequest {
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return {
    title: `Also tick ${formatCount(names.length, 'earlier quest')}?`,
    message: `This quest needs ${listedNames}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}.`,
    confirmLabel: 'Tick all',
    cancelLabel: 'Only this one',
  };
}

/**
 * Returns a function that sets a quest's state for the default player; null means not started. It
 * then offers to set the prerequisites too, and shows a toast that undoes the whole change.
 */
export function useSetQuestState(): (questId: string, state: QuestState | null) => void {
  const { requestConfirmation, showToast, density } = useToolHost();
  const hasRoomForName = !useHasStackedLayout() && density === 'regular';
  const questsById = useSingleton(createQuestsById);
  const records = usePlayerRecords(questStatesCollection);

  return useCallback(
    (questId, state) => {
      const previousStates = records.values;
      const getName = (id: string): string => questsById.get(id)?.name ?? id;

      function writeState(id: string, newState: QuestState | null): void {
        if (newState === null) records.remove(id);
        else records.put(id, newState);
      }

      function showUndoToast(changedIds: string[]): void {
        const description = state === null ? 'not started' : STATE_DESCRIPTIONS[state];
        const singleQuestMessage = hasRoomForName
          ? `${getName(questId)} marked ${description}`
          : `Marked ${description}`;
        const undoChanges = (): void =>
          changedIds.forEach((id) => writeState(id, previousStates.get(id) ?? null));
        showToast({
          message:
            changedIds.length > 1
              ? `${formatCount(changedIds.length, 'quest')} ticked`
              : singleQuestMessage,
          action: { label: 'Undo', onPress: undoChanges },
        });
      }

      writeState(questId, state);
      const missingStates = getMissingPrerequisites(questId, questsById, previousStates);
      if (state === null || missingStates.size === 0) return showUndoToast([questId]);

      const missingIds = [...missingStates.keys()];
      void requestConfirmation(createPrerequisiteRequest(missingIds.map(getName))).then(
        (isConfirmed) => {
          if (isConfirmed)
            missingStates.forEach((missingState, id) => writeState(id, missingState));
          showUndoToast(isConfirmed ? [questId, ...missingIds] : [questId]);
        },
      );
    },
    [hasRoomForName, questsById, records, requestConfirmation, showToast],
  );
}
