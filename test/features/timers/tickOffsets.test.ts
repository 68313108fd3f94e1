import { renamePlayer, setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { getCollection } from '../../../src/features/storage/collection';
import { tickOffsetsCollection } from '../../../src/features/timers/tickOffsets';
import {
  createTimer,
  renameTimerPlayer,
  restartTimer,
} from '../../../src/features/timers/timerActions';
import { timersCollection } from '../../../src/features/timers/timersCollection';
import { createTestRuntime } from '../../support/createTestRuntime';

const OAK_TREE = { name: 'Oak Tree', mode: 'normal' };
const END_WITH_OFFSET_MS = Date.parse('2027-01-11T13:11:00Z');

beforeEach(() => void jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') }));
afterEach(() => void jest.useRealTimers());

/** A herb timer of Oak Tree's main character, whose tick offset is 9 minutes. */
function createCropTimer(owner = { playerName: 'Oak Tree', playerMode: 'normal' }) {
  const runtime = createTestRuntime();
  getCollection(runtime, tickOffsetsCollection).put('oak tree/default', { offsetMinutes: 9 });
  const preset = {
    id: 'crop-ranarr',
    itemId: 257,
    growth: { tickMinutes: 20, tickCount: 4 },
    ...owner,
  };
  const timerId = createTimer(runtime, { name: 'Ranarr', durationSeconds: 4800 }, preset);
  const getEndMs = () => getCollection(runtime, timersCollection).get(timerId)?.run?.endsAtMs;
  return { runtime, timerId, getEndMs };
}

test('a crop restarts with the tick offset of the player who planted it', () => {
  const { runtime, timerId, getEndMs } = createCropTimer({ playerName: 'Oak_Tree' });
  setDefaultPlayer(runtime, { name: 'Yew Tree', mode: 'normal' });

  restartTimer(runtime, timerId);

  expect(getEndMs()).toBe(END_WITH_OFFSET_MS);
});

test('a crop keeps its offset while the seasonal character is the default player', () => {
  const { runtime, timerId, getEndMs } = createCropTimer();
  setDefaultPlayer(runtime, { ...OAK_TREE, mode: 'seasonal' });

  restartTimer(runtime, timerId);

  expect(getEndMs()).toBe(END_WITH_OFFSET_MS);
});

test('a crop keeps its offset after a rename', () => {
  const { runtime, timerId, getEndMs } = createCropTimer();
  const renamedPlayer = { ...OAK_TREE, name: 'Ash Tree' };
  renamePlayer(runtime, OAK_TREE, renamedPlayer);
  renameTimerPlayer(runtime, OAK_TREE, renamedPlayer);

  restartTimer(runtime, timerId);

  expect(getEndMs()).toBe(END_WITH_OFFSET_MS);
});
