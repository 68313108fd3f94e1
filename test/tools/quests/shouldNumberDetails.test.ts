import { shouldNumberDetails } from '../../../src/tools/quests/shouldNumberDetails';

const FIVE_DETAILS = Array<string>(5).fill('1 north: from the west.');

test('five details are not numbered', () => {
  expect(shouldNumberDetails(FIVE_DETAILS)).toBe(false);
});

test('six details are numbered', () => {
  expect(shouldNumberDetails([...FIVE_DETAILS, 'Climb down.'])).toBe(true);
});

test('details that have their own numbers are not numbered', () => {
  expect(shouldNumberDetails([...FIVE_DETAILS, '9. East to centre.'])).toBe(false);
});
