import sharp from 'sharp';
import type { DownloadFile } from './createUpstreamDownloader';

const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
const MAX_OUTPUT_PIXEL_COUNT = 2048 * 2048;

/** Encodes `fileName` as one path segment. The wiki's form has underscores and `%27`. */
export function getImageUrl(directoryUrl: string, fileName: string): string {
  const segment = encodeURIComponent(fileName.replaceAll(' ', '_')).replaceAll("'", '%27');
  return `${directoryUrl}/${segment}`;
}

/** Resolves to a PNG enlarged `scale` times without smoothing, or to null for status 404. */
export async function downloadImage(
  downloadFile: DownloadFile,
  url: string,
  scale: number,
): Promise<Buffer | null> {
  const bytes = await downloadFile(url, MAX_IMAGE_BYTES);
  if (bytes === null) return null;
  const image = sharp(bytes, { limitInputPixels: MAX_OUTPUT_PIXEL_COUNT / scale ** 2 });
  const { width } = await image.metadata();
  return image
    .resize({ width: width * scale, kernel: 'nearest' })
    .png()
    .toBuffer();
}
