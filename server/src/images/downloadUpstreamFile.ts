const DOWNLOAD_TIMEOUT_MS = 5000;
const USER_AGENT = 'Runeside image cache (Old School RuneScape companion app)';

async function readLimitedBody(
  body: AsyncIterable<Uint8Array>,
  maxByteCount: number,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) throw new Error(`Response body exceeds ${maxByteCount} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Resolves to the response body, or to null for status 404. */
export async function downloadUpstreamFile(
  url: string,
  maxByteCount: number,
): Promise<Buffer | null> {
  const response = await fetch(url, {
    headers: { 'user-agent': USER_AGENT },
    // A redirect could lead away from the fixed upstreams.
    redirect: 'error',
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (response.ok && response.body !== null) return readLimitedBody(response.body, maxByteCount);
  await response.body?.cancel();
  if (response.status === 404) return null;
  throw new Error(`${url} responded with status ${response.status}`);
}
