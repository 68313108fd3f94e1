// SCAFFOLD
import type { MapApi } from '../../services/MapApi';
import type { HttpClient } from '../http/HttpClient';

export function createMapApi(httpClient: HttpClient, origin: string): MapApi {
  return { httpClient, origin };
}
