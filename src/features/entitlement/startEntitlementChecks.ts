import type { Runtime } from '../../services/runtime';
import { readDocument } from '../storage/document';
import { paymentProgressDocument } from './paymentProgress';
import { proStatusDocument } from './proStatus';
import { refreshEntitlements } from './refreshEntitlements';
import { getEmailSession } from './session';

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

function isCheckDue(runtime: Runtime): boolean {
  if (readDocument(runtime, paymentProgressDocument).stage !== 'none') return true;
  const { proCheckedAtMs } = readDocument(runtime, proStatusDocument);
  // The absolute value covers a clock that was set back.
  return proCheckedAtMs === null || Math.abs(Date.now() - proCheckedAtMs) >= CHECK_INTERVAL_MS;
}

/** Never rejects: after a failure the cached status stays in use, whatever its age. */
export async function checkEntitlementsIfDue(runtime: Runtime): Promise<void> {
  const session = await getEmailSession(runtime);
  if (session === null || !isCheckDue(runtime)) return;
  await refreshEntitlements(runtime, session).catch(() => undefined);
}

/** Checks at launch and on each return to the app: the overlay keeps the process alive for days. */
export function startEntitlementChecks(runtime: Runtime): void {
  const { isAppActive } = runtime.services;
  void checkEntitlementsIfDue(runtime);
  isAppActive.subscribe(() => {
    if (isAppActive.get()) void checkEntitlementsIfDue(runtime);
  });
}
