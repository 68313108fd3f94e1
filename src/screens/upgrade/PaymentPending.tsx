import hourglassIcon from '@iconify-icons/lucide/hourglass';
import { useEffect, type ReactNode } from 'react';
import { checkEntitlementsIfDue } from '../../features/entitlement/startEntitlementChecks';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScrollBody } from '../../ui/Screen';
import { UpgradeNoticeBanner } from './UpgradeNoticeBanner';
import type { UpgradeFlow } from './useUpgradeFlow';

const POLL_INTERVAL_MS = 15_000;

export function PaymentPending({ flow }: { flow: UpgradeFlow }): ReactNode {
  const runtime = useRuntime();
  const { isVisible } = useToolHost();

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setInterval(() => void checkEntitlementsIfDue(runtime), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, isVisible]);

  const footer = (
    <>
      {flow.notice?.kind === 'error' && <UpgradeNoticeBanner flow={flow} />}
      <Button
        variant="secondary"
        label="Check again"
        isBusy={flow.runningAction !== null}
        onPress={() => flow.startAction('verifyPayment')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody>
        <EmptyState
          icon={hourglassIcon}
          title="Payment pending"
          message="Your bank is still confirming it, which can take a few days. Pro unlocks by itself, so there’s no need to pay again."
        />
      </ScrollBody>
    </Screen>
  );
}
