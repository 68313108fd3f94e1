import * as fc from 'fast-check';
import { validateQuickTodo, validateTodoDraft } from '../../../src/tools/todo/todoForm';

test.each(['Get 70 agility', '70 Agility', ' reach level 70 AGILITY '])(
  '"%s" is a level goal',
  (text) => {
    expect(validateQuickTodo(text).input).toMatchObject({ skillId: 'agility', targetLevel: 70 });
  },
);

test.each(['Get 70 prayer potions', 'Buy 70 magic', 'Get 500 agility', '🌿', 'أعشاب', '<b>a</b>'])(
  '"%s" is a plain item',
  (text) => {
    expect(validateQuickTodo(text).input).toEqual({ text, skillId: null, targetLevel: null });
  },
);

test('refuses a 100,000-character text', () => {
  expect(validateQuickTodo('x'.repeat(100_000)).errors.text).toBe('Use at most 200 characters.');
});

test('any text gives either an item or a message', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 250, size: 'max' }), (text) => {
      const { input, errors } = validateQuickTodo(text);
      expect(input === null).toBe(errors.text !== undefined);
    }),
    { seed: 6 },
  );
});

test.each(['1', '127', '70.5', 'max'])('the target level "%s" is refused', (targetLevelText) => {
  const { errors } = validateTodoDraft({ text: 'Goal', skillId: 'agility', targetLevelText });
  expect(errors).toEqual({ targetLevel: 'Enter a level from 2 to 126.' });
});

test.each([
  ['99 rc', 'runecraft', 99],
  ['Get 70 Defense', 'defence', 70],
])('"%s" names its skill as players do', (text, skillId, targetLevel) => {
  expect(validateQuickTodo(text).input).toEqual({ text, skillId, targetLevel });
});
