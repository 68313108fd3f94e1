import type { ReactNode } from 'react';
import { useSignedInEmail } from '../../features/entitlement/session';
import { Banner } from '../../ui/Banner';
import type { UpgradeFlow } from './useUpgradeFlow';

export function UpgradeNoticeBanner({ flow }: { flow: UpgradeFlow }): ReactNode {
  const email = useSignedInEmail();
  const { notice, startAction, setSignInPurpose } = flow;

  switch (notice?.kind) {
    case undefined:
      return null;
    case 'paymentNotCompleted':
      return (
        <Banner
          tone="warning"
          message="Payment not completed"
          action={{ label: 'Check again', onPress: () => startAction('verifyPayment') }}
        />
      );
    case 'purchaseNotFound':
      return (
        <Banner
          message={`No Pro purchase found for ${email ?? 'this address'}.`}
          action={{ label: 'Try another', onPress: () => setSignInPurpose('restore') }}
        />
      );
    case 'error': {
      const prefix =
        notice.failedAction === 'verifyPayment' ? 'Your payment isn’t confirmed yet. ' : '';
      return (
        <Banner
          tone="negative"
          message={prefix + notice.message}
          action={{ label: 'Retry', onPress: () => startAction(notice.failedAction) }}
        />
      );
    }
  }
}
