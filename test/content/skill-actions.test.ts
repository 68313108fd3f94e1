import { skillActionsContent } from '../../src/features/skills/skillActions';
import { XP_PER_HITPOINT } from '../../src/game/killXp';
import { SKILL_IDS } from '../../src/game/skills';
import { createTestRuntime } from '../support/createTestRuntime';

const { records: actions, bonuses } = createTestRuntime().getSingleton(skillActionsContent);

test('lists 32 bonuses', () => {
  expect(bonuses).toHaveLength(32);
});

test('every bonus id of an action belongs to a bonus', () => {
  const referencedIds = actions.flatMap(({ bonusIds = [] }) => bonusIds);

  expect(bonuses.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
});

test('lists 1,577 actions with distinct ids', () => {
  expect([actions.length, new Set(actions.map(({ id }) => id)).size]).toEqual([1577, 1577]);
});

test('bonus stacking is symmetric', () => {
  const pairs = bonuses.flatMap(({ id, stacksWith }) => stacksWith.map((otherId) => [id, otherId]));

  expect(pairs).toEqual(expect.arrayContaining(pairs.map(([id, otherId]) => [otherId, id])));
});

test('exactly the skills without actions have an XP rate per hitpoint', () => {
  const skillIdsWithoutActions = SKILL_IDS.filter(
    (id) => !actions.some(({ skillId }) => skillId === id),
  );

  expect(skillIdsWithoutActions.sort()).toEqual(Object.keys(XP_PER_HITPOINT).sort());
});
