import { array, boolean, number, object, string } from 'yup';
import { skillActionsContent } from '../../src/features/skills/skillActions';
import { XP_PER_HITPOINT } from '../../src/game/killXp';
import { SKILL_IDS } from '../../src/game/skills';
import { createTestRuntime } from '../support/createTestRuntime';
import { levelSchema, skillIdSchema } from '../support/requirementSchema';

const { records: actions, bonuses } = createTestRuntime().getSingleton(skillActionsContent);

const bonusIdsSchema = array(
  string()
    .oneOf(bonuses.map(({ id }) => id))
    .required(),
);
const commonShape = { id: string().required(), skillId: skillIdSchema, name: string().required() };

test('every action matches the schema', () => {
  const actionSchema = object({
    ...commonShape,
    level: levelSchema,
    xp: number().positive().required(),
    isMembers: boolean().required(),
    itemId: number().integer(),
    bonusIds: bonusIdsSchema,
  }).exact();

  expect(() => array(actionSchema).validateSync(actions, { strict: true })).not.toThrow();
});

test('all 32 bonuses match the schema', () => {
  const bonusSchema = object({
    ...commonShape,
    multiplier: number().positive().required(),
    stacksWith: bonusIdsSchema.required(),
  }).exact();

  expect(() => array(bonusSchema).length(32).validateSync(bonuses, { strict: true })).not.toThrow();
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
