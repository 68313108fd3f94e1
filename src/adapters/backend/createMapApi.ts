import { number, object, string } from 'yup';
import { MAP_VERSION_PATTERN, type MapApi } from '../../services/MapApi';
import { ServiceError } from '../../services/ServiceError';
import type { HttpClient } from '../http/HttpClient';

const CHUNK_TIMEOUT_MS = 60_000;
const STATUS_PARTIAL_CONTENT = 206;

const manifestSchema = object({
  version: string().required().matches(MAP_VERSION_PATTERN),
  totalBytes: number().required().integer().positive().max(Number.MAX_SAFE_INTEGER),
  sha256: string()
    .required()
    .matches(/^[0-9a-f]{64}$/),
  url: string()
    .required()
    .matches(/^\/map\/[\w.-]+$/),
}).required();

export function createMapApi(httpClient: HttpClient, origin: string): MapApi {
  return {
    getManifest: () =>
      httpClient.requestJson(`${origin}/map/manifest.json`, (body) =>
        manifestSchema.validateSync(body, { strict: true }),
      ),

    async getArchiveChunk({ url, totalBytes }, offset, length) {
      const { status, bytes } = await httpClient.requestBytes(origin + url, {
        headers: { range: `bytes=${offset}-${offset + length - 1}` },
        timeoutMs: CHUNK_TIMEOUT_MS,
      });
      const isPartial = status === STATUS_PARTIAL_CONTENT;
      const expectedLength = isPartial ? length : totalBytes;
      if (bytes.length !== expectedLength) {
        const message = `${url} responded with ${bytes.length} bytes instead of ${expectedLength}`;
        throw new ServiceError('malformed', message, { status });
      }
      return { offset: isPartial ? offset : 0, bytes };
    },
  };
}
