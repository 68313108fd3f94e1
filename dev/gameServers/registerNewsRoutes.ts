import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { readRecording } from './referenceData';

/** The shape of the headline recording. `title` is XML text, with its entities still encoded. */
interface Headline {
  ts: number;
  title: string;
  url: string;
  category: string;
}

const DAY_MS = 24 * 3_600_000;

const SAMPLE_HEADLINES = [
  ['Sample Update: Harbours &amp; Hulls', 'Game Updates'],
  ['Sample Poll: The Next Slayer Boss', 'Dev Blogs'],
  ['Sample Spotlight: The Café in Varrock', 'Community'],
  ['Sample Notice: Scheduled Downtime', 'Technical'],
  ['2007', 'Behind the Scenes'],
] as const;

const SAMPLE_SUMMARY =
  'We&#8217;re back with a sample summary. The real feed has a sentence or two about each post here.';

function getHeadlines(): Headline[] {
  const recording = readRecording('news/headlines-derived-2027-01-02.json');
  if (recording !== null) return JSON.parse(recording) as Headline[];
  const midnightMs = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  return SAMPLE_HEADLINES.map(([title, category], index) => ({
    ts: midnightMs - index * 3 * DAY_MS,
    title,
    url: `https://secure.runescape.com/m=news/sample-${index}?oldschool=1`,
    category,
  }));
}

function formatItem({ ts, title, url, category }: Headline, imageUrl: string): string {
  return `<item>
    <title>${title}</title><dc:creator></dc:creator>
    <enclosure type="image/png" length="0" url="${imageUrl}"></enclosure>
    <description>
      ${SAMPLE_SUMMARY}
    </description>
    <category>${category}</category><link>${url}</link>
    <pubDate>${new Date(ts).toUTCString()}</pubDate><guid isPermaLink="true">${url}</guid>
  </item>`;
}

/** A landscape whose colours depend on `index`. */
function drawPicture(index: number): Promise<Buffer> {
  const hue = (205 + index * 67) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400">
    <rect width="800" height="400" fill="hsl(${hue},42%,56%)"/>
    <circle cx="${560 - (index % 4) * 110}" cy="130" r="58" fill="hsl(44,90%,82%)"/>
    <path d="M0 290 150 150 270 250 400 120 590 280 700 200 800 270V400H0Z" fill="hsl(${hue},32%,36%)"/>
    <path d="M0 330Q200 260 400 320T800 300V400H0Z" fill="hsl(${hue},34%,20%)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A synthetic feed in the provider's format, with the recorded headlines when there are any. */
export function registerNewsRoutes(app: FastifyInstance): void {
  app.get('/m=news/latest_news.rss', (request, reply) => {
    const imageBaseUrl = `http://${request.host}${app.prefix}/news-images`;
    const items = getHeadlines().map((headline, index) =>
      formatItem(headline, `${imageBaseUrl}/${index}`),
    );
    const xml = `<?xml version="1.0" encoding="ISO-8859-1"?>
      <rss xmlns:dc="http://purl.org/dc/elements/1.1/" version="2.0">
        <channel><title>Sample news</title>${items.join('')}</channel>
      </rss>`;
    return reply.type('text/xml; charset=ISO-8859-1').send(Buffer.from(xml, 'latin1'));
  });

  app.get<{ Params: { index: string } }>('/news-images/:index', async ({ params }, reply) =>
    reply.type('image/png').send(await drawPicture(Number(params.index) || 0)),
  );
}
