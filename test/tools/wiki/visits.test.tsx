import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getWikiArticleUrl } from '../../../src/game/wikiUrls';
import { openWindows } from '../../../src/overlay/openWindows';
import { getHref } from '../../../src/screens/host/appRoutes';
import { pressControl } from '../../support/pressControls';
import { renderApp } from '../../support/renderApp';

const WHIP_URL = getWikiArticleUrl('Abyssal whip');
const ZULRAH_URL = getWikiArticleUrl('Zulrah');
const VORKATH_URL = getWikiArticleUrl('Vorkath');
const WHIP_ROUTE = { toolId: 'wiki', params: { url: WHIP_URL } };

/** The full screen's URL comes first. A collapsed window's is omitted. */
function getShownUrls() {
  return screen.getAllByTestId('web-view').map(({ props }) => props.url);
}

function followLink(url) {
  return act(async () => screen.getByTestId('web-view').props.onFollowLink(url));
}

function openOnFullScreen() {
  return act(async () => router.push(getHref(WHIP_ROUTE)));
}

async function followLinkInWindow() {
  const { runtime } = await renderApp();
  await act(() => openWindows(runtime, WHIP_ROUTE));
  await followLink(ZULRAH_URL);
  return runtime;
}

test('the full screen opens the requested page, not the visit of a window', async () => {
  await followLinkInWindow();

  await openOnFullScreen();

  expect(getShownUrls()).toEqual([WHIP_URL, ZULRAH_URL]);
});

test('a window opens the requested page, not the visit of the full screen', async () => {
  const { runtime } = await renderApp();
  await openOnFullScreen();
  await followLink(ZULRAH_URL);

  await act(() => openWindows(runtime, WHIP_ROUTE));

  expect(getShownUrls()).toEqual([ZULRAH_URL, WHIP_URL]);
});

test('"Open in app" continues the visit of the window', async () => {
  await followLinkInWindow();

  await pressControl('button', 'Open in app');

  expect(getShownUrls()).toEqual([ZULRAH_URL]);
});

test('floating continues the visit of the full screen', async () => {
  await renderApp();
  await openOnFullScreen();
  await followLink(ZULRAH_URL);

  await pressControl('button', 'Open as floating window');
  await screen.findByRole('button', { name: 'Collapse' });

  expect(getShownUrls()).toEqual([ZULRAH_URL, ZULRAH_URL]);
});

test('a collapsed window expands at the page that the app has reached', async () => {
  const runtime = await followLinkInWindow();
  await pressControl('button', 'Open in app');
  await followLink(VORKATH_URL);

  await act(() => openWindows(runtime, { toolId: 'wiki' }));

  expect(getShownUrls()).toEqual([VORKATH_URL, VORKATH_URL]);
});

test('an expanded window follows the page that the app has reached', async () => {
  await renderApp();
  await openOnFullScreen();
  await pressControl('button', 'Open as floating window');
  await screen.findByRole('button', { name: 'Collapse' });

  await act(async () => screen.getAllByTestId('web-view')[0].props.onFollowLink(VORKATH_URL));

  expect(getShownUrls()).toEqual([VORKATH_URL, VORKATH_URL]);
});
