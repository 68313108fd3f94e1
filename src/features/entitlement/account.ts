import type { Session } from '../../services/AccountApi';
import type { Runtime } from '../../services/runtime';
import { updateDocument } from '../storage/document';
import { paymentProgressDocument } from './paymentProgress';
import { proStatusDocument } from './proStatus';
import { getEmailSession, getSession, requestWithSession, setSession } from './session';

/** Revocation is best effort, so that signing out works offline. The token expires by itself. */
async function replaceSession(runtime: Runtime, session: Session | null): Promise<void> {
  const previousSession = await getSession(runtime);
  await setSession(runtime, session);
  if (previousSession === null) return;
  runtime.services.accountApi.deleteSession(previousSession.token).catch(() => undefined);
}

function clearPurchase(runtime: Runtime): void {
  updateDocument(runtime, proStatusDocument, proStatusDocument.defaultValue);
  updateDocument(runtime, paymentProgressDocument, paymentProgressDocument.defaultValue);
}

export async function signIn(runtime: Runtime, email: string, code: string): Promise<void> {
  await replaceSession(runtime, await runtime.services.accountApi.createEmailSession(email, code));
  // Makes the next launch check this user, in case the process ends before the first check.
  updateDocument(runtime, proStatusDocument, { proCheckedAtMs: null });
}

export async function signOut(runtime: Runtime): Promise<void> {
  await replaceSession(runtime, null);
  clearPurchase(runtime);
}

/** Rejects, and keeps Pro, unless the backend confirms the deletion. */
export async function deleteAccount(runtime: Runtime): Promise<void> {
  const session = await getEmailSession(runtime);
  if (session === null) throw new Error('deleteAccount() requires an e-mail session');
  await requestWithSession(runtime, session, (token) =>
    runtime.services.accountApi.deleteAccount(token),
  );
  await setSession(runtime, null);
  clearPurchase(runtime);
}
