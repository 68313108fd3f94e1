import { sql } from 'kysely';
import { DAY_SECONDS, getTimeAfter } from '../database/time';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { consumeRateLimit } from '../rateLimits';
import type { ImageSource } from './createImageSourceLookup';

export const IMAGE_LIFETIME_SECONDS = 30 * DAY_SECONDS;
/** The icon of a new item appears upstream some time after the item. */
const ABSENCE_LIFETIME_SECONDS = DAY_SECONDS;

interface ImageCache {
  /** Resolves to null for an absent image. A download counts for the rate limit of `ipKey`. */
  getImage: (source: ImageSource, ipKey: string) => Promise<Buffer | null>;
}

export function createImageCache(dependencies: ServerDependencies): ImageCache {
  const { database } = dependencies;
  /** Lets concurrent requests for one image share a download. */
  const pendingRefreshes = new Map<string, Promise<Buffer | null>>();

  async function refreshImage({ url, downloadPng }: ImageSource): Promise<Buffer | null> {
    const png = await downloadPng();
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

  async function getImage(source: ImageSource, ipKey: string): Promise<Buffer | null> {
    const cachedImage = await database
      .selectFrom('images')
      .select(['png', sql<boolean>`expires_at > now()`.as('isFresh')])
      .where('upstream_url', '=', source.url)
      .executeTakeFirst();
    if (cachedImage?.isFresh) return cachedImage.png;

    await consumeRateLimit(dependencies, 'uncachedImagesPerIp', ipKey);
    try {
      return await refreshImageOnce(source);
    } catch (cause) {
      if (cachedImage?.png) return cachedImage.png;
      throw new ApiError('UPSTREAM_UNAVAILABLE', 'The image could not be downloaded', { cause });
    }
  }

  return { getImage };
}
