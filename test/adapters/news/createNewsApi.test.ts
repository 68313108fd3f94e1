import * as fc from 'fast-check';
import { createHttpClient } from '../../../src/adapters/http/createHttpClient';
import { createNewsApi } from '../../../src/adapters/news/createNewsApi';
import { parseNewsFeed } from '../../../src/adapters/news/parseNewsFeed';
import { setUpHttpServers } from '../../support/startHttpServer';

const startHttpServer = setUpHttpServers();

/** A synthetic feed in the provider's documented format. */
function createFeed(...items) {
  const itemsXml = items.map((item, index) => {
    const fields = {
      title: 'Title',
      link: `https://secure.runescape.com/m=news/${index}?oldschool=1`,
      pubDate: 'Tue, 30 Jun 2026 00:00:00 GMT',
      ...item,
    };
    const { enclosure = '', ...elements } = fields;
    const tags = Object.entries(elements).map(([name, text]) => `<${name}>${text}</${name}>`);
    return `<item>${tags.join('')}${enclosure}</item>`;
  });
  return `<?xml version="1.0" encoding="ISO-8859-1"?><rss><channel>${itemsXml.join('')}</channel></rss>`;
}

test('a single item parses as a list with all its fields', () => {
  const feed = createFeed({
    description: '\n  A summary.\n ',
    category: 'Game Updates',
    enclosure: '<enclosure type="image/png" length="0" url="https://cdn.runescape.com/a.png"/>',
  });

  expect(parseNewsFeed(feed)).toEqual([
    {
      url: 'https://secure.runescape.com/m=news/0?oldschool=1',
      title: 'Title',
      summary: 'A summary.',
      category: 'Game Updates',
      publishedAtMs: Date.UTC(2026, 5, 30),
      imageUrl: 'https://cdn.runescape.com/a.png',
    },
  ]);
});

test('the title 2007 stays a string', () => {
  expect(parseNewsFeed(createFeed({ title: '2007' }))[0].title).toBe('2007');
});

test('numeric and named entities are decoded', () => {
  const [article] = parseNewsFeed(createFeed({ description: 'We&#8217;re back &amp; &apos;' }));

  expect(article.summary).toBe("We’re back & '");
});

test('any escaped title is decoded exactly once', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^([a-z0-9<>&;#'"]|&amp;|&#39;)+$/), (title) => {
      const escapedTitle = title.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
      expect(parseNewsFeed(createFeed({ title: escapedTitle }))[0].title).toBe(title);
    }),
    { seed: 1 },
  );
});

test('articles are newest first, and keep the feed order within a day', () => {
  const feed = createFeed(
    { title: 'B' },
    { title: 'C' },
    { title: 'A', pubDate: 'Wed, 01 Jul 2026 00:00:00 GMT' },
  );

  expect(parseNewsFeed(feed).map(({ title }) => title)).toEqual(['A', 'B', 'C']);
});

test('an item whose link is not HTTPS is omitted', () => {
  expect(parseNewsFeed(createFeed({ link: 'javascript:void(0)' }))).toEqual([]);
});

test('an item with an invalid date is kept without one', () => {
  expect(parseNewsFeed(createFeed({ pubDate: 'soon' }))[0].publishedAtMs).toBeNull();
});

test('a feed that ends after a complete item is rejected', () => {
  const truncatedFeed = createFeed({}, {}).split('</item>')[0] + '</item>';

  expect(() => parseNewsFeed(truncatedFeed)).toThrow();
});

test('the body is decoded as ISO-8859-1', async () => {
  const origin = await startHttpServer((_request, response) =>
    response.end(Buffer.from(createFeed({ title: 'Café £5' }), 'latin1')),
  );

  const [article] = await createNewsApi(createHttpClient('test'), origin).getArticles();

  expect(article.title).toBe('Café £5');
});
