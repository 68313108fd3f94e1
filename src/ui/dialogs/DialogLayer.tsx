import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Fill } from '../layout';
import { DialogSheet } from './DialogSheet';
import type { DialogStore } from './dialogStore';
import { ToastBar } from './ToastBar';

interface DialogLayerProps {
  store: DialogStore;
  bottomInset?: number;
  children: ReactNode;
}

/** Draws the dialog and the toast of `store` over `children`. */
export function DialogLayer({ store, bottomInset = 0, children }: DialogLayerProps): ReactNode {
  const { dialog, toast } = useStore(store);
  const dismissToast = useCallback(() => store.setState({ toast: null }), [store]);
  return (
    <Fill>
      <Fill aria-hidden={dialog !== null}>{children}</Fill>
      {toast && <ToastBar toast={toast} bottomInset={bottomInset} onDismiss={dismissToast} />}
      {dialog && <DialogSheet dialog={dialog} bottomInset={bottomInset} />}
    </Fill>
  );
}
