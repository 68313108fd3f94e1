import { createQuestSearch } from '../../../src/features/quests/quests';
import { createTestRuntime } from '../../support/createTestRuntime';

const searchQuests = createQuestSearch(createTestRuntime());

test.each([
  ['cooks', 'cooks-assistant'],
  ['mm2', 'monkey-madness-ii'],
  ['rfd', 'recipe-for-disaster'],
  ['dt2', 'desert-treasure-ii-the-fallen-empire'],
  ['dragon slayer 1', 'dragon-slayer-i'],
  ['dragon slayer 2', 'dragon-slayer-ii'],
  ['mournings end part 1', 'mournings-end-part-i'],
  ['romeo and juliet', 'romeo-and-juliet'],
  ['fairy tale 2', 'fairytale-ii-cure-a-queen'],
  ['digsite', 'the-dig-site'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchQuests(query)[0]?.id).toBe(expectedId);
});

test('the search lists every quest that shares an abbreviation', () => {
  expect(searchQuests('sote').map(({ id }) => id)).toEqual(
    expect.arrayContaining(['song-of-the-elves', 'spirits-of-the-elid']),
  );
});
