import { useDefaultPlayer } from '../player/defaultPlayer';
import { getPlayerKey } from '../player/playerProgress';
import { defineToolState, useToolState } from '../storage/toolState';

/** Typed text by field name. A field without an entry shows its prefilled value. */
export type NumberDrafts = Partial<Record<string, string>>;

const draftsState = defineToolState<Record<string, NumberDrafts>>({});

interface NumberDraftsApi {
  drafts: NumberDrafts;
  /** An `undefined` value removes that field's draft. */
  updateDrafts: (changes: NumberDrafts) => void;
  clearDrafts: () => void;
}

/** What the default player has typed into the form `formId`. Another player has separate drafts. */
export function useNumberDrafts(formId: string): NumberDraftsApi {
  const key = `${getPlayerKey(useDefaultPlayer())}/${formId}`;
  const [draftsByKey, setState] = useToolState(draftsState);
  return {
    drafts: draftsByKey[key] ?? {},
    updateDrafts: (changes) => setState((state) => ({ [key]: { ...state[key], ...changes } })),
    clearDrafts: () => setState({ [key]: {} }),
  };
}
