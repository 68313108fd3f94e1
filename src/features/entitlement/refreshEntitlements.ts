import type { Session } from '../../services/AccountApi';
import type { EntitlementList, EntitlementStatus } from '../../services/EntitlementApi';
import type { Runtime } from '../../services/runtime';
import { readDocument, updateDocument } from '../storage/document';
import { paymentProgressDocument, type PaymentStage } from './paymentProgress';
import { proStatusDocument } from './proStatus';
import { isCurrentSession, requestWithSession } from './session';

function hasProStatus(list: EntitlementList, expectedStatus: EntitlementStatus): boolean {
  return list.entitlements.some(
    ({ userId, product, status }) =>
      userId === list.userId && product === 'pro' && status === expectedStatus,
  );
}

function getPaymentStage(list: EntitlementList): PaymentStage {
  if (hasProStatus(list, 'pending')) return 'pending';
  return list.hasOpenCheckout ? 'checkoutOpen' : 'none';
}

function storeEntitlements(runtime: Runtime, list: EntitlementList): void {
  const isPro = hasProStatus(list, 'active');
  const cachedStatus = readDocument(runtime, proStatusDocument);
  // Only an answer for the purchasing user can remove Pro.
  const isOtherUsersPurchase = cachedStatus.isPro && cachedStatus.userId !== list.userId;
  const changes = isPro || !isOtherUsersPurchase ? { isPro, userId: list.userId } : {};
  updateDocument(runtime, proStatusDocument, { ...changes, proCheckedAtMs: Date.now() });
  updateDocument(runtime, paymentProgressDocument, { stage: getPaymentStage(list) });
}

function createRequestSequence(): { lastSentNumber: number; lastStoredNumber: number } {
  return { lastSentNumber: 0, lastStoredNumber: 0 };
}

/** Makes `refreshEntitlements` ignore the answers to all requests that are in progress. */
export function discardPendingAnswers(runtime: Runtime): void {
  const sequence = runtime.getSingleton(createRequestSequence);
  sequence.lastStoredNumber = sequence.lastSentNumber;
}

/**
 * Stores the backend's answer, unless a later request has already answered or `session` has ended.
 * Resolves to whether the user of `session` owns Pro. A failure rejects and changes nothing.
 */
export async function refreshEntitlements(runtime: Runtime, session: Session): Promise<boolean> {
  const sequence = runtime.getSingleton(createRequestSequence);
  sequence.lastSentNumber += 1;
  const requestNumber = sequence.lastSentNumber;

  const list = await requestWithSession(runtime, session, (token) =>
    runtime.services.entitlementApi.getEntitlements(token),
  );
  if ((await isCurrentSession(runtime, session)) && requestNumber > sequence.lastStoredNumber) {
    sequence.lastStoredNumber = requestNumber;
    storeEntitlements(runtime, list);
  }
  return hasProStatus(list, 'active');
}
