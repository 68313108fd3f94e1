// This file runs under the Android preset, whose `URL` is the one that Expo installs on the phone.
import * as fc from 'fast-check';
import { getWikiArticleUrl } from '../../../src/game/wikiUrls';
import { getWikiPageTitle } from '../../../src/tools/wiki/getWikiPageTitle';
import { getUrlDecision } from '../../../src/tools/wiki/urlPolicy';

test.each([
  ['https://oldschool.runescape.wiki/w/Zulrah', 'embed'],
  ['HTTPS://OldSchool.RuneScape.wiki:443/', 'embed'],
  ['https://secure.runescape.com/m=news/a?oldschool=1', 'embed'],
  ['https://oldschool.runescape.com/', 'embed'],
  ['https://example.com/', 'external'],
  ['https://oldschool.runescape.wiki.example.com/', 'external'],
  ['https://example.com/https://oldschool.runescape.wiki', 'external'],
  ['https://example.com\\@oldschool.runescape.wiki/', 'external'],
  ['https://oldschool.runescape.wiki:8443/', 'external'],
  ['https://oldschool.runescape.wiki@example.com/', 'block'],
  ['http://oldschool.runescape.wiki/', 'external'],
  ['javascript:void(0)', 'block'],
  ['file:///example.html', 'block'],
  ['intent://example#Intent;end', 'block'],
  ['runeside://settings', 'block'],
  ['blob:https://oldschool.runescape.wiki/1', 'block'],
  ['/w/Zulrah', 'block'],
  ['', 'block'],
])('the decision for "%s" is %s', (url, expectedDecision) => {
  expect(getUrlDecision(url)).toBe(expectedDecision);
});

test('no path, query or fragment makes another site embeddable', async () => {
  await fc.assert(
    fc.property(fc.constantFrom('/', '?', '#', '\\'), fc.string(), (separator, text) => {
      const url = `https://example.com${separator}${text}@oldschool.runescape.wiki`;
      expect(getUrlDecision(url)).toBe('external');
    }),
    { seed: 1 },
  );
});

test('the title of an article URL is the title that it was made from', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^[A-Z][a-z0-9 '&%?#+()/é-]{0,20}$/), (title) => {
      expect(getWikiPageTitle(getWikiArticleUrl(title))).toBe(title);
    }),
    { seed: 1 },
  );
});

test.each([
  'https://oldschool.runescape.wiki/',
  'https://oldschool.runescape.wiki/w/Special:Search?search=a',
  'https://oldschool.runescape.wiki/w/100%',
  'https://secure.runescape.com/w/Zulrah',
])('%s has no article title', (url) => {
  expect(getWikiPageTitle(url)).toBeNull();
});
