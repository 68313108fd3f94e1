import { fireEvent, screen } from '@testing-library/react-native';
import { createPlayerOptions } from '../../support/gameAccounts';
import { typeOnKeypad } from '../../support/pressControls';
import { renderApp } from '../../support/renderApp';
import { renderWindow } from '../../support/renderWindow';

// A query notifies from a timeout, and a real one can fire outside `act`.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const slayerRoute = { toolId: 'xp', params: { skillId: 'slayer' } } as const;

describe('in a window', () => {
  test('prefills the XP of the skill in the route', async () => {
    await renderWindow(slayerRoute, createPlayerOptions({ slayer: 13_000_000 }));

    expect(await screen.findByText('34,431')).toBeOnTheScreen();
  });

  test('asks for a skill that the hiscores withhold', async () => {
    await renderWindow(slayerRoute, createPlayerOptions({ slayer: null }));

    expect(await screen.findByText('Enter your level or XP')).toBeOnTheScreen();
  });

  test('says that the hiscores do not list a withheld skill', async () => {
    await renderWindow(slayerRoute, createPlayerOptions({ slayer: null }));

    expect(await screen.findByText(/^The hiscores don’t list Slayer for /)).toBeOnTheScreen();
  });

  test('shows the time to the target at a typed rate', async () => {
    await renderWindow({ toolId: 'xp' });

    await typeOnKeypad('Target XP', ['1', 'Million']);
    await typeOnKeypad('XP per hour', ['8', '0', 'Thousand']);

    expect(screen.getByText('12 h 30 min')).toBeOnTheScreen();
  });

  test('typed XP replaces a level that was typed before', async () => {
    await renderWindow({ toolId: 'xp' });

    await typeOnKeypad('Current level', '50');
    await typeOnKeypad('Current XP', '174');

    expect(screen.getByRole('button', { name: 'Current level: 3' })).toBeOnTheScreen();
  });
});

test('acceptance 7: level 1 to level 99 leaves 13,034,431 XP', async () => {
  await renderApp('/tools/xp');

  await fireEvent.changeText(screen.getByLabelText('Current level'), '1');
  await fireEvent.changeText(screen.getByLabelText('Target level'), '99');

  expect(screen.getByText('13,034,431')).toBeOnTheScreen();
});

test('the title of a window names the skill', async () => {
  await renderWindow({ toolId: 'xp', params: { skillId: 'slayer' } });

  expect(screen.getByText('Slayer XP')).toBeOnTheScreen();
});
