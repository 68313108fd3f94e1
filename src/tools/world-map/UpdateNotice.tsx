import xIcon from '@iconify-icons/lucide/x';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import {
  describeFailure,
  describeProgress,
  formatMegabytes,
} from '../../features/map/download/describeTransfer';
import { useMapDownload } from '../../features/map/download/useMapDownload';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const MIN_TEXT_WIDTH = 120;

/** Settings offers the update also after a dismissal. */
const updateNoticeState = defineToolState({ isDismissed: false });

interface Notice {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

function useNotice(): Notice | null {
  const { transfer, publishedRelease, hasUpdate, startDownload, cancelDownload } = useMapDownload();
  if (transfer?.status === 'downloading') {
    return {
      title: 'Updating the map',
      message: describeProgress(transfer),
      action: { label: 'Cancel', onPress: cancelDownload },
    };
  }
  if (transfer) {
    return {
      title: describeFailure(transfer).title,
      message: 'Your current map still works.',
      action: { label: 'Retry', onPress: startDownload },
    };
  }
  if (!hasUpdate || !publishedRelease) return null;
  return {
    title: 'Newer map available',
    message: formatMegabytes(publishedRelease.totalBytes),
    action: { label: 'Update', onPress: startDownload },
  };
}

/** Offers a newer map over the installed one, and follows that download. */
export function UpdateNotice(): ReactNode {
  const notice = useNotice();
  const [{ isDismissed }, setNoticeState] = useToolState(updateNoticeState);
  if (notice === null || isDismissed) return null;
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}>
        <Text variant="strong" aria-live="polite">
          {notice.title}
        </Text>
        <Text variant="small" color="textMuted">
          {notice.message}
        </Text>
      </View>
      <Row gap={0}>
        <Button variant="text" {...notice.action} />
        <IconButton
          icon={xIcon}
          label="Dismiss"
          onPress={() => setNoticeState({ isDismissed: true })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text, the buttons wrap below the message.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
