import { useEffect, useState } from 'react';
import { useToolHost } from '../../host/ToolHost';
import { parseFocusMessage } from './pageScript';

/** Returns the handler of a page's messages, which may only move key focus into a visible window. */
export function usePageFocus(url: string): (message: string) => void {
  const { setKeyboardFocus, isVisible } = useToolHost();
  const [focusedUrl, setFocusedUrl] = useState<string | null>(null);
  const hasFocus = isVisible && focusedUrl === url;
  useEffect(() => {
    if (!hasFocus) return undefined;
    setKeyboardFocus(true);
    return () => {
      setKeyboardFocus(false);
      setFocusedUrl(null);
    };
  }, [hasFocus, setKeyboardFocus]);

  return (message) => {
    const isFocused = parseFocusMessage(message);
    if (isFocused !== null && isVisible) setFocusedUrl(isFocused ? url : null);
  };
}
