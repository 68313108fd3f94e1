import cloudAlertIcon from '@iconify-icons/lucide/cloud-alert';
import wifiOffIcon from '@iconify-icons/lucide/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../features/query/useDataAgeLabel';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';

/** Covers a page that did not load. Without `onRetry`, the page loads when the connection returns. */
export function PageNotice({ onRetry }: { onRetry?: () => void }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScrollBody style={StyleSheet.absoluteFill}>
      <EmptyState
        icon={isOnline ? cloudAlertIcon : wifiOffIcon}
        title={isOnline ? 'Couldn’t load the page' : 'You’re offline'}
        message={
          onRetry
            ? 'The site didn’t answer. Check your connection and try again.'
            : 'This page loads as soon as you’re back online.'
        }
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    </ScrollBody>
  );
}
