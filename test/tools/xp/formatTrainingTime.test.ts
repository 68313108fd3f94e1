import { formatTrainingTime } from '../../../src/tools/xp/formatTrainingTime';

test.each([
  [0, 60_000, '0 min'],
  [1, 60_000, '1 min'],
  [59_999, 60_000, '1 h'],
  [90_000, 60_000, '1 h 30 min'],
  [200_000_000, 100_000, '2,000 h'],
])('%i XP at %i XP per hour takes %s', (remainingXp, xpPerHour, text) => {
  expect(formatTrainingTime(remainingXp, xpPerHour)).toBe(text);
});
