import { getSharedMode } from '../../../src/tools/compare/getSharedMode';

test.each([
  ['hardcore', 'hardcore', 'hardcore'],
  ['hardcore', 'ultimate', 'ironman'],
  ['normal', 'ironman', 'normal'],
  ['skiller', 'ultimate', 'normal'],
  ['seasonal', 'normal', undefined],
])('the shared table of %s and %s is %s', (firstMode, secondMode, expectedMode) => {
  expect(getSharedMode(firstMode, secondMode)).toBe(expectedMode);
});
