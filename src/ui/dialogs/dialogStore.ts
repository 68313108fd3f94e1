import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChoiceRequest, ConfirmationRequest, Dialogs, Toast } from '../../host/ToolHost';

export type OpenDialog = { close: (result: unknown) => void } & (
  | { kind: 'confirmation'; request: ConfirmationRequest }
  | { kind: 'choice'; request: ChoiceRequest<unknown> }
);

interface DialogState {
  dialog: OpenDialog | null;
  toast: Toast | null;
}

export type DialogStore = StoreApi<DialogState> & { dialogs: Dialogs };

/** Holds the one dialog and the one toast of a surface. A new dialog dismisses the open one. */
export function createDialogStore(): DialogStore {
  const store = createStore<DialogState>(() => ({ dialog: null, toast: null }));

  function openDialog(createDialog: (close: OpenDialog['close']) => OpenDialog): Promise<unknown> {
    store.getState().dialog?.close(null);
    return new Promise((resolve) => {
      const dialog = createDialog((result) => {
        store.setState({ dialog: null });
        resolve(result);
      });
      store.setState({ dialog });
    });
  }

  const dialogs: Dialogs = {
    requestConfirmation: async (request) =>
      (await openDialog((close) => ({ kind: 'confirmation', request, close }))) === true,
    requestChoice: <Value>(request: ChoiceRequest<Value>) =>
      openDialog((close) => ({ kind: 'choice', request, close })) as Promise<Value | null>,
    showToast: (toast) => store.setState({ toast }),
  };
  return { ...store, dialogs };
}
