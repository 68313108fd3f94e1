import globeIcon from '@iconify-icons/lucide/globe';
import wifiOffIcon from '@iconify-icons/lucide/wifi-off';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  describeBackendError,
  REGION_UNSUPPORTED_MESSAGE,
} from '../../features/entitlement/backendErrors';
import { useIsOverlaySupported } from '../../overlay/useOpenWindows';
import type { Price } from '../../services/EntitlementApi';
import { useServices } from '../../services/runtime';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import type { UpgradeFlow } from './useUpgradeFlow';

function formatPrice({ amount, currency }: Price): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}

/** The price and the Upgrade button, or the reason why Pro cannot be bought now. */
export function PurchaseBar({ flow }: { flow: UpgradeFlow }): ReactNode {
  const styles = useStyles();
  const { entitlementApi, device } = useServices();
  const regionCode = device.getRegionCode();
  const isOverlaySupported = useIsOverlaySupported();
  const query = useQuery({
    queryKey: ['pro-price', regionCode],
    queryFn: () => entitlementApi.getProPrice(regionCode),
  });
  const price = query.data;

  if (!isOverlaySupported)
    return <Banner message="Pro adds floating windows, which need Android." />;
  if (price === null) return <Banner icon={globeIcon} message={REGION_UNSUPPORTED_MESSAGE} />;
  if (price === undefined && query.isPaused) {
    return <Banner icon={wifiOffIcon} message="You’re offline. Connect to see the price." />;
  }
  if (price === undefined && query.isError) {
    return (
      <Banner
        tone="negative"
        message={describeBackendError(query.error)}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <Row gap={SPACING.lg} style={styles.bar}>
      {price === undefined ? (
        <Skeleton>
          <SkeletonBlock width={128} height={44} />
        </Skeleton>
      ) : (
        <View accessible>
          <Text variant="figure">{formatPrice(price)}</Text>
          <Text variant="small" color="textMuted">
            Once. No subscription.
          </Text>
        </View>
      )}
      <Button
        label="Upgrade"
        isBusy={flow.runningAction === 'purchase' || flow.runningAction === 'verifyPayment'}
        disabled={price === undefined || flow.runningAction !== null}
        onPress={() => flow.startAction('purchase')}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createStylesHook(() => ({
  bar: { flexWrap: 'wrap', rowGap: SPACING.sm },
  button: { flexGrow: 1 },
}));
