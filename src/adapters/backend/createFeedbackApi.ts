// SCAFFOLD
import type { FeedbackApi } from '../../services/FeedbackApi';
import type { HttpClient } from '../http/HttpClient';

export function createFeedbackApi(httpClient: HttpClient, origin: string): FeedbackApi {
  return { httpClient, origin };
}
