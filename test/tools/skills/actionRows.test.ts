import { skillActionsContent } from '../../../src/features/skills/skillActions';
import { getActionRows, sortActions, toggleBonus } from '../../../src/tools/skills/actionRows';
import { createTestRuntime } from '../../support/createTestRuntime';

const { records, bonuses } = createTestRuntime().getSingleton(skillActionsContent);
const DEFAULT_OPTIONS = {
  currentLevel: 99,
  remainingXp: 1000,
  activeBonuses: [],
  isFreeOnly: false,
  isAvailableOnly: false,
};

function getBonus(bonusId: string) {
  return bonuses.find(({ id }) => id === bonusId)!;
}

function getRow(actionName: string, options: Partial<Parameters<typeof getActionRows>[1]>) {
  return getActionRows(
    records.filter(({ name }) => name === actionName),
    { ...DEFAULT_OPTIONS, ...options },
  )[0];
}

test('the action count rounds up', () => {
  expect(getRow('Dragon bones', {})?.actionCount).toBe(14);
});

test('active bonuses multiply', () => {
  const activeBonuses = ['prayer-lit-gilded-altar', 'prayer-zealot-robes'].map(getBonus);

  expect(getRow('Dragon bones', { activeBonuses })?.xpPerAction).toBeCloseTo(264.6);
});

test('XP with a bonus rounds down to a tenth', () => {
  const activeBonuses = [getBonus('mining-prospector-kit')];

  expect(getRow('Iron ore', { activeBonuses })?.xpPerAction).toBe(35.8);
});

test('a bonus leaves an action that it excludes unchanged', () => {
  expect(
    getRow('Iron bar', { activeBonuses: [getBonus('smithing-goldsmith-gauntlets')] })?.xpPerAction,
  ).toBe(12.5);
});

test('the Desert diary makes a Pollnivneach lap exactly 1,016 XP', () => {
  const activeBonuses = [getBonus('agility-desert-hard-diary')];

  expect(getRow('Pollnivneach Rooftop', { activeBonuses, remainingXp: 101_600 })?.actionCount).toBe(
    100,
  );
});

test.each([
  [39, true],
  [40, false],
  [null, false],
])('a level 40 action at level %s has isLocked %s', (currentLevel, isLocked) => {
  expect(getRow('Gold bar', { currentLevel })?.isLocked).toBe(isLocked);
});

test('the available filter removes a locked action', () => {
  expect(getRow('Gold bar', { currentLevel: 39, isAvailableOnly: true })).toBeUndefined();
});

test('the free-to-play filter removes a members action', () => {
  expect(getRow('Pollnivneach Rooftop', { isFreeOnly: true })).toBeUndefined();
});

test('switching a bonus on drops only the bonuses that it does not stack with', () => {
  expect(
    toggleBonus(['prayer-ectofuntus', 'prayer-zealot-robes'], getBonus('prayer-chaos-altar')),
  ).toEqual(['prayer-zealot-robes', 'prayer-chaos-altar']);
});

test('toggling an active bonus switches it off', () => {
  expect(toggleBonus(['prayer-ectofuntus'], getBonus('prayer-ectofuntus'))).toEqual([]);
});

test('ashes get either the bone burner or Demonic Offering, never both', () => {
  expect(toggleBonus(['prayer-sacred-bone-burner'], getBonus('prayer-demonic-offering'))).toEqual([
    'prayer-demonic-offering',
  ]);
});

test.each([
  [30, [30, 15, 1, 45, 60]],
  [null, [1, 15, 30, 45, 60]],
])('at level %s, actions sort by level as %j', (currentLevel, expectedLevels) => {
  const actions = [45, 1, 60, 30, 15].map((level) => ({ ...records[0]!, level }));

  expect(sortActions(actions, currentLevel).map(({ level }) => level)).toEqual(expectedLevels);
});
