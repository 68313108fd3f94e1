import { runInNewContext } from 'node:vm';
import { WIKI_ORIGIN } from '../../../src/game/wikiUrls';
import { createPageScript, parseFocusMessage } from '../../../src/tools/wiki/pageScript';

/** Runs the dark script twice, as the WebView may, against a minimal page. */
function runScript({ origin = WIKI_ORIGIN, cookie = '' } = {}) {
  const listeners = {};
  const messages = [];
  const page = {
    window: { ReactNativeWebView: { postMessage: (message) => messages.push(message) } },
    location: { origin, reload: jest.fn() },
    document: { cookie, addEventListener: (name, listener) => (listeners[name] = listener) },
  };
  runInNewContext(createPageScript('dark') + createPageScript('dark'), page);
  const dispatchEvent = (name, isInput) => listeners[name]({ target: { matches: () => isInput } });
  return { ...page, messages, dispatchEvent };
}

test('a wiki page in another theme gets the cookie and reloads once', () => {
  const { document, location } = runScript({ cookie: 'theme=light' });

  expect(document.cookie).toMatch(/^theme=dark;/);
  expect(location.reload).toHaveBeenCalledTimes(1);
});

test('a wiki page in the right theme does not reload', () => {
  expect(runScript({ cookie: 'a=b; theme=dark' }).location.reload).not.toHaveBeenCalled();
});

test('another site gets no cookie', () => {
  expect(runScript({ origin: 'https://secure.runescape.com' }).document.cookie).toBe('');
});

test('only an input requests and releases key focus', () => {
  const { dispatchEvent, messages } = runScript();

  dispatchEvent('click', false);
  dispatchEvent('click', true);
  dispatchEvent('focusout', true);

  expect(messages.map(parseFocusMessage)).toEqual([true, false]);
});
