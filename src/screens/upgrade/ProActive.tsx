import infinityIcon from '@iconify-icons/lucide/infinity';
import smartphoneIcon from '@iconify-icons/lucide/smartphone';
import type { ReactNode } from 'react';
import { useSignedInEmail } from '../../features/entitlement/session';
import { useToolHost } from '../../host/ToolHost';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProScreen } from './ProScreen';
import { UpgradeNoticeBanner } from './UpgradeNoticeBanner';
import type { UpgradeFlow } from './useUpgradeFlow';

export function ProActive({ flow }: { flow: UpgradeFlow }): ReactNode {
  const { navigateBack } = useToolHost();
  const email = useSignedInEmail();
  // Pro can be cached from another address than the one that was just restored.
  const isRestoreProblem = flow.notice?.kind === 'purchaseNotFound';
  const restoreAddress = email === null || isRestoreProblem ? 'the address you paid with' : email;
  const footer = (
    <>
      {isRestoreProblem && <UpgradeNoticeBanner flow={flow} />}
      <Button label="Done" onPress={navigateBack} />
    </>
  );
  return (
    <ProScreen title="You have Pro" message="Thank you for supporting Runeside." footer={footer}>
      <Card isPadded={false}>
        <ListRow
          leading={<Icon icon={infinityIcon} size={24} color="accent" />}
          title="Unlimited floating windows"
          subtitle="Long-press any tool on Home to float it."
          lineCount={0}
        />
        <Divider />
        <ListRow
          leading={<Icon icon={smartphoneIcon} size={24} color="accent" />}
          title="Yours on any phone"
          subtitle={`Choose Restore purchase in Settings and enter ${restoreAddress}.`}
          lineCount={0}
        />
      </Card>
    </ProScreen>
  );
}
