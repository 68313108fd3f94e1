import { isServiceError } from '../../services/ServiceError';

/** The cause of a failed request, in the player's words. */
export function describeServiceError(error: unknown): string {
  switch (isServiceError(error) ? error.kind : null) {
    case 'unreachable':
      return 'Couldn’t connect. Check your connection and try again.';
    case 'timeout':
      return 'The server took too long to answer.';
    case 'rateLimited':
      return 'Too many requests. Wait a minute and try again.';
    case 'unavailable':
      return 'The server is having trouble. Try again shortly.';
    case 'malformed':
      return 'The server sent an answer that couldn’t be read.';
    default:
      return 'The request didn’t go through. Try again shortly.';
  }
}
