import { ofetch, type FetchResponse } from 'ofetch';
import { isServiceError, ServiceError } from '../../services/ServiceError';
import { createStatusError } from './createStatusError';
import type { HttpClient, HttpRequest } from './HttpClient';

const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_RETRY_DELAY_MS = 400;
/** A longer `Retry-After` fails the request, so that the player sees the cached copy at once. */
const MAX_RETRY_DELAY_MS = 2000;

type ResponseType = 'text' | 'arrayBuffer';
type RawResponse = FetchResponse<string | ArrayBuffer>;

/** Returns null when the request must not be repeated. */
function getRetryDelayMs(error: unknown, { method = 'GET' }: HttpRequest): number | null {
  if (method !== 'GET' || !isServiceError(error)) return null;
  const { retryAfterMs } = error.details;
  if (retryAfterMs !== undefined) return retryAfterMs <= MAX_RETRY_DELAY_MS ? retryAfterMs : null;
  const isTransient = error.kind === 'unreachable' || error.kind === 'unavailable';
  return isTransient ? DEFAULT_RETRY_DELAY_MS : null;
}

export function createHttpClient(userAgent: string): HttpClient {
  /** The error of each endpoint whose `Retry-After` period is running, by method and URL. */
  const blockedEndpoints = new Map<string, { error: ServiceError; untilMs: number }>();

  async function sendRequest(
    url: string,
    { timeoutMs = DEFAULT_TIMEOUT_MS, headers, ...options }: HttpRequest,
    responseType: ResponseType,
  ): Promise<RawResponse> {
    // ofetch's own `timeout` ends when the headers arrive; this one covers the body too.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let response: RawResponse;
    try {
      response = await ofetch.raw(url, {
        ...options,
        headers: { 'user-agent': userAgent, ...headers },
        responseType,
        signal: controller.signal,
        retry: false,
        ignoreResponseError: true,
      });
    } catch (cause) {
      throw controller.signal.aborted
        ? new ServiceError('timeout', `${url} did not respond within ${timeoutMs} ms`, { cause })
        : new ServiceError('unreachable', `${url} is unreachable`, { cause });
    } finally {
      clearTimeout(timer);
    }
    if (response.ok) return response;
    throw createStatusError(
      url,
      response,
      typeof response._data === 'string' ? response._data : '',
    );
  }

  async function sendWithRetry(
    url: string,
    request: HttpRequest,
    responseType: ResponseType,
  ): Promise<RawResponse> {
    try {
      return await sendRequest(url, request, responseType);
    } catch (error) {
      const delayMs = getRetryDelayMs(error, request);
      if (delayMs === null) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return sendRequest(url, request, responseType);
    }
  }

  async function sendUnlessBlocked(
    url: string,
    request: HttpRequest,
    responseType: ResponseType,
  ): Promise<RawResponse> {
    // The body is part of the key, because a limit can apply to one e-mail address only.
    const endpoint = JSON.stringify([request.method, url, request.body]);
    const block = blockedEndpoints.get(endpoint);
    if (block !== undefined && Date.now() < block.untilMs) {
      const { kind, message, details } = block.error;
      throw new ServiceError(kind, message, {
        ...details,
        retryAfterMs: block.untilMs - Date.now(),
      });
    }
    try {
      return await sendWithRetry(url, request, responseType);
    } catch (error) {
      if (isServiceError(error) && error.details.retryAfterMs !== undefined) {
        blockedEndpoints.set(endpoint, { error, untilMs: Date.now() + error.details.retryAfterMs });
      }
      throw error;
    }
  }

  return {
    async requestJson(url, parseBody, request = {}) {
      const { _data: bodyText } = await sendUnlessBlocked(url, request, 'text');
      try {
        return parseBody(bodyText ? JSON.parse(bodyText as string) : undefined);
      } catch (cause) {
        throw new ServiceError('malformed', `${url} responded with a malformed body`, { cause });
      }
    },

    async requestBytes(url, request = {}) {
      const { status, headers, _data: body } = await sendUnlessBlocked(url, request, 'arrayBuffer');
      return { status, headers, bytes: new Uint8Array(body as ArrayBuffer) };
    },
  };
}
