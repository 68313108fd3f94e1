import { getCropReadyAtMs, getOffsetForSeenTick } from '../../src/game/growthTicks';

const HERB = { tickMinutes: 20, tickCount: 4 };

function getUtcMs(time) {
  return Date.parse(`2027-01-11T${time}Z`);
}

test('a herb planted at 12:19 with offset 0 is ready at 13:20', () => {
  expect(getCropReadyAtMs(HERB, getUtcMs('12:19'), 0)).toBe(getUtcMs('13:20'));
});

test('a herb planted at 12:00 with ticks at :11, :31 and :51 is ready at 13:11', () => {
  expect(getCropReadyAtMs(HERB, getUtcMs('12:00'), 9)).toBe(getUtcMs('13:11'));
});

test('a herb planted on a tick takes the full 80 minutes', () => {
  expect(getCropReadyAtMs(HERB, getUtcMs('12:20'), 0)).toBe(getUtcMs('13:40'));
});

test.each([
  ['12:11:08', 9],
  ['12:20:30', 0],
])('a herb tick seen at %s means an offset of %d minutes', (time, expectedOffset) => {
  expect(getOffsetForSeenTick(20, getUtcMs(time), 0)).toBe(expectedOffset);
});

test('a herb tick keeps the offset of 29 minutes that a tree tick established', () => {
  expect(getOffsetForSeenTick(20, getUtcMs('12:11:08'), 29)).toBe(29);
});

test('a tree tick 35 minutes before the shared schedule has no offset', () => {
  expect(getOffsetForSeenTick(40, getUtcMs('12:05:00'), 0)).toBeNull();
});
