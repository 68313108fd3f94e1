import * as fc from 'fast-check';
import { settingsDocument } from '../../../src/features/settings/settings';
import { getCollection, serializeRecord } from '../../../src/features/storage/collection';
import { readDocument, updateDocument } from '../../../src/features/storage/document';
import { createAlertStatus } from '../../../src/features/timers/alertStatus';
import { startTimerNotifications } from '../../../src/features/timers/startTimerNotifications';
import {
  createTimer,
  deleteTimer,
  editTimer,
  pauseTimer,
  resetTimer,
  restartTimer,
  resumeTimer,
} from '../../../src/features/timers/timerActions';
import { timersCollection } from '../../../src/features/timers/timersCollection';
import { getTimerState } from '../../../src/features/timers/timerState';
import { createFakeFlag } from '../../../dev/fakes/createFakeFlag';
import { createTestRuntime, createTestServices } from '../../support/createTestRuntime';

const START_MS = Date.parse('2027-01-11T12:00:00Z');
const MINUTE_MS = 60_000;

beforeEach(() => void jest.useFakeTimers({ now: START_MS }));
afterEach(() => void jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A second launch on the same `services` is a new process, which has none of the old listeners. */
function launchApp(services = createTestServices()) {
  const runtime = createTestRuntime({ ...services, isAppActive: createFakeFlag(true) });
  startTimerNotifications(runtime);
  return runtime;
}

async function launchWithRunningTimer() {
  const runtime = launchApp();
  const timerId = createTimer(runtime, { name: 'Tea', durationSeconds: 60 });
  restartTimer(runtime, timerId);
  await flushPromises();
  const system = runtime.services.timerNotifications;
  return { runtime, timerId, system, getScheduled: () => [...system.scheduled.values()] };
}

function getTimer(runtime, timerId) {
  return getCollection(runtime, timersCollection).get(timerId)!;
}

test('a start schedules one notification at the end time', async () => {
  const { getScheduled } = await launchWithRunningTimer();

  expect(getScheduled()).toMatchObject([{ title: 'Tea', deliverAtMs: START_MS + MINUTE_MS }]);
});

test.each([pauseTimer, resetTimer, deleteTimer])('%p cancels the notification', async (action) => {
  const { runtime, timerId, getScheduled } = await launchWithRunningTimer();

  action(runtime, timerId);
  await flushPromises();

  expect(getScheduled()).toEqual([]);
});

test('a resumed timer ends after the time that remained', async () => {
  const { runtime, timerId, getScheduled } = await launchWithRunningTimer();
  jest.setSystemTime(START_MS + 20_000);
  pauseTimer(runtime, timerId);
  jest.setSystemTime(START_MS + 500_000);

  resumeTimer(runtime, timerId);
  await flushPromises();

  expect(getScheduled()).toMatchObject([{ deliverAtMs: START_MS + 540_000 }]);
});

test('a new name keeps the run and renames the notification', async () => {
  const { runtime, timerId, getScheduled } = await launchWithRunningTimer();

  editTimer(runtime, timerId, { name: 'Coffee', durationSeconds: 60 });
  await flushPromises();

  expect(getScheduled()).toMatchObject([{ title: 'Coffee', deliverAtMs: START_MS + MINUTE_MS }]);
});

test('the sound setting applies to a running timer', async () => {
  const { runtime, getScheduled } = await launchWithRunningTimer();

  updateDocument(runtime, settingsDocument, { timerSound: false });
  await flushPromises();

  expect(getScheduled()).toMatchObject([{ hasSound: false }]);
});

test('a timer that ended while the process was dead is finished', async () => {
  const { runtime, timerId } = await launchWithRunningTimer();
  jest.setSystemTime(START_MS + 2 * MINUTE_MS);

  const timer = getTimer(launchApp(runtime.services), timerId);

  expect(getTimerState(timer, Date.now())).toBe('finished');
});

test('a launch keeps the late alarm of a finished timer', async () => {
  const { runtime, getScheduled } = await launchWithRunningTimer();
  jest.setSystemTime(START_MS + 2 * MINUTE_MS);

  launchApp(runtime.services);
  await flushPromises();

  expect(getScheduled()).toHaveLength(1);
});

test('a timer imported with the notification id of another phone is scheduled', async () => {
  const { runtime: otherRuntime, timerId } = await launchWithRunningTimer();
  const runtime = launchApp();
  const text = serializeRecord(1, START_MS, getTimer(otherRuntime, timerId));

  runtime.services.userStorage.set(`timers/${timerId}`, text);
  getCollection(runtime, timersCollection).reload();
  await flushPromises();

  expect([...runtime.services.timerNotifications.scheduled.values()]).toMatchObject([
    { title: 'Tea' },
  ]);
});

test('a grant of the exact alarm permission reschedules a running timer', async () => {
  const { runtime, timerId, system, getScheduled } = await launchWithRunningTimer();
  system.hasExactAlarmPermission = false;
  restartTimer(runtime, timerId);
  runtime.services.isAppActive.set(false);
  await flushPromises();

  system.hasExactAlarmPermission = true;
  runtime.services.isAppActive.set(true);
  await flushPromises();

  expect(getScheduled()).toMatchObject([{ isExact: true }]);
});

test('a rejected notification is reported', async () => {
  const { runtime, timerId, system } = await launchWithRunningTimer();
  system.isFailing = true;

  restartTimer(runtime, timerId);
  await flushPromises();

  expect(runtime.getSingleton(createAlertStatus).getState()).toBe('schedulingFailed');
});

test.each([
  ['audible', true, 'channelBlocked'],
  ['audible', false, null],
  ['silent', true, null],
  ['silent', false, 'channelBlocked'],
])(
  'with the %s channel blocked and timerSound %s, the alert status is %s',
  async (channel, timerSound, expectedStatus) => {
    const { runtime, timerId, system } = await launchWithRunningTimer();
    system.blockedChannels.add(channel);
    updateDocument(runtime, settingsDocument, { timerSound });

    restartTimer(runtime, timerId);
    await flushPromises();

    expect(runtime.getSingleton(createAlertStatus).getState()).toBe(expectedStatus);
  },
);

test('Restart on a notification starts one new run and dismisses it, in a new process', async () => {
  const { runtime, system, getScheduled } = await launchWithRunningTimer();
  jest.setSystemTime(START_MS + 5 * MINUTE_MS);
  system.deliverDueNotifications();
  const [notificationId] = system.delivered.keys();

  launchApp(runtime.services);
  await system.pressRestart(notificationId!);

  expect(getScheduled()).toMatchObject([{ deliverAtMs: START_MS + 6 * MINUTE_MS }]);
  expect(system.delivered.size).toBe(0);
});

test('one corrupt timer leaves the others scheduled', async () => {
  const { runtime, getScheduled } = await launchWithRunningTimer();
  runtime.services.userStorage.set('timers/corrupt', '{"version":1,"updatedAtMs":1,"value":{"na');

  launchApp(runtime.services);
  await flushPromises();

  expect(getScheduled()).toMatchObject([{ title: 'Tea' }]);
});

describe('random actions, clock jumps and restarts', () => {
  type Session = { runtime: ReturnType<typeof launchApp> };
  const getRecords = ({ runtime }: Session) =>
    getCollection(runtime, timersCollection).getRecords();
  const getSystem = ({ runtime }: Session) => runtime.services.timerNotifications;

  function onTimer(action) {
    return (session: Session, amount: number) => {
      const records = getRecords(session);
      action(session.runtime, records[amount % records.length]?.id ?? 'unknown', amount);
    };
  }

  const ACTIONS: Record<string, (session: Session, amount: number) => unknown> = {
    create: ({ runtime }, amount) =>
      restartTimer(runtime, createTimer(runtime, { name: 'Timer', durationSeconds: amount })),
    restart: onTimer(restartTimer),
    pause: onTimer(pauseTimer),
    resume: onTimer(resumeTimer),
    reset: onTimer(resetTimer),
    delete: onTimer(deleteTimer),
    rename: onTimer((runtime, timerId, amount) => {
      const durationSeconds = getTimer(runtime, timerId)?.durationSeconds;
      editTimer(runtime, timerId, { name: `Timer ${amount}`, durationSeconds });
    }),
    changeDuration: onTimer((runtime, timerId, amount) =>
      editTimer(runtime, timerId, { name: 'Timer', durationSeconds: amount }),
    ),
    setSound: ({ runtime }, amount) =>
      updateDocument(runtime, settingsDocument, { timerSound: amount % 2 === 0 }),
    pressRestart: (session) =>
      getSystem(session).pressRestart([...getSystem(session).delivered.keys()][0] ?? 'unknown'),
    advanceClock(session, amount) {
      jest.setSystemTime(Date.now() + amount * 1000);
      getSystem(session).deliverDueNotifications();
    },
    setClockBack({ runtime }, amount) {
      runtime.services.isAppActive.set(false);
      jest.setSystemTime(Date.now() - amount * 1000);
      runtime.services.isAppActive.set(true);
    },
    // A force stop also cancels the alarms.
    async relaunch(session, amount) {
      await flushPromises();
      if (amount % 2 === 0) getSystem(session).scheduled.clear();
      session.runtime = launchApp(session.runtime.services);
    },
  };

  // A few microtasks between two actions make them overlap a pass at different points.
  const stepArbitrary = fc.record({
    action: fc.constantFrom('create', ...Object.keys(ACTIONS)),
    amount: fc.integer({ min: 1, max: 300 }),
    microtaskCount: fc.integer({ min: 0, max: 12 }),
  });

  test.each([1, 2, 3])(
    'keep the notifications equal to the running timers, seed %d',
    async (seed) => {
      const property = fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
        async (steps) => {
          const session = { runtime: launchApp() };
          for (const { action, amount, microtaskCount } of steps) {
            await ACTIONS[action]!(session, amount);
            for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
          }
          await flushPromises();

          const hasSound = readDocument(session.runtime, settingsDocument).timerSound;
          const expectedAlarms = getRecords(session)
            .filter(({ value }) => getTimerState(value, Date.now()) === 'running')
            .map(({ value: { name, run } }) => ({
              id: run!.notificationId,
              title: name,
              deliverAtMs: run!.endsAtMs,
              hasSound,
            }));
          const { scheduled } = getSystem(session);
          expect(expectedAlarms.map(({ id }) => scheduled.get(id))).toMatchObject(expectedAlarms);
          expect(scheduled.size).toBe(expectedAlarms.length);
        },
      );
      await fc.assert(property, { seed });
    },
  );
});
