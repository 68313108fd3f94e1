export type ServiceErrorKind =
  /** No response arrived, for a reason other than the timeout. */
  | 'unreachable'
  | 'timeout'
  | 'rateLimited'
  /** Status 5xx. */
  | 'unavailable'
  /** A success status with a body of the wrong shape. */
  | 'malformed'
  | 'notFound'
  /** Any other status 4xx. */
  | 'rejected';

interface ServiceErrorDetails {
  status?: number;
  /** The `code` field of a JSON error body. */
  code?: string;
  retryAfterMs?: number;
  cause?: unknown;
}

/** The only error with which a remote API rejects. */
export class ServiceError extends Error {
  readonly kind: ServiceErrorKind;
  readonly details: ServiceErrorDetails;

  constructor(kind: ServiceErrorKind, message: string, details: ServiceErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ServiceError';
    this.kind = kind;
    this.details = details;
  }
}

export function isServiceError(error: unknown, kind?: ServiceErrorKind): error is ServiceError {
  return error instanceof ServiceError && (kind === undefined || error.kind === kind);
}
