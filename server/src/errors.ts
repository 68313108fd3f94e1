import type { FastifyError, FastifyInstance } from 'fastify';
import Stripe from 'stripe';
import type { BackendErrorCode } from '../../src/services/backendContract';

const STATUS_CODES: Record<BackendErrorCode, number> = {
  INVALID_REQUEST: 400,
  INVALID_SIGNATURE: 400,
  CODE_INCORRECT: 400,
  CODE_EXPIRED: 400,
  INVALID_SESSION: 401,
  EMAIL_REQUIRED: 403,
  REGION_UNSUPPORTED: 403,
  NOT_FOUND: 404,
  ALREADY_PURCHASED: 409,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  UPSTREAM_UNAVAILABLE: 502,
  MAIL_UNAVAILABLE: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  /** Replaces the default status of the code. */
  statusCode?: number;
  retryAfterSeconds?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: BackendErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: BackendErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = options.statusCode ?? STATUS_CODES[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Stripe.errors.StripeError) {
    return new ApiError('UPSTREAM_UNAVAILABLE', 'The payment gateway failed', { cause: error });
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500) return new ApiError('INVALID_REQUEST', error.message, { statusCode });
  return new ApiError('INTERNAL_ERROR', 'Internal server error', { cause: error });
}

/** Gives every error response the body `{ code, message }`, and hides the cause of a 5xx. */
export function registerErrorHandlers(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', 'No resource has this method and path');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, code, message, cause, retryAfterSeconds } = toApiError(error);
    if (statusCode >= 500) request.log.error({ err: cause }, message);
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
    return reply.code(statusCode).send({ code, message });
  });
}
