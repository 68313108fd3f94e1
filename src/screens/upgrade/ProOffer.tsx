import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSignedInEmail } from '../../features/entitlement/session';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { PlanComparison } from './PlanComparison';
import { ProScreen } from './ProScreen';
import { PurchaseBar } from './PurchaseBar';
import { UpgradeNoticeBanner } from './UpgradeNoticeBanner';
import type { UpgradeFlow } from './useUpgradeFlow';

export function ProOffer({ flow }: { flow: UpgradeFlow }): ReactNode {
  const email = useSignedInEmail();
  const footer = (
    <>
      <UpgradeNoticeBanner flow={flow} />
      <PurchaseBar flow={flow} />
    </>
  );
  return (
    <ProScreen
      title="Float every tool at once"
      message="Keep timers, prices and clues over the game, in as many windows as you like."
      footer={footer}
    >
      <PlanComparison />
      <View style={{ paddingTop: SPACING.xs }}>
        <Text variant="small" color="textMuted" align="center">
          {email === null ? 'Already bought Pro on another phone?' : `Signed in as ${email}`}
        </Text>
        <Button
          variant="text"
          label="Restore purchase"
          isBusy={flow.runningAction === 'restore'}
          disabled={flow.runningAction !== null}
          onPress={() => flow.startAction('restore')}
        />
      </View>
    </ProScreen>
  );
}
