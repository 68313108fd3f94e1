import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';

/** Android gives a window key focus some time after the request, without telling JS. */
const FOCUS_POLL_INTERVAL_MS = 100;
const MAX_FOCUS_POLL_COUNT = 5;

/**
 * Returns a function that reads the clipboard. Android withholds it from a window without key focus,
 * so the window takes the focus, and keeps it afterwards only if `hasFocusedField()`.
 */
export function useClipboardReader(): (hasFocusedField: () => boolean) => Promise<string> {
  const { clipboard } = useServices();
  const { setKeyboardFocus, density } = useToolHost();

  return async function readClipboard(hasFocusedField) {
    const pollCount = density === 'compact' ? MAX_FOCUS_POLL_COUNT : 0;
    setKeyboardFocus(true);
    try {
      let text = await clipboard.getText();
      for (let index = 0; text === '' && index < pollCount; index += 1) {
        await new Promise<void>((resolve) => setTimeout(resolve, FOCUS_POLL_INTERVAL_MS));
        text = await clipboard.getText();
      }
      return text;
    } finally {
      setKeyboardFocus(hasFocusedField());
    }
  };
}
