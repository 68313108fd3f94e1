import { useToolHost } from './ToolHost';

/** Returns the handler of a detail screen's Delete button: it confirms, leaves, then deletes. */
export function useDeleteAction(
  question: { title: string; message: string },
  deleteRecord: () => void,
): () => void {
  const { requestConfirmation, navigateBack } = useToolHost();

  async function confirmAndDelete(): Promise<void> {
    const request = { ...question, confirmLabel: 'Delete', isDestructive: true };
    if (!(await requestConfirmation(request))) return;
    navigateBack();
    deleteRecord();
  }
  return () => void confirmAndDelete();
}
