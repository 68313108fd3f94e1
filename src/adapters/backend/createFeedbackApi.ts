import type { FeedbackApi } from '../../services/FeedbackApi';
import type { HttpClient } from '../http/HttpClient';
import { getAuthorizationHeaders, parseEmptyBody } from './backendRequests';

export function createFeedbackApi(httpClient: HttpClient, origin: string): FeedbackApi {
  return {
    sendFeedback: (token, feedback) =>
      httpClient.requestJson(`${origin}/feedback`, parseEmptyBody, {
        method: 'POST',
        headers: getAuthorizationHeaders(token),
        body: feedback,
      }),
  };
}
