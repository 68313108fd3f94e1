import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';
import { DateTime } from 'luxon';
import type { NewsArticle } from '../../services/NewsApi';

interface FeedItem {
  title?: unknown;
  link?: unknown;
  description?: unknown;
  category?: unknown;
  pubDate?: unknown;
  enclosure?: { '@_url'?: unknown };
}

interface Feed {
  rss?: { channel?: { item?: FeedItem[] } };
}

function readText(value: unknown): string {
  return typeof value === 'string' ? decodeHTMLStrict(value).replace(/\s+/g, ' ').trim() : '';
}

function parseItem(item: FeedItem): NewsArticle {
  const publishedAt = DateTime.fromRFC2822(readText(item.pubDate));
  const imageUrl = readText(item.enclosure?.['@_url']);
  return {
    url: readText(item.link),
    title: readText(item.title),
    summary: readText(item.description),
    category: readText(item.category),
    publishedAtMs: publishedAt.isValid ? publishedAt.toMillis() : null,
    imageUrl: /^https?:\/\//.test(imageUrl) ? imageUrl : null,
  };
}

/** Parses RSS 2.0. It omits an item without a title or an HTTPS link, and a repeated link. */
export function parseNewsFeed(xml: string): NewsArticle[] {
  const parser = new XMLParser({
    ignoreAttributes: (name) => name !== 'url',
    // A title such as "2007" stays a string.
    parseTagValue: false,
    // `readText` decodes entities, including the numeric and HTML ones that the parser leaves.
    processEntities: false,
    isArray: (tagName) => tagName === 'item',
  });
  // Without validation, a truncated body would parse as a shorter feed.
  const channel = (parser.parse(xml, true) as Feed).rss?.channel;
  if (channel === undefined) throw new TypeError('News feed has no "rss.channel" element');

  return (channel.item ?? [])
    .map(parseItem)
    .filter(({ title, url }) => title !== '' && url.startsWith('https://'))
    .filter(
      ({ url }, index, articles) => articles.findIndex((other) => other.url === url) === index,
    )
    .sort((first, second) => (second.publishedAtMs ?? 0) - (first.publishedAtMs ?? 0));
}
