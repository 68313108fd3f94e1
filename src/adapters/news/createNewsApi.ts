// SCAFFOLD
import type { NewsApi } from '../../services/NewsApi';
import type { HttpClient } from '../http/HttpClient';

export function createNewsApi(httpClient: HttpClient, origin: string): NewsApi {
  return { httpClient, origin };
}
