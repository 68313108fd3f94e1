// SCAFFOLD
import type { PricesApi } from '../../services/PricesApi';
import type { HttpClient } from '../http/HttpClient';

export function createPricesApi(httpClient: HttpClient, origin: string): PricesApi {
  return { httpClient, origin };
}
