import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCollection } from '../../../src/features/storage/collection';
import { createTimer, restartTimer } from '../../../src/features/timers/timerActions';
import { timersCollection } from '../../../src/features/timers/timersCollection';
import { createTestServices } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';
import { renderWindow } from '../../support/renderWindow';

const toolId = 'timers';

beforeEach(() => void jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') }));
afterEach(() => void jest.useRealTimers());

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const advanceClock = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function getTimers(runtime) {
  return getCollection(runtime, timersCollection)
    .getRecords()
    .map(({ value }) => value);
}

function startTea(runtime, durationSeconds = 2520) {
  restartTimer(runtime, createTimer(runtime, { name: 'Tea', durationSeconds }));
}

test('acceptance 9: a 10 s timer notifies in the background and is finished on return', async () => {
  const { services } = await renderApp('/tools/timers');
  await pressButton('New timer');
  await fireEvent.changeText(await screen.findByLabelText('Duration'), '10s');
  await pressButton('Start');
  const startedAtMs = Date.now();

  await act(async () => services.isAppActive.set(false));
  await advanceClock(10_000);
  services.timerNotifications.deliverDueNotifications();
  await act(async () => services.isAppActive.set(true));

  expect([...services.timerNotifications.delivered.values()]).toMatchObject([
    { title: 'Timer 1', deliverAtMs: startedAtMs + 10_000 },
  ]);
  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

test('the keypad of a window starts a timer without the keyboard', async () => {
  const { runtime } = await renderWindow({ toolId, params: { view: 'new' } });

  for (const key of ['1', 'Hours', '2', '0', 'Start']) await pressButton(key);

  expect(getTimers(runtime)).toMatchObject([{ durationSeconds: 4800, run: expect.any(Object) }]);
});

test('an empty name is rejected inline', async () => {
  const { runtime } = await renderWindow({ toolId, params: { view: 'new' } });
  await fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await pressButton('5');

  await pressButton('Start');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(getTimers(runtime)).toEqual([]);
});

test('an error does not resize the window', async () => {
  const { services } = await renderWindow({ toolId, params: { view: 'new' } });
  const { windows: expectedWindows } = services.overlay.store.getState();

  await pressButton('Start');

  expect(services.overlay.store.getState().windows).toEqual(expectedWindows);
});

test('the editor shows when a new timer would end', async () => {
  await renderWindow({ toolId, params: { view: 'new' } });

  await pressButton('5');

  expect(screen.getByText(/^5m · ends at \d\d:\d5$/)).toBeOnTheScreen();
});

test('the editor warns that a new duration resets a running timer', async () => {
  await renderWindow({ toolId }, { arrange: startTea });
  await fireEvent.press(screen.getByText('Tea'));
  await pressButton('Edit');

  await fireEvent.changeText(screen.getByLabelText('Duration'), '5m');

  expect(screen.getByText('A new duration resets this timer')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await renderWindow({ toolId, params: { view: 'new' } });
  await pressButton('5');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a running row counts down', async () => {
  await renderWindow({ toolId }, { arrange: startTea });

  await advanceClock(3000);

  expect(screen.getByText('41:57')).toBeOnTheScreen();
});

test('a paused row keeps its remaining time', async () => {
  await renderWindow({ toolId }, { arrange: startTea });
  await pressButton('Pause Tea');

  await advanceClock(60_000);

  expect(screen.getByText('42:00')).toBeOnTheScreen();
});

test('a finished timer restarts in one tap', async () => {
  await renderWindow({ toolId }, { arrange: (runtime) => startTea(runtime, 5) });
  await advanceClock(6000);

  await pressButton('Restart Tea');

  expect(screen.getByText('0:05')).toBeOnTheScreen();
});

test('a running timer is reset only after a confirmation', async () => {
  const { runtime } = await renderWindow({ toolId }, { arrange: startTea });
  await fireEvent.press(screen.getByText('Tea'));
  await pressButton('Reset');
  expect(getTimers(runtime)[0]?.run).not.toBeNull();

  await pressButton('Reset');

  expect(getTimers(runtime)).toMatchObject([{ run: null }]);
});

test('a timer is deleted after a confirmation', async () => {
  const { runtime } = await renderWindow({ toolId }, { arrange: startTea });
  await fireEvent.press(screen.getByText('Tea'));
  await pressButton('Delete');
  expect(getTimers(runtime)).toHaveLength(1);

  await pressButton('Delete');

  expect(screen.getByText('No timers yet')).toBeOnTheScreen();
});

test('the route of a preset starts nothing by itself', async () => {
  const { runtime } = await renderWindow({ toolId, params: { presetId: 'crop-ranarr' } });

  expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  expect(getTimers(runtime)).toEqual([]);
});

test('the tick offset moves the end of a crop', async () => {
  const { runtime } = await renderWindow({ toolId, params: { presetId: 'crop-ranarr' } });
  await fireEvent.press(screen.getByText('Growth tick offset'));
  await pressButton('Increase offset');
  await pressButton('Back');

  await pressButton('Start timer');

  expect(getTimers(runtime)[0]?.run?.endsAtMs).toBe(Date.parse('2027-01-11T13:19:00Z'));
});

test('a preset reuses its finished timer', async () => {
  const { runtime } = await renderWindow({ toolId });
  await pressButton('Herbs');
  jest.setSystemTime(Date.parse('2027-01-11T14:00:00Z'));

  await pressButton('Herbs');

  expect(getTimers(runtime)).toMatchObject([
    { run: { endsAtMs: Date.parse('2027-01-11T15:20Z') } },
  ]);
});

test('a preset that is running can get a second timer', async () => {
  const { runtime } = await renderWindow({ toolId });
  await pressButton('Herbs');
  await pressButton('Herbs');

  await pressButton('Add another timer');

  expect(getTimers(runtime)).toHaveLength(2);
});

test.each([
  [{ timerId: 'unknown' }, 'This timer no longer exists'],
  [{ presetId: 'unknown' }, 'Preset not found'],
])('the route %j explains that it has no target', async (params, expectedTitle) => {
  await renderWindow({ toolId, params });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the Home tile shows the next countdown', async () => {
  await renderApp('/', { arrange: startTea });

  expect(await screen.findByText('42m')).toBeOnTheScreen();
});

test('the bubble shows the timer that ends first', async () => {
  await renderWindow(
    { toolId },
    { arrange: (runtime) => [9000, 2520].forEach((seconds) => startTea(runtime, seconds)) },
  );
  await pressButton('Collapse');

  await advanceClock(120_000);

  expect(screen.getByText('40m')).toBeOnTheScreen();
});

test('the clock stops when the last timer finishes', async () => {
  await renderWindow({ toolId }, { arrange: (runtime) => startTea(runtime, 5) });
  await pressButton('Collapse');

  await advanceClock(6000);
  await advanceClock(6000);

  expect(jest.getTimerCount()).toBe(0);
});

describe('permission banners', () => {
  function createDeniedServices() {
    const services = createTestServices();
    services.system.notificationPermission = 'denied';
    return services;
  }

  test('denied notifications lead to the system settings', async () => {
    const services = createDeniedServices();
    await renderApp('/tools/timers', { services, arrange: startTea });

    await pressButton('Turn on');

    expect(services.system.appSettingsOpenCount).toBe(1);
  });

  test('a window opens the app instead of the system settings', async () => {
    const services = createDeniedServices();
    await renderWindow({ toolId }, { services, arrange: startTea });
    await act(async () => services.isAppActive.set(false));

    await pressButton('Turn on');

    expect(services.isAppActive.get()).toBe(true);
    expect(services.system.appSettingsOpenCount).toBe(0);
  });

  function createServicesWithBlockedChannel(channel) {
    const services = createTestServices();
    services.timerNotifications.blockedChannels.add(channel);
    return services;
  }

  test('a blocked channel leads to the settings of that channel', async () => {
    const services = createServicesWithBlockedChannel('audible');
    await renderApp('/tools/timers', { services, arrange: startTea });

    await pressButton('Turn on');

    expect(services.timerNotifications.openedChannelSettings).toEqual(['audible']);
  });

  test('the channel banner disappears on the return from the settings', async () => {
    const services = createServicesWithBlockedChannel('audible');
    await renderWindow({ toolId }, { services, arrange: startTea });
    await screen.findByText(/Timer notifications are off/);
    await act(async () => services.isAppActive.set(false));

    services.timerNotifications.blockedChannels.clear();
    await act(async () => services.isAppActive.set(true));

    expect(screen.queryByText(/Timer notifications are off/)).toBeNull();
  });

  test('the exact alarm banner disappears after the grant', async () => {
    const services = createTestServices();
    services.timerNotifications.hasExactAlarmPermission = false;
    await renderApp('/tools/timers', { services, arrange: startTea });

    await pressButton('Allow');

    expect(screen.queryByText(/Alerts may come late/)).toBeNull();
  });
});
