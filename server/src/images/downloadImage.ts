import sharp from 'sharp';

const DOWNLOAD_TIMEOUT_MS = 5000;
const MAX_DOWNLOAD_BYTES = 2 * 1024 * 1024;
const MAX_OUTPUT_PIXEL_COUNT = 2048 * 2048;
const USER_AGENT = 'Runeside image cache (Old School RuneScape companion app)';

async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_DOWNLOAD_BYTES)
      throw new Error(`Image exceeds ${MAX_DOWNLOAD_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Resolves to a PNG enlarged `scale` times without smoothing, or to null for status 404. */
export async function downloadImage(url: string, scale: number): Promise<Buffer | null> {
  const response = await fetch(url, {
    headers: { 'user-agent': USER_AGENT },
    // A redirect could lead away from the fixed upstreams.
    redirect: 'error',
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok || response.body === null) {
    await response.body?.cancel();
    if (response.status === 404) return null;
    throw new Error(`${url} responded with status ${response.status}`);
  }
  const limitInputPixels = MAX_OUTPUT_PIXEL_COUNT / scale ** 2;
  const image = sharp(await readLimitedBody(response.body), { limitInputPixels });
  const { width } = await image.metadata();
  return image
    .resize({ width: width * scale, kernel: 'nearest' })
    .png()
    .toBuffer();
}
