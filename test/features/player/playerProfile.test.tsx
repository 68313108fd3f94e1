import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { favouritePlayersCollection } from '../../../src/features/player/favouritePlayers';
import { questStatesCollection } from '../../../src/features/quests/questStates';
import { settingsDocument } from '../../../src/features/settings/settings';
import { getCollection } from '../../../src/features/storage/collection';
import { readDocument } from '../../../src/features/storage/document';
import { parseGainsResponse } from '../../../src/adapters/tracker/parseGainsResponse';
import { ServiceError } from '../../../src/services/ServiceError';
import { createGainsBody } from '../../support/createGainsBody';
import { createFakeHiscoresApi, createHiscores } from '../../support/createHiscores';
import { createTestServices } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';

const OAK_TREE = { name: 'Oak Tree', mode: 'normal' };
const IRON_BIRCH = { name: 'Iron Birch', mode: 'ironman' };
const FORM_URL = '/tools/hiscores?view=default-player';

function renderWithPlayer(player, url = '/') {
  const gains = parseGainsResponse(createGainsBody({ overall: { xp: [1e6, 2.42e6] } }));
  const services = createTestServices({
    hiscoresApi: createFakeHiscoresApi({
      'normal:oak tree': createHiscores({ level: 80 }),
      'ironman:oak tree': createHiscores({ level: 30 }),
      'normal:iron birch': createHiscores({ level: 60 }),
      'ironman:iron birch': createHiscores({ level: 60 }),
      'hardcore:iron birch': createHiscores({ level: 40 }),
    }),
    trackerApi: { getGains: async () => gains },
  });
  return renderApp(url, {
    services,
    arrange(runtime) {
      setDefaultPlayer(runtime, player);
      getCollection(runtime, favouritePlayersCollection).put('ironman:iron birch', IRON_BIRCH);
    },
  });
}

describe('Home', () => {
  test('invites the player to set a profile', async () => {
    await renderWithPlayer(null);

    expect(await screen.findByText('Set your player')).toBeOnTheScreen();
  });

  test('shows the levels of the default player', async () => {
    await renderWithPlayer(OAK_TREE);

    expect(await screen.findByText('Total 1,920 · Combat 102')).toBeOnTheScreen();
  });

  test('shows the XP of this week', async () => {
    await renderWithPlayer(OAK_TREE);

    expect(await screen.findByText('+1.42m XP')).toBeOnTheScreen();
  });

  test('omits a saved weekly gain that the tracker cannot refresh', async () => {
    const { runtime, services } = await renderWithPlayer(OAK_TREE);
    await screen.findByText(/1\.42m XP/);
    services.trackerApi.getGains = () => Promise.reject(new ServiceError('timeout', 'Timed out'));

    await act(() => runtime.queryClient.invalidateQueries());

    await waitFor(() => expect(screen.queryByText(/1\.42m XP/)).not.toBeOnTheScreen());
  });

  test('uses the ironman values of a dead hardcore player', async () => {
    await renderWithPlayer({ ...IRON_BIRCH, mode: 'hardcore' });

    expect(await screen.findByText(/Total 1,440/)).toBeOnTheScreen();
  });

  test('uses the normal values of a former ironman', async () => {
    await renderWithPlayer({ ...OAK_TREE, mode: 'ironman' });

    expect(await screen.findByText(/Total 1,920/)).toBeOnTheScreen();
  });

  test('switches to a favourite', async () => {
    await renderWithPlayer(OAK_TREE);

    await fireEvent.press(await screen.findByRole('button', { name: 'Switch player' }));
    await fireEvent.press(await screen.findByText('Iron Birch'));

    expect(await screen.findByText(/Total 1,440/)).toBeOnTheScreen();
  });
});

describe('the default player form', () => {
  test('saves the name with the detected account type', async () => {
    const { runtime } = await renderWithPlayer(null, FORM_URL);

    await fireEvent.changeText(await screen.findByLabelText('Player name'), ' Iron\u00A0Birch ');
    await fireEvent.press(screen.getByRole('button', { name: 'Detect the account type' }));
    await screen.findByText('Detected: Ironman');
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(readDocument(runtime, settingsDocument)).toMatchObject({
      defaultPlayer: 'Iron Birch',
      defaultMode: 'ironman',
    });
  });

  test('rejects an empty name beside the field', async () => {
    await renderWithPlayer(null, FORM_URL);

    await fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a player name');
  });

  test('clears the player after a confirmation', async () => {
    const { runtime } = await renderWithPlayer(OAK_TREE, FORM_URL);

    await fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
    await fireEvent.press(await screen.findByRole('button', { name: 'Stop using' }));

    await waitFor(() => expect(readDocument(runtime, settingsDocument).defaultPlayer).toBeNull());
  });
});

describe('another name for a player with progress', () => {
  async function saveName(choiceLabel) {
    const { runtime } = await renderWithPlayer(OAK_TREE, FORM_URL);
    const questStates = getCollection(runtime, questStatesCollection);
    await act(async () => questStates.put('oak tree/cooks-assistant', 'finished'));
    await fireEvent.changeText(await screen.findByLabelText('Player name'), 'Ash Tree');
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await fireEvent.press(await screen.findByText(choiceLabel));
    await waitFor(() =>
      expect(readDocument(runtime, settingsDocument).defaultPlayer).toBe('Ash Tree'),
    );
    return questStates.getRecords().map(({ id }) => id);
  }

  test('takes the progress when it is the same character', async () => {
    expect(await saveName('Yes, keep my progress')).toEqual(['ash tree/cooks-assistant']);
  });

  test('leaves the progress when it is another character', async () => {
    expect(await saveName('No, another character')).toEqual(['oak tree/cooks-assistant']);
  });
});

test('leaving the default player form with changes asks before discarding them', async () => {
  await renderWithPlayer(OAK_TREE, FORM_URL);
  await fireEvent.changeText(await screen.findByLabelText('Player name'), 'Ash Tree');

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
