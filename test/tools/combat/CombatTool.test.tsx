import { act, fireEvent, screen } from '@testing-library/react-native';
import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { COMBAT_SKILL_IDS } from '../../../src/game/combatLevel';
import { getSkillName } from '../../../src/game/skills';
import { ServiceError } from '../../../src/services/ServiceError';
import { createTestServices } from '../../support/createTestRuntime';
import { createPlayerOptions } from '../../support/gameAccounts';
import { pressControl, typeOnKeypad } from '../../support/pressControls';
import { renderApp } from '../../support/renderApp';
import { renderWindow } from '../../support/renderWindow';

// A query notifies from a timeout, and a real one can fire outside `act`.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const route = { toolId: 'combat' } as const;

describe('in a window', () => {
  test('a player with 200m XP in all seven skills is level 126', async () => {
    await renderWindow(
      route,
      createPlayerOptions(Object.fromEntries(COMBAT_SKILL_IDS.map((id) => [id, 200_000_000]))),
    );

    expect(await screen.findByText('126')).toBeOnTheScreen();
  });

  test('withheld Hitpoints count as 10, and make the level a lower bound', async () => {
    await renderWindow(route, createPlayerOptions({ hitpoints: null }));

    expect(await screen.findByText('At least 103')).toBeOnTheScreen();
  });

  test('a withheld level is explained', async () => {
    await renderWindow(route, createPlayerOptions({ hitpoints: null }));

    expect(await screen.findByText('Fill in the levels the hiscores don’t list')).toBeOnTheScreen();
  });

  test('a retry loads the levels after the hiscores failed', async () => {
    const options = createPlayerOptions();
    jest
      .spyOn(options.services.hiscoresApi, 'getHiscores')
      .mockRejectedValueOnce(new ServiceError('timeout', 'The request timed out'));
    await renderWindow(route, options);

    await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('126')).toBeOnTheScreen();
  });

  test('a withheld level can be typed', async () => {
    await renderWindow(route, createPlayerOptions({ hitpoints: null }));

    await typeOnKeypad('Hitpoints', '99');

    expect(await screen.findByText('Exactly 126.1 · Melee based')).toBeOnTheScreen();
  });

  test('the keypad shows the result while the player types', async () => {
    await renderWindow(route);

    for (const name of [/^Attack: /, '6', '0']) await pressControl('button', name);

    expect(screen.getByText('Combat: 22')).toBeOnTheScreen();
  });

  test('the next key moves the keypad to the next skill', async () => {
    await renderWindow(route);

    await typeOnKeypad('Attack', ['5', 'Next field', '7']);

    expect(screen.getByRole('button', { name: 'Strength: 7' })).toBeOnTheScreen();
  });

  test('reset restores the levels from the hiscores', async () => {
    await renderWindow(route, createPlayerOptions());
    await typeOnKeypad('Attack', '5');

    await pressControl('button', 'Reset');

    expect(await screen.findByRole('button', { name: 'Attack: 99' })).toBeOnTheScreen();
  });

  test('another player does not inherit typed levels', async () => {
    const { runtime } = await renderWindow(route, createPlayerOptions());
    await typeOnKeypad('Attack', '5');

    await act(() => setDefaultPlayer(runtime, { name: 'Iron Birch', mode: 'ironman' }));

    expect(await screen.findByRole('button', { name: 'Attack: 99' })).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  /** Keeps the user storage of `services`. Everything else comes from `options`. */
  async function restartApp({ userStorage }, options = { services: createTestServices() }) {
    await screen.unmount();
    await renderWindow(route, { ...options, services: { ...options.services, userStorage } });
  }

  test('a level typed without a player is kept', async () => {
    const { services } = await renderWindow(route);
    await typeOnKeypad('Attack', '60');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Attack: 60' })).toBeOnTheScreen();
  });

  test('a level typed over the hiscores is kept, and marked', async () => {
    const { services } = await renderWindow(route, createPlayerOptions());
    await screen.findByText('126');
    await typeOnKeypad('Defence', '1');

    await restartApp(services, createPlayerOptions());

    expect(await screen.findByText('101')).toBeOnTheScreen();
    expect(screen.getByText('With your changes')).toBeOnTheScreen();
  });

  test('a new level on the hiscores replaces the typed one', async () => {
    const { services } = await renderWindow(route, createPlayerOptions({ attack: 0 }));
    await screen.findByRole('button', { name: 'Attack: 1' });
    await typeOnKeypad('Attack', '60');

    await restartApp(services, createPlayerOptions());

    expect(await screen.findByRole('button', { name: 'Attack: 99' })).toBeOnTheScreen();
  });

  test('a refresh of the hiscores replaces the typed level without a restart', async () => {
    const { runtime, services } = await renderWindow(route, createPlayerOptions({ attack: 0 }));
    await screen.findByRole('button', { name: 'Attack: 1' });
    await typeOnKeypad('Attack', '60');
    Object.assign(services.hiscoresApi, createPlayerOptions().services.hiscoresApi);

    await act(() => runtime.queryClient.invalidateQueries());

    expect(await screen.findByRole('button', { name: 'Attack: 99' })).toBeOnTheScreen();
  });

  test('an invalid level is not kept', async () => {
    const { services } = await renderWindow(route);
    await typeOnKeypad('Attack', '120');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Attack: 1' })).toBeOnTheScreen();
  });

  test('reset removes a kept level', async () => {
    const { services } = await renderWindow(route);
    await typeOnKeypad('Attack', '60');
    await restartApp(services);

    await pressControl('button', 'Reset');

    expect(screen.getByRole('button', { name: 'Attack: 1' })).toBeOnTheScreen();
  });
});

describe('on the full screen', () => {
  test('acceptance 6: 99 in all seven inputs shows 126', async () => {
    await renderApp('/tools/combat');

    for (const skillId of COMBAT_SKILL_IDS)
      await fireEvent.changeText(screen.getByLabelText(getSkillName(skillId)), '99');

    expect(screen.getByText('126')).toBeOnTheScreen();
  });

  test('a level out of range gets an inline message', async () => {
    await renderApp('/tools/combat');

    await fireEvent.changeText(screen.getByLabelText('Hitpoints'), '9');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 10 to 99');
  });
});
