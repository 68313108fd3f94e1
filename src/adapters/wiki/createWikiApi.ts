// SCAFFOLD
import type { WikiApi } from '../../services/WikiApi';
import type { HttpClient } from '../http/HttpClient';

export function createWikiApi(httpClient: HttpClient, origin: string): WikiApi {
  return { httpClient, origin };
}
