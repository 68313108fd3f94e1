// SCAFFOLD
import type { EntitlementApi } from '../../services/EntitlementApi';
import type { HttpClient } from '../http/HttpClient';

export function createEntitlementApi(httpClient: HttpClient, origin: string): EntitlementApi {
  return { httpClient, origin };
}
