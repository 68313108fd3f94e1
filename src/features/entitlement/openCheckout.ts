import type { Session } from '../../services/AccountApi';
import type { Runtime } from '../../services/runtime';
import { updateDocument } from '../storage/document';
import { hasErrorCode } from './backendErrors';
import { paymentProgressDocument } from './paymentProgress';
import { discardPendingAnswers } from './refreshEntitlements';
import { requestWithSession } from './session';

/** Resolves when the browser closes, or at once when the user has already paid. */
export async function openCheckout(runtime: Runtime, session: Session): Promise<void> {
  const { entitlementApi, device, browser } = runtime.services;
  try {
    const checkoutUrl = await requestWithSession(runtime, session, (token) =>
      entitlementApi.createCheckout(token, device.getRegionCode()),
    );
    // An answer from before the checkout existed would reset the stage.
    discardPendingAnswers(runtime);
    updateDocument(runtime, paymentProgressDocument, { stage: 'checkoutOpen' });
    await browser.openUrl(checkoutUrl);
  } catch (error) {
    if (!hasErrorCode(error, 'ALREADY_PURCHASED')) throw error;
  }
}
