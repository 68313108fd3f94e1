import { validateTimerDraft } from '../../../src/tools/timers/timerForm';

test.each(['1s', '24h'])('accepts the boundary %s', (durationText) => {
  expect(validateTimerDraft({ name: 'Tea', durationText }).errors).toEqual({});
});

test.each([
  ['0', 'The minimum is 1 second.'],
  ['24h 1s', 'The maximum is 24 hours.'],
  ['soon', 'Enter a time like 1h20.'],
])('explains why the duration "%s" is invalid', (durationText, expectedMessage) => {
  expect(validateTimerDraft({ name: 'Tea', durationText }).errors).toEqual({
    durationSeconds: expectedMessage,
  });
});

test('refuses a 100,000-character name', () => {
  const { errors } = validateTimerDraft({ name: 'x'.repeat(100_000), durationText: '1m' });
  expect(errors).toEqual({ name: 'Max 40 characters.' });
});

test.each(['🌿 herbs', 'أعشاب', '<b>&amp;</b>'])('keeps the name "%s"', (name) => {
  expect(validateTimerDraft({ name: ` ${name} `, durationText: '1m' }).input?.name).toBe(name);
});

test('a preset longer than a day can be renamed', () => {
  const { input } = validateTimerDraft({ name: 'Teaks', durationText: '3d 2h 40m' }, 268_800);
  expect(input).toEqual({ name: 'Teaks', durationSeconds: 268_800 });
});
