import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { getIpKey } from '../rateLimits';
import { createImageCache, IMAGE_LIFETIME_SECONDS } from './createImageCache';
import { createImageSourceLookup } from './createImageSourceLookup';
import { createUpstreamDownloader } from './createUpstreamDownloader';

export function registerImageRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const downloadFile = createUpstreamDownloader(dependencies.feedbackRecipient);
  const findImageSource = createImageSourceLookup(downloadFile, dependencies.imageUpstreams);
  const imageCache = createImageCache(dependencies);

  app.get<{ Params: { kind: string; id: string } }>(
    '/images/:kind/:id.png',
    async (request, reply) => {
      const source = findImageSource(request.params.kind, request.params.id);
      const png = source && (await imageCache.getImage(source, getIpKey(request)));
      if (png === null) throw new ApiError('NOT_FOUND', 'No image has this kind and id');
      return reply
        .type('image/png')
        .header('cache-control', `public, max-age=${IMAGE_LIFETIME_SECONDS}`)
        .send(png);
    },
  );
}
