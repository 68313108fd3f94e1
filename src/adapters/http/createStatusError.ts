import { ServiceError, type ServiceErrorKind } from '../../services/ServiceError';

function getErrorKind(status: number): ServiceErrorKind {
  if (status === 404) return 'notFound';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'unavailable' : 'rejected';
}

/** `Retry-After` holds either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | undefined {
  if (header === null) return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}

function parseErrorCode(bodyText: string): string | undefined {
  try {
    const { code } = JSON.parse(bodyText) as { code?: unknown };
    return typeof code === 'string' ? code : undefined;
  } catch {
    // An error page need not be JSON.
    return undefined;
  }
}

export function createStatusError(url: string, response: Response, bodyText: string): ServiceError {
  const { status, headers } = response;
  return new ServiceError(getErrorKind(status), `${url} responded with status ${status}`, {
    status,
    code: parseErrorCode(bodyText),
    retryAfterMs: parseRetryAfterMs(headers.get('retry-after')),
  });
}
