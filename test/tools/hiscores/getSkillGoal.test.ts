import { getSkillGoal } from '../../../src/tools/hiscores/getSkillGoal';

test.each([
  [173, false, { remainingXp: 1, label: 'to level 3' }],
  [13_034_431, false, { remainingXp: 186_965_569, label: 'to 200m XP' }],
  [13_034_431, true, { remainingXp: 1_356_729, label: 'to level 100' }],
  [188_884_740, true, { remainingXp: 11_115_260, label: 'to 200m XP' }],
])('the goal at %d XP with hasVirtualLevels %s', (xp, hasVirtualLevels, expectedGoal) => {
  expect(getSkillGoal({ id: 'magic', xp }, hasVirtualLevels)).toMatchObject(expectedGoal);
});
