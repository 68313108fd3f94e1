import type { HttpClient } from '../../src/adapters/http/HttpClient';
import { ServiceError } from '../../src/services/ServiceError';

function rejectAsUnreachable(url: string): Promise<never> {
  return Promise.reject(new ServiceError('unreachable', `${url} is unreachable`));
}

export const UNREACHABLE_HTTP_CLIENT: HttpClient = {
  requestJson: rejectAsUnreachable,
  requestBytes: rejectAsUnreachable,
};
