import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getWikiArticleUrl, getWikiSearchUrl } from '../../../src/game/wikiUrls';
import { switchWindowTool } from '../../../src/overlay/windowActions';
import { createTestServices } from '../../support/createTestRuntime';
import { renderWindow } from '../../support/renderWindow';

// A query notifies from a timeout, and a real one can fire outside `act`.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const MAIN_PAGE_URL = 'https://oldschool.runescape.wiki/';
const ZULRAH_URL = getWikiArticleUrl('Zulrah');

function renderWiki(params?, services = createTestServices()) {
  return renderWindow({ toolId: 'wiki', params }, { services });
}

function getWebView() {
  return screen.getByTestId('web-view', { includeHiddenElements: true });
}

function firePageEvent(eventName, value?) {
  return act(async () => getWebView().props[eventName](value));
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeQuery(text) {
  await fireEvent.changeText(screen.getByLabelText('Search the wiki'), text);
}

async function search(text) {
  await typeQuery(text);
  await fireEvent(screen.getByLabelText('Search the wiki'), 'submitEditing');
}

function getFocusedWindowId(services) {
  return services.overlay.store.getState().focusedWindowId;
}

test('opens on the main page in the dark theme of a window', async () => {
  await renderWiki();

  expect(getWebView().props).toMatchObject({
    url: MAIN_PAGE_URL,
    injectedScript: expect.stringContaining('theme=dark'),
  });
});

test('a suggestion opens its article', async () => {
  await renderWiki({}, createTestServices({ wikiApi: { getSuggestions: async () => ['Zulrah'] } }));

  await typeQuery('zul');
  await pressButton('Zulrah');

  expect(getWebView()).toHaveProp('url', ZULRAH_URL);
});

test.each(['a&b=c#d', '<b>🐍</b>', 'שלום'])('the search "%s" stays text', async (text) => {
  await renderWiki();

  await search(text);

  expect(new URL(getWebView().props.url).searchParams.get('search')).toBe(text);
});

test('failed suggestions leave the full search available', async () => {
  await renderWiki();

  await typeQuery('zul');
  await fireEvent.press(await screen.findByText(/^No suggestions/));

  expect(getWebView()).toHaveProp('url', getWikiSearchUrl('zul'));
});

test('the main page below a requested page is not loaded', async () => {
  await renderWiki({ url: ZULRAH_URL });

  expect(screen.getAllByTestId('web-view', { includeHiddenElements: true })).toHaveLength(1);
});

describe('after following a link from a requested page', () => {
  const whipUrl = getWikiArticleUrl('Abyssal whip');

  async function followLinkThenShow(routes) {
    const { runtime, services } = await renderWiki({ url: whipUrl });
    const [{ id }] = services.overlay.store.getState().windows;
    await firePageEvent('onFollowLink', ZULRAH_URL);
    for (const route of routes) await act(async () => switchWindowTool(runtime, id, route));
  }

  test('a switch to another tool and back resumes at the link', async () => {
    await followLinkThenShow([{ toolId: 'calculator' }, { toolId: 'wiki' }]);

    expect(getWebView()).toHaveProp('url', ZULRAH_URL);
  });

  test('a new request for that page shows the page', async () => {
    await followLinkThenShow([{ toolId: 'wiki', params: { url: whipUrl } }]);

    expect(getWebView()).toHaveProp('url', whipUrl);
  });
});

test('Back returns from a followed link', async () => {
  await renderWiki();
  await firePageEvent('onFollowLink', ZULRAH_URL);

  await pressButton('Back');

  expect(getWebView()).toHaveProp('url', MAIN_PAGE_URL);
});

test('Back returns from a search to the page before it', async () => {
  await renderWiki();
  await firePageEvent('onFollowLink', ZULRAH_URL);
  await search('whip');

  await pressButton('Back');

  expect(getWebView()).toHaveProp('url', ZULRAH_URL);
});

test('a visited article is listed as recent', async () => {
  await renderWiki();
  await firePageEvent('onFollowLink', ZULRAH_URL);

  await pressButton('Bookmarks and recent pages');

  expect(await screen.findByRole('button', { name: 'Zulrah' })).toBeOnTheScreen();
});

test('a bookmark outlasts clearing the recent pages', async () => {
  await renderWiki();
  await firePageEvent('onFollowLink', ZULRAH_URL);
  await pressButton('Bookmark Zulrah');
  await firePageEvent('onFollowLink', getWikiArticleUrl('Vorkath'));

  await pressButton('Bookmarks and recent pages');
  await pressButton('Clear recent pages');
  await pressButton('Clear');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Vorkath' })).toBeNull());
  expect(screen.getByRole('button', { name: 'Zulrah' })).toBeOnTheScreen();
});

test.each([
  ['https://example.com/', ['https://example.com/']],
  ['http://example.com/', ['http://example.com/']],
  ['intent://example#Intent;end', []],
])('a link to %s does not load, and the system gets %j', async (url, expectedUrls) => {
  const { services } = await renderWiki();

  await firePageEvent('onFollowLink', url);

  expect([getWebView().props.url, services.system.externalUrls]).toEqual([
    MAIN_PAGE_URL,
    expectedUrls,
  ]);
});

test('a page that loaded without a decision is unloaded', async () => {
  await renderWiki();
  const webView = getWebView();

  await firePageEvent('onPageChange', { url: 'https://example.com/', canGoBack: true });

  expect(getWebView()).not.toBe(webView);
  expect(getWebView()).toHaveProp('url', MAIN_PAGE_URL);
});

test.each([
  ['https://example.com/', 'This page is on another site'],
  ['javascript:void(0)', 'This link can’t be opened'],
])('a route to %s loads nothing by itself', async (url, expectedTitle) => {
  const { services } = await renderWiki({ url });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect([screen.queryByTestId('web-view'), services.system.externalUrls]).toEqual([null, []]);
});

test('the WebView is remounted at its last URL when the Activity is destroyed', async () => {
  const { services } = await renderWiki();
  await firePageEvent('onFollowLink', ZULRAH_URL);
  const webView = getWebView();

  await act(async () => services.overlay.emit('onActivityDestroyed'));

  expect(getWebView()).not.toBe(webView);
  expect(getWebView()).toHaveProp('url', ZULRAH_URL);
});

test('an input of the page takes key focus', async () => {
  const { services } = await renderWiki();

  await firePageEvent('onMessage', 'keyboard-focus:true');

  expect(getFocusedWindowId(services)).not.toBeNull();
});

test('key focus returns to the game when the page changes', async () => {
  const { services } = await renderWiki();
  await firePageEvent('onMessage', 'keyboard-focus:true');

  await firePageEvent('onFollowLink', ZULRAH_URL);

  await waitFor(() => expect(getFocusedWindowId(services)).toBeNull());
});

test('a collapsed page cannot take key focus', async () => {
  const { services } = await renderWiki();
  await pressButton('Collapse');

  await firePageEvent('onMessage', 'keyboard-focus:true');

  expect(getFocusedWindowId(services)).toBeNull();
});

test('any other message of a page is ignored', async () => {
  const { services } = await renderWiki();

  await firePageEvent('onMessage', '{"type":"keyboard-focus:true"}');

  expect(getFocusedWindowId(services)).toBeNull();
});

test('Try again reloads a failed page', async () => {
  await renderWiki();
  await firePageEvent('onFailure', MAIN_PAGE_URL);

  await pressButton('Try again');

  expect(screen.getByTestId('web-view')).toHaveProp('url', MAIN_PAGE_URL);
});

test('Try again keeps the history of links', async () => {
  const failingUrl = 'https://oldschool.runescape.wiki/w/Zulrah';
  await renderWiki();
  await firePageEvent('onFollowLink', failingUrl);
  await firePageEvent('onFailure', failingUrl);
  await pressButton('Try again');

  await pressButton('Back');

  expect(screen.getByTestId('web-view')).toHaveProp('url', MAIN_PAGE_URL);
});

test('Back leaves a failed page for the previous one', async () => {
  await renderWiki();
  await firePageEvent('onFollowLink', ZULRAH_URL);
  await firePageEvent('onFailure', ZULRAH_URL);

  await pressButton('Back');

  expect(screen.getByTestId('web-view')).toHaveProp('url', MAIN_PAGE_URL);
});

test('a page requested offline loads when the connection returns', async () => {
  const services = createTestServices();
  services.isOnline.set(false);
  await renderWiki({}, services);
  await screen.findByText('You’re offline');

  await act(async () => services.isOnline.set(true));

  expect(getWebView()).toHaveProp('url', MAIN_PAGE_URL);
});
