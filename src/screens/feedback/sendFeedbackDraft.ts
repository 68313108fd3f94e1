import { hasErrorCode } from '../../features/entitlement/backendErrors';
import { getSession, requestWithSession, setSession } from '../../features/entitlement/session';
import { readDocument, updateDocument } from '../../features/storage/document';
import type { Session } from '../../services/AccountApi';
import { feedbackSchema, type Feedback } from '../../services/backendContract';
import type { Runtime } from '../../services/runtime';
import { feedbackDraftDocument } from './feedbackDraft';

async function getOrCreateSession(runtime: Runtime): Promise<Session> {
  const storedSession = await getSession(runtime);
  if (storedSession !== null) return storedSession;
  const session = await runtime.services.accountApi.createAnonymousSession();
  // The player can have signed in while the request ran.
  if ((await getSession(runtime)) === null) await setSession(runtime, session);
  return session;
}

async function sendFeedback(runtime: Runtime, feedback: Feedback): Promise<void> {
  await requestWithSession(runtime, await getOrCreateSession(runtime), (token) =>
    runtime.services.feedbackApi.sendFeedback(token, feedback),
  );
}

/** Rejects with a `ValidationError` or a `ServiceError`, and then keeps the draft. */
export async function sendFeedbackDraft(runtime: Runtime): Promise<void> {
  const { appVersion, systemDescription } = runtime.services.device;
  const draft = readDocument(runtime, feedbackDraftDocument);
  const feedback = feedbackSchema.validateSync({ ...draft, appVersion, systemDescription });
  try {
    await sendFeedback(runtime, feedback);
  } catch (error) {
    if (!hasErrorCode(error, 'INVALID_SESSION')) throw error;
    // The expired session has been discarded, so this call creates an anonymous one.
    await sendFeedback(runtime, feedback);
  }
  if (readDocument(runtime, feedbackDraftDocument).message === draft.message) {
    updateDocument(runtime, feedbackDraftDocument, { message: '' });
  }
}
