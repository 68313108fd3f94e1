import { WIKI_ORIGIN } from '../../game/wikiUrls';
import type { ColorScheme } from '../../ui/colors';

const FOCUS_MESSAGE = 'keyboard-focus:true';
const BLUR_MESSAGE = 'keyboard-focus:false';

/** Whether a page's input has focus. Null for any other message: a page can ask for nothing else. */
export function parseFocusMessage(message: string): boolean | null {
  return message === FOCUS_MESSAGE || message === BLUR_MESSAGE ? message === FOCUS_MESSAGE : null;
}

/**
 * The source of the script that runs in each page. The wiki takes its theme from a cookie, so a page
 * that loaded with another theme reloads once. A window without key focus gets no `focusin` event,
 * so a click on an input requests the focus.
 */
export function createPageScript(colorScheme: ColorScheme): string {
  return `(() => {
    if (window.hasRunesideScript) return;
    window.hasRunesideScript = true;

    const themeCookie = 'theme=${colorScheme}';
    const hasTheme = () => document.cookie.split('; ').includes(themeCookie);
    if (location.origin === '${WIKI_ORIGIN}' && !hasTheme()) {
      document.cookie = themeCookie + '; path=/; max-age=31536000; secure';
      if (hasTheme()) location.reload();
    }

    const postOnInputEvent = (eventName, message) =>
      document.addEventListener(eventName, ({ target }) => {
        if (target.matches('input, textarea')) window.ReactNativeWebView.postMessage(message);
      }, true);
    postOnInputEvent('click', '${FOCUS_MESSAGE}');
    postOnInputEvent('focusout', '${BLUR_MESSAGE}');
  })(); true;`;
}
