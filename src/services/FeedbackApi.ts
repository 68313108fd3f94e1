// SCAFFOLD
export type FeedbackApi = object;
