import { useState } from 'react';
import { describeBackendError, hasErrorCode } from '../../features/entitlement/backendErrors';
import { openCheckout } from '../../features/entitlement/openCheckout';
import { refreshEntitlements } from '../../features/entitlement/refreshEntitlements';
import { getEmailSession } from '../../features/entitlement/session';
import { useRuntime } from '../../services/runtime';

export type SignInPurpose = 'purchase' | 'restore';
/** `verifyPayment` asks again for the result of a checkout. */
type UpgradeAction = SignInPurpose | 'verifyPayment';

type UpgradeNotice =
  | { kind: 'paymentNotCompleted' }
  | { kind: 'purchaseNotFound' }
  | { kind: 'error'; message: string; failedAction: UpgradeAction };

export interface UpgradeFlow {
  /** Not null while the sign-in form is shown. */
  signInPurpose: SignInPurpose | null;
  runningAction: UpgradeAction | null;
  notice: UpgradeNotice | null;
  setSignInPurpose: (purpose: SignInPurpose | null) => void;
  /** Shows the sign-in form instead when there is no e-mail session. */
  startAction: (action: UpgradeAction) => void;
}

export function useUpgradeFlow(initialSignInPurpose: SignInPurpose | null): UpgradeFlow {
  const runtime = useRuntime();
  const [signInPurpose, setSignInPurpose] = useState(initialSignInPurpose);
  const [runningAction, setRunningAction] = useState<UpgradeAction | null>(null);
  const [notice, setNotice] = useState<UpgradeNotice | null>(null);

  function requestSignIn(action: UpgradeAction): void {
    setSignInPurpose(action === 'purchase' ? 'purchase' : 'restore');
  }

  async function runAction(action: UpgradeAction): Promise<void> {
    const session = await getEmailSession(runtime);
    if (session === null) return requestSignIn(action);
    setSignInPurpose(null);
    setRunningAction(action);
    try {
      if (action === 'purchase') {
        await openCheckout(runtime, session);
        return await runAction('verifyPayment');
      }
      if (await refreshEntitlements(runtime, session)) return;
      setNotice({ kind: action === 'restore' ? 'purchaseNotFound' : 'paymentNotCompleted' });
    } catch (error) {
      if (hasErrorCode(error, 'INVALID_SESSION')) requestSignIn(action);
      else setNotice({ kind: 'error', message: describeBackendError(error), failedAction: action });
    } finally {
      setRunningAction(null);
    }
  }

  function startAction(action: UpgradeAction): void {
    setNotice(null);
    void runAction(action);
  }

  return { signInPurpose, runningAction, notice, setSignInPurpose, startAction };
}
