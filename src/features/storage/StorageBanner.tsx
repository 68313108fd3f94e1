import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../game/quantity';
import { useRuntime } from '../../services/runtime';
import { Banner } from '../../ui/Banner';
import { useTheme } from '../../ui/theme';
import { createStorageStatus } from './storageStatus';
import { retryPendingWrites } from './userStorageWrites';

/** Reports a failed write or an unreadable record. Both hosts show it above every screen. */
export function StorageBanner(): ReactNode {
  const runtime = useRuntime();
  const status = runtime.getSingleton(createStorageStatus);
  const { pendingWrites, recoveredRecordCount } = useStore(status);
  const { gutter, gap } = useTheme();
  if (pendingWrites.size === 0 && recoveredRecordCount === 0) return null;

  return (
    <View style={{ paddingHorizontal: gutter, paddingBottom: gap }}>
      {pendingWrites.size > 0 ? (
        <Banner
          tone="negative"
          message="Your last change isn’t saved yet. Free up some storage, then try again."
          action={{ label: 'Retry', onPress: () => retryPendingWrites(runtime) }}
        />
      ) : (
        <Banner
          tone="warning"
          message={`${formatCount(recoveredRecordCount, 'saved entry', 'saved entries')} couldn’t be read. A copy is kept in your backups, and everything else is intact.`}
          action={{ label: 'OK', onPress: () => status.setState({ recoveredRecordCount: 0 }) }}
        />
      )}
    </View>
  );
}
