// SCAFFOLD
import type { ContentApi } from '../../services/ContentApi';
import type { HttpClient } from '../http/HttpClient';

export function createContentApi(httpClient: HttpClient, origin: string): ContentApi {
  return { httpClient, origin };
}
