import { act, renderHook } from '@testing-library/react-native';
import { getCollection } from '../../../src/features/storage/collection';
import { timersCollection } from '../../../src/features/timers/timersCollection';
import { useStartTimer } from '../../../src/features/timers/useStartTimer';
import { ToolHostContext, type ToolHost } from '../../../src/host/ToolHost';
import { RuntimeContext } from '../../../src/services/runtime';
import { createTestRuntime } from '../../support/createTestRuntime';

const BUY_LIMIT = { name: 'Buy limit: Shark', durationSeconds: 14_400 };

async function renderStartTimer(density = 'regular') {
  const runtime = createTestRuntime();
  const host = { density, showToast: jest.fn(), requestConfirmation: jest.fn(async () => true) };
  const { result } = await renderHook(useStartTimer, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <ToolHostContext value={host as unknown as ToolHost}>{children}</ToolHostContext>
      </RuntimeContext>
    ),
  });
  return {
    host,
    services: runtime.services,
    startTimer: (input) => act(async () => result.current(input)),
    getTimers: () => getCollection(runtime, timersCollection).getRecords(),
  };
}

test('confirms the start with a toast', async () => {
  const { startTimer, host } = await renderStartTimer();

  await startTimer(BUY_LIMIT);

  expect(host.showToast.mock.calls).toMatchObject([[{ message: '4h timer started' }]]);
});

test('a second start reuses the timer', async () => {
  const { startTimer, getTimers } = await renderStartTimer();

  await startTimer(BUY_LIMIT);
  await startTimer(BUY_LIMIT);

  expect(getTimers()).toHaveLength(1);
});

test('a declined restart keeps the running timer', async () => {
  const { startTimer, getTimers, host } = await renderStartTimer();
  await startTimer(BUY_LIMIT);
  const { run } = getTimers()[0].value;
  host.requestConfirmation.mockResolvedValue(false);

  await startTimer(BUY_LIMIT);

  expect(getTimers()[0].value.run).toEqual(run);
});

test('shortens a name over 40 characters', async () => {
  const { startTimer, getTimers } = await renderStartTimer();

  await startTimer({ ...BUY_LIMIT, name: 'x'.repeat(60) });

  expect(getTimers()[0]?.value.name).toBe(`${'x'.repeat(39)}…`);
});

test('the first start in the app requests both permissions', async () => {
  const { startTimer, services } = await renderStartTimer();
  services.system.notificationPermission = 'undetermined';
  services.timerNotifications.hasExactAlarmPermission = false;

  await startTimer(BUY_LIMIT);

  expect(services.system.notificationPermission).toBe('granted');
  expect(services.timerNotifications.hasExactAlarmPermission).toBe(true);
});

test('a declined exact alarm prompt is not repeated', async () => {
  const { startTimer, services, host } = await renderStartTimer();
  services.timerNotifications.hasExactAlarmPermission = false;
  host.requestConfirmation.mockResolvedValue(false);

  await startTimer(BUY_LIMIT);
  await startTimer({ ...BUY_LIMIT, name: 'Buy limit: Lobster' });

  expect(host.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('a window requests no permission, and says that notifications are off', async () => {
  const { startTimer, services, host } = await renderStartTimer('compact');
  services.system.notificationPermission = 'undetermined';

  await startTimer(BUY_LIMIT);

  expect(host.showToast.mock.calls).toMatchObject([
    [{ message: 'Timer started, but notifications are off' }],
  ]);
});

test('a blocked channel counts as notifications that are off', async () => {
  const { startTimer, services, host } = await renderStartTimer();
  services.timerNotifications.blockedChannels.add('audible');

  await startTimer(BUY_LIMIT);

  expect(host.showToast.mock.calls).toMatchObject([
    [{ message: 'Timer started, but notifications are off' }],
  ]);
});
