import { ValidationError } from 'yup';
import type { BackendErrorCode } from '../../services/backendContract';
import { isServiceError } from '../../services/ServiceError';
import { describeServiceError } from '../query/describeServiceError';

export const REGION_UNSUPPORTED_MESSAGE = 'Upgrade not available in your region';

const ERROR_MESSAGES: [BackendErrorCode, string][] = [
  ['CODE_INCORRECT', 'That code isn’t right. Use the newest one we sent.'],
  ['CODE_EXPIRED', 'That code has expired or was tried too often. Send a new one.'],
  ['INVALID_SESSION', 'Your sign-in has expired. Sign in again to continue.'],
  ['MAIL_UNAVAILABLE', 'The e-mail couldn’t be sent. Check the address and try again.'],
  ['REGION_UNSUPPORTED', REGION_UNSUPPORTED_MESSAGE],
];

export function hasErrorCode(error: unknown, code: BackendErrorCode): boolean {
  return isServiceError(error) && error.details.code === code;
}

function formatDelay(delayMs: number): string {
  const minuteCount = Math.ceil(delayMs / 60_000);
  if (minuteCount <= 1) return 'a minute';
  return minuteCount <= 90 ? `${minuteCount} minutes` : `${Math.ceil(minuteCount / 60)} hours`;
}

/** The cause of an invalid input or a failed backend request, in the player's words. */
export function describeBackendError(error: unknown): string {
  if (ValidationError.isError(error)) return error.message;
  if (isServiceError(error, 'rateLimited') && error.details.retryAfterMs !== undefined) {
    return `Too many tries. Try again in ${formatDelay(error.details.retryAfterMs)}.`;
  }
  const [, message] = ERROR_MESSAGES.find(([code]) => hasErrorCode(error, code)) ?? [];
  return message ?? describeServiceError(error);
}
