import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { DAY_SECONDS, getTimeAfter } from '../database/time';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { consumeRateLimit, getIpKey } from '../rateLimits';
import { downloadImage } from './downloadImage';
import { IMAGE_KINDS, type ImageKind } from './imageUpstreams';

const IMAGE_LIFETIME_SECONDS = 30 * DAY_SECONDS;
/** The icon of a new item appears upstream some time after the item. */
const ABSENCE_LIFETIME_SECONDS = DAY_SECONDS;

interface ImageSource {
  url: string;
  scale: number;
}

export function registerImageRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, imageUpstreams } = dependencies;
  /** Lets concurrent requests for one image share a download. */
  const pendingRefreshes = new Map<string, Promise<Buffer | null>>();

  function findSource(kind: string, id: string): ImageSource | null {
    if (!Object.hasOwn(imageUpstreams, kind)) return null;
    const { idPattern, scale } = IMAGE_KINDS[kind as ImageKind];
    if (!idPattern.test(id)) return null;
    return { url: `${imageUpstreams[kind as ImageKind]}/${id.replaceAll("'", '%27')}.png`, scale };
  }

  async function refreshImage({ url, scale }: ImageSource): Promise<Buffer | null> {
    const png = await downloadImage(url, scale);
    const lifetimeSeconds = png === null ? ABSENCE_LIFETIME_SECONDS : IMAGE_LIFETIME_SECONDS;
    const columns = { png, expires_at: getTimeAfter(lifetimeSeconds) };
    await database
      .insertInto('images')
      .values({ upstream_url: url, ...columns })
      .onConflict((conflict) => conflict.column('upstream_url').doUpdateSet(columns))
      .execute();
    return png;
  }

  function refreshImageOnce(source: ImageSource): Promise<Buffer | null> {
    const refresh =
      pendingRefreshes.get(source.url) ??
      refreshImage(source).finally(() => pendingRefreshes.delete(source.url));
    pendingRefreshes.set(source.url, refresh);
    return refresh;
  }

  async function getImage(source: ImageSource, request: FastifyRequest): Promise<Buffer | null> {
    const cachedImage = await database
      .selectFrom('images')
      .select(['png', sql<boolean>`expires_at > now()`.as('isFresh')])
      .where('upstream_url', '=', source.url)
      .executeTakeFirst();
    if (cachedImage?.isFresh) return cachedImage.png;

    await consumeRateLimit(dependencies, 'uncachedImagesPerIp', getIpKey(request));
    try {
      return await refreshImageOnce(source);
    } catch (cause) {
      if (cachedImage?.png) return cachedImage.png;
      throw new ApiError('UPSTREAM_UNAVAILABLE', 'The image could not be downloaded', { cause });
    }
  }

  app.get<{ Params: { kind: string; id: string } }>(
    '/images/:kind/:id.png',
    async (request, reply) => {
      const source = findSource(request.params.kind, request.params.id);
      const png = source && (await getImage(source, request));
      if (png === null) throw new ApiError('NOT_FOUND', 'No image has this kind and id');
      return reply
        .type('image/png')
        .header('cache-control', `public, max-age=${IMAGE_LIFETIME_SECONDS}`)
        .send(png);
    },
  );
}
