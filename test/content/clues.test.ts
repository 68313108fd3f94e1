import fairyRingsFile from '../../content/fairy-rings.json';
import { parseClueCoordinates } from '../../src/game/clueCoordinates';
import { CLUES } from '../support/clues';

test('every fairy ring code belongs to a ring', () => {
  const codes = fairyRingsFile.records.map(({ code }) => code);
  expect(CLUES.filter(({ fairyRing }) => fairyRing && !codes.includes(fairyRing))).toEqual([]);
});

test('there are 998 records with distinct ids', () => {
  expect([CLUES.length, new Set(CLUES.map(({ id }) => id)).size]).toEqual([998, 998]);
});

test('only map clues and hot-cold spots have no text', () => {
  const types = CLUES.filter(({ text }) => text === undefined).map(({ type }) => type);
  expect(new Set(types)).toEqual(new Set(['map', 'hotColdLocation']));
});

test('every solution is one sentence of at most 110 characters, without a full stop', () => {
  const solutions = CLUES.map(({ solution }) => solution);
  expect(solutions.filter((solution) => !/^[A-Z].{5,108}[^.\s]$/.test(solution))).toEqual([]);
});

test('no solution has a doubled word or space', () => {
  const solutions = CLUES.map(({ solution }) => solution);
  expect(solutions.filter((solution) => /\b(\w+) \1\b| {2}/i.test(solution))).toEqual([]);
});

test('every dig has a square', () => {
  expect(CLUES.filter(({ action, location }) => action === 'dig' && !location?.point)).toEqual([]);
});

test("a coordinate clue's square is where a sextant shows its text", () => {
  const observatory = { x: 2440, y: 3161 };
  const minutesPerSquare = 1.875;
  for (const { text = '', location } of CLUES.filter(({ type }) => type === 'coordinate')) {
    const { numbers, directions } = parseClueCoordinates(text)!;
    const [north, east] = [0, 2].map(
      (index) => (Number(numbers[index]) * 60 + Number(numbers[index + 1])) / minutesPerSquare,
    );
    expect(location?.surfacePoint ?? location?.point).toMatchObject({
      x: observatory.x + Math.round(east!) * (directions.includes('e') ? 1 : -1),
      y: observatory.y + Math.round(north!) * (directions.includes('n') ? 1 : -1),
    });
  }
});
