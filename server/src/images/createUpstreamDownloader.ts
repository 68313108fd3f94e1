const DOWNLOAD_TIMEOUT_MS = 5000;

/** Resolves to the response body, or to null for status 404. */
export type DownloadFile = (url: string, maxByteCount: number) => Promise<Buffer | null>;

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

/** The wiki requires a `User-Agent` with the app's name and a contact address. */
export function createUpstreamDownloader(contactAddress: string): DownloadFile {
  const userAgent = `Runeside image cache (${contactAddress})`;

  return async function downloadFile(url, maxByteCount) {
    const response = await fetch(url, {
      headers: { 'user-agent': userAgent },
      // A redirect could lead away from the fixed upstreams.
      redirect: 'error',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (response.ok && response.body !== null) return readLimitedBody(response.body, maxByteCount);
    await response.body?.cancel();
    if (response.status === 404) return null;
    throw new Error(`${url} responded with status ${response.status}`);
  };
}
