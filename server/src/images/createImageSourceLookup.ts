import type { DownloadFile } from './createUpstreamDownloader';
import { createWikiIconLookup } from './createWikiIconLookup';
import { downloadImage, getImageUrl } from './downloadImage';
import { IMAGE_KINDS, type ImageKind, type ImageUpstreams } from './imageUpstreams';

export interface ImageSource {
  /** The image's URL at its first upstream, which is also its cache key. */
  url: string;
  /** Resolves to null when no upstream has the image. */
  downloadPng: () => Promise<Buffer | null>;
}

function isImageKind(text: string): text is ImageKind {
  return Object.hasOwn(IMAGE_KINDS, text);
}

/** Returns a function that gives the source of an image, or null for an invalid `kind` or `id`. */
export function createImageSourceLookup(
  downloadFile: DownloadFile,
  upstreams: ImageUpstreams,
): (kind: string, id: string) => ImageSource | null {
  const findWikiIconUrl =
    upstreams.itemFallback && createWikiIconLookup(downloadFile, upstreams.itemFallback);

  return function findImageSource(kind, id) {
    if (!isImageKind(kind)) return null;
    const directoryUrl = upstreams[kind];
    const { idPattern, scale } = IMAGE_KINDS[kind];
    if (directoryUrl === undefined || !idPattern.test(id)) return null;
    const url = getImageUrl(directoryUrl, `${id}.png`);

    async function downloadPng(): Promise<Buffer | null> {
      const png = await downloadImage(downloadFile, url, scale);
      if (png !== null || kind !== 'items') return png;
      const wikiIconUrl = await findWikiIconUrl?.(id);
      return wikiIconUrl ? downloadImage(downloadFile, wikiIconUrl, scale) : null;
    }
    return { url, downloadPng };
  };
}
