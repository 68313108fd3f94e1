import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { favouritePlayersCollection } from '../../../src/features/player/favouritePlayers';
import { getCollection } from '../../../src/features/storage/collection';
import { ServiceError } from '../../../src/services/ServiceError';
import { createFakeHiscoresApi, createHiscores } from '../../support/createHiscores';
import { createTestServices } from '../../support/createTestRuntime';
import { renderWindow } from '../../support/renderWindow';

const TABLES = {
  'normal:oak': createHiscores({ skills: { defence: { rank: 1, level: 60, xp: 273_742 } } }),
  'normal:elm': createHiscores(),
  'ironman:oak': createHiscores(),
  'ironman:elm': createHiscores(),
  'normal:slow': new ServiceError('timeout', 'Timed out'),
};

// The list schedules layout frames, which real timers would run outside `act`.
jest.useFakeTimers();

function renderCompare(params?, arrange?) {
  const services = createTestServices({ hiscoresApi: createFakeHiscoresApi(TABLES) });
  return renderWindow({ toolId: 'compare', params }, { services, arrange });
}

async function enterName(label, name) {
  await fireEvent.changeText(await screen.findByLabelText(label), name);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

test('two typed names give both values and the difference', async () => {
  await renderCompare();

  await enterName('First player', 'Oak');
  await enterName('Second player', 'Elm');

  expect(
    await screen.findByLabelText('Defence: 60 against 50 +10 levels · +172k XP'),
  ).toBeOnTheScreen();
});

test('a route with one name compares that player with the default player', async () => {
  await renderCompare({ name: 'Elm' }, (runtime) =>
    setDefaultPlayer(runtime, { name: 'Oak', mode: 'normal' }),
  );

  expect(await screen.findByLabelText('Wins: 0 to 1')).toBeOnTheScreen();
});

test('a window can change the first player before the second is chosen', async () => {
  await renderCompare();
  await enterName('First player', 'Oak');

  await fireEvent.press(await screen.findByRole('button', { name: 'Change Oak' }));

  expect(await screen.findByLabelText('First player')).toBeOnTheScreen();
});

test('the differences-only filter hides ties', async () => {
  await renderCompare({ name: 'Oak', otherName: 'Elm' });
  await screen.findByLabelText(/^Attack: 50 against 50/);

  await fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await fireEvent.press(await screen.findByText('Differences'));

  expect(screen.getAllByLabelText(/ against /)).toHaveLength(1);
});

test.each([
  ['Nobody', 'Nobody isn’t on the Normal hiscores'],
  ['Slow', 'Slow: Hiscores unavailable. The server took too long to answer.'],
])('when %s fails, the other player is still shown', async (name, expectedMessage) => {
  await renderCompare({ name, otherName: 'Elm' });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Attack: – against 50/)).toBeOnTheScreen();
});

test('when both lookups fail, one retry repeats both', async () => {
  const error = new ServiceError('timeout', 'Timed out');
  const tables = { 'normal:oak': error, 'normal:elm': error };
  const services = createTestServices({ hiscoresApi: createFakeHiscoresApi(tables) });
  await renderWindow(
    { toolId: 'compare', params: { name: 'Oak', otherName: 'Elm' } },
    { services },
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  Object.assign(tables, TABLES);

  await fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Wins: 1 to 0')).toBeOnTheScreen();
});

test('a window names a mode other than Normal in its title', async () => {
  await renderCompare({ name: 'Oak', otherName: 'Elm', mode: 'ironman' });

  expect(await screen.findByText('Compare · Ironman')).toBeOnTheScreen();
});

test('an ironman and a favourite main are compared on the Normal table', async () => {
  await renderCompare(undefined, (runtime) => {
    setDefaultPlayer(runtime, { name: 'Oak', mode: 'ironman' });
    getCollection(runtime, favouritePlayersCollection).put('normal:elm', {
      name: 'Elm',
      mode: 'normal',
    });
  });

  await fireEvent.press(await screen.findByText('Elm'));

  expect(await screen.findByLabelText('Wins: 1 to 0')).toBeOnTheScreen();
});

test('pressing a name replaces that player only', async () => {
  await renderCompare({ name: 'Nobody', otherName: 'Elm' });

  await fireEvent.press(await screen.findByRole('button', { name: /^First player: Nobody/ }));
  await enterName('First player', 'Oak');

  expect(await screen.findByLabelText('Wins: 1 to 0')).toBeOnTheScreen();
});

test('a change of mode keeps the name that is being typed', async () => {
  await renderCompare({ name: 'Elm' }, (runtime) =>
    setDefaultPlayer(runtime, { name: 'Oak', mode: 'normal' }),
  );
  await fireEvent.press(await screen.findByText('Oak'));
  await fireEvent.changeText(await screen.findByLabelText('Second player'), 'Ash');

  await fireEvent.press(screen.getByRole('button', { name: /: Normal$/ }));
  await fireEvent.press(await screen.findByText('Ironman'));

  await waitFor(() => expect(screen.getByRole('button', { name: /: Ironman$/ })).toBeOnTheScreen());
  expect(screen.getByLabelText('Second player')).toHaveDisplayValue('Ash');
});
