import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act } from 'react';
import { getWikiSearchUrl } from '../../../src/game/wikiUrls';
import { openWindows } from '../../../src/overlay/openWindows';
import { getOverlayStore } from '../../../src/overlay/overlayStore';
import { TOOLS } from '../../../src/tools/toolRegistry';
import { pressControl } from '../../support/pressControls';
import { renderApp } from '../../support/renderApp';

const PARAM_NAMES =
  'name otherName mode view itemId clueId questId code x y plane label skillId targetLevel actionId tierId timerId presetId todoId noteId expression url'.split(
    ' ',
  );

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('"Open in app"', () => {
  test('keeps the percent-encoded characters of a parameter', async () => {
    const url = getWikiSearchUrl('bow & arrow +1 #2');
    const { runtime } = await renderApp();
    await act(() => openWindows(runtime, { toolId: 'wiki', params: { url } }));

    await pressControl('button', 'Open in app');

    await screen.findByRole('button', { name: 'Open as floating window' });
    expect(await screen.findByTestId('web-view')).toHaveProp('url', url);
  });

  test('reaches its tool when the main root mounts later', async () => {
    await renderApp('/', {
      arrange: (runtime) =>
        getOverlayStore(runtime).setState({ pendingDestination: { toolId: 'calculator' } }),
    });

    expect(await findHeading('Calculator')).toBeOnTheScreen();
  });

  test('leaves only Home below its tool', async () => {
    const { runtime } = await renderApp('/settings');
    await act(() => openWindows(runtime, { toolId: 'calculator' }));
    await pressControl('button', 'Open in app');

    await pressControl('button', 'Back');

    expect(await findHeading('Runeside')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  test.each(['/nowhere', '/tools/nothing', '/tools/constructor', '/tools/%E0%A4%A', '/tools/a/b'])(
    'to %s opens Home',
    async (url) => {
      await renderApp(url);

      expect(await findHeading('Runeside')).toBeOnTheScreen();
    },
  );

  test('to an unknown screen leaves no second Home to go back to', async () => {
    await renderApp('/nowhere');

    await findHeading('Runeside');

    await waitFor(() => expect(router.canGoBack()).toBe(false));
  });

  describe.each(['constructor', '-1e999'])('with every parameter "%s"', (value) => {
    test.each(TOOLS.map(({ id }) => id))('renders %s', async (toolId) => {
      const query = new URLSearchParams(PARAM_NAMES.map((name) => [name, value]));
      await renderApp(`/tools/${toolId}?${query.toString()}`);

      await screen.findByRole('button', { name: 'Open as floating window' });

      expect(screen.queryByText('Something went wrong here')).toBeNull();
    });
  });

  test('ignores a repeated parameter', async () => {
    await renderApp('/tools/notepad?noteId=a&noteId=b');

    expect(await findHeading('Notepad')).toBeOnTheScreen();
  });
});

test('a double tap on a tile opens its tool once', async () => {
  await renderApp();
  const tile = await screen.findByRole('button', { name: 'Calculator' });
  await fireEvent.press(tile);
  await fireEvent.press(tile);

  await pressControl('button', 'Back');

  expect(await findHeading('Runeside')).toBeOnTheScreen();
});
