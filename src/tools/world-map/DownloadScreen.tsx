import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  describeFailure,
  describeProgress,
  formatMegabytes,
  getTransferFraction,
} from '../../features/map/download/describeTransfer';
import type { MapTransfer } from '../../features/map/download/mapDownload';
import { useMapDownload } from '../../features/map/download/useMapDownload';
import type { MapPlace } from '../../features/map/mapPlaces';
import { useToolHost } from '../../host/ToolHost';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { MapIllustration } from './MapIllustration';

const MIN_HEIGHT_FOR_ILLUSTRATION = 420;

function describeState(
  transfer: MapTransfer | null,
  target: MapPlace | null,
): { title: string; message: string } {
  if (transfer?.status === 'failed') return describeFailure(transfer);
  if (transfer)
    return { title: 'Downloading the map', message: 'You can use the other tools meanwhile.' };
  return {
    title: 'Take the map with you',
    message: target
      ? `Download it once to see “${target.name}”.`
      : 'The whole world and its dungeons, offline, with pins for clues and fairy rings.',
  };
}

/** Offers the download, and shows its progress or its failure. */
export function DownloadScreen({ target }: { target: MapPlace | null }): ReactNode {
  const { contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const { transfer, publishedRelease, manifestProblem, startDownload, cancelDownload } =
    useMapDownload();
  const { title, message } = describeState(transfer, target);
  const size = publishedRelease && formatMegabytes(publishedRelease.totalBytes);

  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        {!isCompact && contentSize.height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
          <MapIllustration width={Math.min(contentSize.width * 0.55, 220)} />
        )}
        <View aria-live="polite" style={styles.block}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text variant={isCompact ? 'small' : 'body'} color="textMuted" align="center">
            {message}
          </Text>
        </View>
        {transfer && (transfer.status === 'downloading' || transfer.bytes > 0) && (
          <View style={styles.block}>
            <ProgressBar
              label="Map download"
              fraction={getTransferFraction(transfer)}
              color={transfer.status === 'failed' ? 'textMuted' : 'accent'}
            />
            <Text variant="smallStrong" align="center">
              {describeProgress(transfer)}
            </Text>
          </View>
        )}
        {transfer ? (
          <Row>
            <Button
              variant="secondary"
              label="Cancel"
              onPress={cancelDownload}
              style={styles.button}
            />
            {transfer.status === 'failed' && (
              <Button label="Retry" onPress={startDownload} style={styles.button} />
            )}
          </Row>
        ) : (
          <>
            {manifestProblem !== null && (
              <View style={styles.block}>
                <Banner tone="warning" message={manifestProblem} />
              </View>
            )}
            <Button
              label={size ? `Download · ${size}` : 'Download'}
              onPress={startDownload}
              style={styles.button}
            />
            {manifestProblem === null && (
              <Text variant="small" color="textMuted" align="center">
                {size ? 'Free, and you can delete it in Settings.' : 'Checking the size…'}
              </Text>
            )}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  content: { alignItems: 'center', justifyContent: 'center', gap: isCompact ? 6 : SPACING.lg },
  block: { width: '100%', maxWidth: 320, gap: isCompact ? 2 : SPACING.sm },
  button: { flexShrink: 1, paddingHorizontal: SPACING.xl },
}));
