import type { NumberDrafts } from '../../../src/features/numberEntry/useNumberDrafts';
import {
  createXpGoal,
  describeXpGoal,
  parseTargetLevel,
} from '../../../src/features/skills/xpGoal';

function createGoal(knownXp: number | null, drafts: NumberDrafts = {}) {
  return createXpGoal({ knownXp, drafts, updateDrafts: jest.fn() });
}

test('the default target is the next level', () => {
  expect(createGoal(100).target.xp).toBe(174);
});

test('the default target after level 126 is the XP cap', () => {
  expect(createGoal(188_884_740).remainingXp).toBe(11_115_260);
});

test('typed XP sets the text of the level field', () => {
  expect(createGoal(0, { 'Current XP': '13.1m' }).current.levelInput.text).toBe('99');
});

test('a typed level sets the text of the XP field', () => {
  expect(createGoal(0, { 'Target level': '92' }).target.xpInput.text).toBe('6,517,253');
});

test.each([
  [null, {}, 'Enter your level or XP'],
  [0, { 'Target level': '' }, 'Enter a target'],
  [0, { 'Target level': '127' }, 'Target level: Enter 1 to 126'],
  [0, { 'Target XP': '201m' }, 'Target XP: Enter 0 to 200,000,000'],
  [500, { 'Target level': '2' }, 'Target reached'],
  [200_000_000, {}, 'Target reached'],
])('XP %s with drafts %j is described as "%s"', (knownXp, drafts, description) => {
  expect(describeXpGoal(createGoal(knownXp, drafts))).toBe(description);
});

test.each([undefined, '', '0', '127', '7.5', 'abc'])(
  'ignores the targetLevel parameter %j',
  (text) => {
    expect(parseTargetLevel(text)).toBeUndefined();
  },
);

test('progress to the next level counts from the current level', () => {
  expect(createGoal(225).fraction).toBe(0.5);
});

test('progress to a later level counts from 0 XP', () => {
  expect(createGoal(225, { 'Target XP': '900' }).fraction).toBe(0.25);
});
