import {
  formatCombatLevel,
  formatShortCombatLevel,
} from '../../../src/features/player/formatLevels';
import { applyVirtualLevels, getHiscoresRows } from '../../../src/features/player/hiscoresRows';
import { createHiscores } from '../../support/createHiscores';

const WITHHELD_SKILL = { rank: -1, level: 1, xp: -1 };

function findRow(rows, rowId) {
  return rows.find(({ id }) => id === rowId);
}

function getRow(rowId, options) {
  return findRow(getHiscoresRows(createHiscores(options)), rowId);
}

test('a withheld skill has no level, XP or rank', () => {
  const row = getRow('magic', { skills: { magic: WITHHELD_SKILL } });

  expect(row).toMatchObject({ value: null, xp: null, rank: null });
});

test('an unranked skill keeps its real level and XP', () => {
  const row = getRow('magic', { skills: { magic: { rank: -1, level: 75, xp: 1_271_864 } } });

  expect(row).toMatchObject({ value: 75, xp: 1_271_864, rank: null });
});

test('an Overall row of zeros is unknown', () => {
  const row = getRow('overall', { skills: { overall: { rank: -1, level: 0, xp: 0 } } });

  expect(row.value).toBeNull();
});

test.each([0, -1])('an activity with score %d has no value', (score) => {
  expect(getRow('Zulrah', { scores: { Zulrah: score } }).value).toBeNull();
});

test('inserted activities are grouped by their position', () => {
  const scores = { 'New Points': 1, 'Collections Logged': 2, 'New Boss': 3, Zulrah: 4 };

  const groups = getHiscoresRows(createHiscores({ scores })).map(({ group }) => group);

  expect(groups.slice(-4)).toEqual(['minigames', 'minigames', 'bosses', 'bosses']);
});

test('virtual levels raise the skill and Overall by the same count', () => {
  const hiscores = createHiscores({
    level: 99,
    skills: { magic: { rank: 1, level: 99, xp: 2e8 } },
  });

  const rows = applyVirtualLevels(getHiscoresRows(hiscores));

  expect([findRow(rows, 'magic').value, findRow(rows, 'overall').value]).toEqual([126, 2376 + 27]);
});

test('withheld Hitpoints count as 10 and make the combat level a lower bound', () => {
  const hiscores = createHiscores({ level: 50, skills: { hitpoints: WITHHELD_SKILL } });

  expect(formatCombatLevel(hiscores)).toBe('at least 53');
  expect(formatShortCombatLevel(hiscores)).toBe('53+');
});
