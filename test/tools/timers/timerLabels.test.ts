import { Settings } from 'luxon';
import {
  formatEndPhrase,
  formatEndTime,
  formatRemainingTime,
  formatShortRemainingTime,
} from '../../../src/tools/timers/timerLabels';

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each([
  [0.2, '0:01', '1s'],
  [59, '0:59', '59s'],
  [2520, '42:00', '42m'],
  [3599, '59:59', '1h00'],
  [4800, '1:20:00', '1h20'],
  [86_400, '24:00:00', '24h'],
  [268_800, '3d 2h', '3d'],
])('%d seconds read %s in a row and %s in a bubble', (seconds, expectedText, expectedShortText) => {
  expect(formatRemainingTime(seconds * 1000)).toBe(expectedText);
  expect(formatShortRemainingTime(seconds * 1000)).toBe(expectedShortText);
});

test.each([
  ['UTC', '13:20'],
  ['America/New_York', '08:20'],
  ['Australia/Sydney', 'Tue 00:20'],
])('the finishing time follows the time zone %s', (zone, expectedText) => {
  Settings.defaultZone = zone;
  const nowMs = Date.parse('2027-01-11T12:00Z');

  expect(formatEndTime(nowMs + 4_800_000, nowMs)).toBe(expectedText);
});

test.each([
  ['2026-01-05T13:20Z', 'at 13:20'],
  ['2026-01-06T08:10Z', 'Tue 08:10'],
])('the end time %s reads "%s" after a verb', (endTime, expectedText) => {
  Settings.defaultZone = 'UTC';

  expect(formatEndPhrase(Date.parse(endTime), Date.parse('2026-01-05T12:00Z'))).toBe(expectedText);
});
