import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { paymentProgressDocument } from '../../features/entitlement/paymentProgress';
import { proStatusDocument } from '../../features/entitlement/proStatus';
import { useDocument } from '../../features/storage/storageHooks';
import { FullScreenHost } from '../host/FullScreenHost';
import { PaymentPending } from './PaymentPending';
import { ProActive } from './ProActive';
import { ProOffer } from './ProOffer';
import { SignInForm } from './SignInForm';
import { useUpgradeFlow } from './useUpgradeFlow';

function UpgradeContent(): ReactNode {
  const { view } = useLocalSearchParams();
  const flow = useUpgradeFlow(view === 'restore' ? 'restore' : null);
  const [{ isPro }] = useDocument(proStatusDocument);
  const [{ stage }] = useDocument(paymentProgressDocument);
  const { signInPurpose } = flow;

  if (signInPurpose !== null) {
    return (
      <SignInForm
        purpose={signInPurpose}
        onSignedIn={() => flow.startAction(signInPurpose)}
        // A form that Settings opened returns to Settings.
        onCancel={view === 'restore' ? undefined : () => flow.setSignInPurpose(null)}
      />
    );
  }
  if (isPro) return <ProActive flow={flow} />;
  if (stage === 'pending') return <PaymentPending flow={flow} />;
  return <ProOffer flow={flow} />;
}

/** The route `/upgrade`. `?view=restore` starts at the sign-in form. */
export function UpgradeScreen(): ReactNode {
  return (
    <FullScreenHost title="Runeside Pro">
      <UpgradeContent />
    </FullScreenHost>
  );
}
