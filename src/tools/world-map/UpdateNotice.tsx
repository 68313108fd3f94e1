import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeFailure,
  describeProgress,
  formatMegabytes,
} from '../../features/map/download/describeTransfer';
import { useMapDownload } from '../../features/map/download/useMapDownload';
import { Banner } from '../../ui/Banner';
import { COLORS } from '../../ui/colors';
import { RADIUS } from '../../ui/theme';

function UpdateBanner(): ReactNode {
  const { transfer, publishedRelease, hasUpdate, startDownload, cancelDownload } = useMapDownload();
  if (transfer?.status === 'downloading') {
    return (
      <Banner
        message={`Updating: ${describeProgress(transfer)}`}
        action={{ label: 'Cancel', onPress: cancelDownload }}
      />
    );
  }
  if (transfer) {
    const message = `${describeFailure(transfer).title}. Your current map still works.`;
    return (
      <Banner
        tone="warning"
        message={message}
        action={{ label: 'Retry', onPress: startDownload }}
      />
    );
  }
  if (!hasUpdate || !publishedRelease) return null;
  const message = `A newer map is available (${formatMegabytes(publishedRelease.totalBytes)}).`;
  return <Banner message={message} action={{ label: 'Update', onPress: startDownload }} />;
}

/** Offers a newer map over the installed one, and follows that download. */
export function UpdateNotice(): ReactNode {
  // A banner is translucent, so it needs a backdrop over the map.
  return (
    <View style={styles.backdrop}>
      <UpdateBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderRadius: RADIUS.card, backgroundColor: COLORS.dark.surface },
});
