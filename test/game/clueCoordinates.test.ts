import * as fc from 'fast-check';
import { formatClueCoordinates, parseClueCoordinates } from '../../src/game/clueCoordinates';

test('a text that is not a coordinate gives null', () => {
  expect(parseClueCoordinates('Dig at 20 degrees')).toBeNull();
});

test('parsing and formatting keeps every number and direction', async () => {
  const twoDigits = fc.integer({ min: 0, max: 59 }).map((value) => String(value).padStart(2, '0'));
  await fc.assert(
    fc.property(fc.tuple(twoDigits, twoDigits, twoDigits, twoDigits), (numbers) => {
      const text = `${numbers[0]} degrees ${numbers[1]} minutes south, ${numbers[2]} degrees ${numbers[3]} minutes west`;
      expect(formatClueCoordinates(parseClueCoordinates(text)!)).toBe(
        `${numbers[0]}.${numbers[1]}S ${numbers[2]}.${numbers[3]}W`,
      );
    }),
    { seed: 5 },
  );
});
