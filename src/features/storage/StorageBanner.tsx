import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../game/quantity';
import { useRuntime } from '../../services/runtime';
import { Banner } from '../../ui/Banner';
import { createStylesHook, MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { createStorageStatus } from './storageStatus';
import { retryPendingWrites } from './userStorageWrites';

/** Reports a failed write or an unreadable record. Both hosts show it above every screen. */
export function StorageBanner(): ReactNode {
  const runtime = useRuntime();
  const status = runtime.getSingleton(createStorageStatus);
  const { pendingWrites, recoveredRecordCount } = useStore(status);
  const styles = useStyles();
  if (pendingWrites.size === 0 && recoveredRecordCount === 0) return null;

  return (
    <View style={styles.container}>
      {pendingWrites.size > 0 ? (
        <Banner
          tone="negative"
          message="Your last change isn’t saved yet. Free up storage."
          action={{ label: 'Retry', onPress: () => retryPendingWrites(runtime) }}
        />
      ) : (
        <Banner
          tone="warning"
          message={`${formatCount(recoveredRecordCount, 'saved entry', 'saved entries')} couldn’t be read. Your next backup keeps a copy.`}
          action={{ label: 'OK', onPress: () => status.setState({ recoveredRecordCount: 0 }) }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: gutter,
    paddingTop: SPACING.xs,
    paddingBottom: isCompact ? 0 : SPACING.xs,
  },
}));
