import { useToolHost } from '../../host/ToolHost';
import { defineToolState, useToolState, type ToolStateDefinition } from './toolState';

type DraftsDefinition<Draft> = ToolStateDefinition<{ drafts: ReadonlyMap<string, Draft> }>;

interface DraftModel<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  clearDraft: () => void;
  /** Navigates back, after a confirmation if the draft has changes. */
  leave: () => void;
}

/** Defines the unsaved forms of a tool, by record id. */
export function defineDrafts<Draft>(): DraftsDefinition<Draft> {
  return defineToolState<{ drafts: ReadonlyMap<string, Draft> }>({ drafts: new Map() });
}

/** A form's values: `savedValues` until the first change. They survive a tool switch. */
export function useDraft<Draft extends object>(
  definition: DraftsDefinition<Draft>,
  recordId: string,
  savedValues: Draft,
): DraftModel<Draft> {
  const { requestConfirmation, navigateBack } = useToolHost();
  const [{ drafts }, setState] = useToolState(definition);
  const draft = drafts.get(recordId) ?? savedValues;

  function clearDraft(): void {
    setState((state) => ({ drafts: new Map([...state.drafts].filter(([id]) => id !== recordId)) }));
  }

  async function confirmAndLeave(): Promise<void> {
    const hasChanges = JSON.stringify(draft) !== JSON.stringify(savedValues);
    const request = {
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (hasChanges && !(await requestConfirmation(request))) return;
    clearDraft();
    navigateBack();
  }

  return {
    draft,
    updateDraft: (changes) =>
      setState({ drafts: new Map(drafts).set(recordId, { ...draft, ...changes }) }),
    clearDraft,
    leave: () => void confirmAndLeave(),
  };
}
