// SCAFFOLD
import type { TrackerApi } from '../../services/TrackerApi';
import type { HttpClient } from '../http/HttpClient';

export function createTrackerApi(httpClient: HttpClient, origin: string): TrackerApi {
  return { httpClient, origin };
}
