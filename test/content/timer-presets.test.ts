import {
  createTimerPresetSearch,
  timerPresetsContent,
} from '../../src/features/timers/timerPresets';
import { timersCollection } from '../../src/features/timers/timersCollection';
import { getCollection } from '../../src/features/storage/collection';
import { startPreset } from '../../src/tools/timers/presetActions';
import { createTestRuntime } from '../support/createTestRuntime';

const { records } = createTestRuntime().getSingleton(timerPresetsContent);

test.each(['id', 'name'])('each preset has its own %s', (field) => {
  expect(new Set(records.map((record) => record[field])).size).toBe(records.length);
});

test('each group starts with a capital letter', () => {
  expect(records.filter(({ group }) => !/^[A-Z]/.test(group))).toEqual([]);
});

test('the duration of a crop is the sum of its growth ticks', () => {
  for (const { growth, durationSeconds } of records.filter(({ category }) => category === 'crop')) {
    expect(growth!.tickMinutes * growth!.tickCount * 60).toBe(durationSeconds);
  }
});

test('each preset starts a timer that can be read after a restart', () => {
  const runtime = createTestRuntime();
  for (const preset of records) startPreset(runtime, preset);

  const timers = getCollection(createTestRuntime(runtime.services), timersCollection);

  expect(timers.getRecords()).toHaveLength(records.length);
});

test.each([
  ['herb', 'Herbs'],
  ['ranar', 'Ranarr'],
  ['birdhouse', 'Bird houses'],
  ['kril', "K'ril Tsutsaroth"],
])('the search for "%s" returns %s first', (query, expectedName) => {
  const searchPresets = createTestRuntime().getSingleton(createTimerPresetSearch);
  expect(searchPresets(query)[0]?.name).toBe(expectedName);
});
