import type { Feedback } from './backendContract';

export interface FeedbackApi {
  /** Resolves when the backend has stored `feedback`. */
  sendFeedback(token: string, feedback: Feedback): Promise<void>;
}
