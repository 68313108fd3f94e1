import { formatStripTitle } from '../../../src/tools/quests/formatStripTitle';

test.each([
  ['keeps a name that fits', 'Lost City', 460, 'Lost City · 2 of 9'],
  ['names only the subquest', 'Recipe for Disaster - Evil Dave', 460, 'Evil Dave · 2 of 9'],
  ['shortens a long name', 'The Eyes of Glouphrie', 340, 'The Eyes of G… · 2 of 9'],
  ['leaves only the position in the narrowest window', 'Lost City', 280, '2 of 9'],
])('formatStripTitle %s', (_title, questName, windowWidth, expectedTitle) => {
  expect(formatStripTitle(questName, '2 of 9', windowWidth)).toBe(expectedTitle);
});
