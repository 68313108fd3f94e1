import { getHiscoresRows } from '../../../src/features/player/hiscoresRows';
import { compareRows, countWins, getGroupRows } from '../../../src/tools/compare/compareRows';
import { createHiscores } from '../../support/createHiscores';

function compare(leftOptions, rightOptions) {
  return compareRows(
    getHiscoresRows(createHiscores(leftOptions)),
    getHiscoresRows(createHiscores(rightOptions)),
  );
}

function findRow(rows, rowId) {
  return rows.find(({ id }) => id === rowId);
}

test('the difference is the first player minus the second', () => {
  expect(findRow(compare({ level: 2 }, { level: 3 }), 'magic')).toMatchObject({
    valueDifference: -1,
    xpDifference: -91,
    winner: 'right',
  });
});

test('XP decides between equal levels', () => {
  const skills = { magic: { rank: 1, level: 99, xp: 2e8 } };

  expect(findRow(compare({ level: 99, skills }, { level: 99 }), 'magic').winner).toBe('left');
});

test('a withheld skill has no winner', () => {
  const skills = { magic: { rank: -1, level: 1, xp: -1 } };

  expect(findRow(compare({ skills }, {}), 'magic').winner).toBeNull();
});

test('a score beats an unlisted score by an unknown difference', () => {
  const rows = compare({ scores: { Zulrah: 5 } }, { scores: { Zulrah: -1 } });

  expect(findRow(rows, 'Zulrah')).toMatchObject({ valueDifference: null, winner: 'left' });
});

test('rows are paired by name when one response has an inserted row', () => {
  const rows = compare({ scores: { Zulrah: 5 } }, { scores: { 'Yew Golem': 1, Zulrah: 8 } });

  expect(findRow(rows, 'Zulrah').valueDifference).toBe(-3);
});

test('the win count omits Overall', () => {
  expect(countWins(compare({ level: 60 }, { level: 50 }), 'left')).toBe(24);
});

test('bosses are ordered by the higher of the two scores', () => {
  const rows = compareRows(
    getHiscoresRows(createHiscores({ scores: { Kraken: 0, Vorkath: 30, Zulrah: 5 } })),
    getHiscoresRows(createHiscores({ scores: { Kraken: 0, Vorkath: 0, Zulrah: 90 } })),
  );

  expect(getGroupRows(rows, 'bosses').map(({ name }) => name)).toEqual([
    'Zulrah',
    'Vorkath',
    'Kraken',
  ]);
});
