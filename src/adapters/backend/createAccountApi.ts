// SCAFFOLD
import type { AccountApi } from '../../services/AccountApi';
import type { HttpClient } from '../http/HttpClient';

export function createAccountApi(httpClient: HttpClient, origin: string): AccountApi {
  return { httpClient, origin };
}
