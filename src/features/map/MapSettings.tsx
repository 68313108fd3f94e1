import downloadIcon from '@iconify-icons/lucide/download';
import mapIcon from '@iconify-icons/lucide/map';
import refreshIcon from '@iconify-icons/lucide/refresh-cw';
import trashIcon from '@iconify-icons/lucide/trash-2';
import xIcon from '@iconify-icons/lucide/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToolHost, type IconData } from '../../host/ToolHost';
import type { ColorName } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Card, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/progress';
import { SPACING, useTheme } from '../../ui/theme';
import {
  describeFailure,
  describeProgress,
  formatMegabytes,
  getTransferFraction,
} from './download/describeTransfer';
import { useMapDownload } from './download/useMapDownload';

interface ActionRowProps {
  icon: IconData;
  color?: ColorName;
  title: string;
  subtitle?: string | null;
  onPress: () => void;
}

function ActionRow({ icon, color, ...rowProps }: ActionRowProps): ReactNode {
  return (
    <>
      <Divider />
      <ListRow {...rowProps} lineCount={0} leading={<Icon icon={icon} color={color} />} />
    </>
  );
}

/** The rows that start, retry or cancel a download. */
function DownloadRows(): ReactNode {
  const { gutter } = useTheme();
  const { transfer, installedRelease, publishedRelease, ...download } = useMapDownload();
  const { hasUpdate, manifestProblem, startDownload, cancelDownload } = download;
  const cancelTitle = hasUpdate ? 'Cancel update' : 'Cancel download';

  if (transfer?.status === 'downloading') {
    return (
      <>
        <ActionRow
          icon={xIcon}
          title={cancelTitle}
          subtitle={describeProgress(transfer)}
          onPress={cancelDownload}
        />
        <View style={{ paddingHorizontal: gutter, paddingBottom: SPACING.md }}>
          <ProgressBar label="Map download" fraction={getTransferFraction(transfer)} />
        </View>
      </>
    );
  }
  if (transfer) {
    const { title, message } = describeFailure(transfer);
    return (
      <>
        <ActionRow
          icon={refreshIcon}
          color="negative"
          title={title}
          subtitle={`${message} Tap to retry.`}
          onPress={startDownload}
        />
        <ActionRow icon={xIcon} title={cancelTitle} onPress={cancelDownload} />
      </>
    );
  }
  const size = publishedRelease && formatMegabytes(publishedRelease.totalBytes);
  if (installedRelease && !hasUpdate) {
    return (
      <ActionRow
        icon={refreshIcon}
        title="Redownload map"
        subtitle={size}
        onPress={startDownload}
      />
    );
  }
  return (
    <ActionRow
      icon={downloadIcon}
      color="accent"
      title={hasUpdate ? 'Update map' : 'Download map'}
      subtitle={
        hasUpdate
          ? `A newer map is available · ${size}`
          : (size ?? (manifestProblem && 'Size not available right now'))
      }
      onPress={startDownload}
    />
  );
}

/** The map's card on the Settings screen. */
export function MapSettings(): ReactNode {
  const { requestConfirmation } = useToolHost();
  const { installedRelease, deleteMap } = useMapDownload();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete the map?',
      message:
        'Clues and fairy rings keep working without it. You can download it again at any time.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMap();
  }

  const status = installedRelease
    ? `${formatMegabytes(installedRelease.totalBytes)} · Version ${installedRelease.version}`
    : 'Adds pins to clues, quests and fairy rings';
  return (
    <Card isPadded={false}>
      <ListRow
        title={installedRelease ? 'Downloaded' : 'Not downloaded'}
        subtitle={status}
        lineCount={0}
        leading={<Icon icon={mapIcon} color={installedRelease ? 'positive' : 'textMuted'} />}
      />
      <DownloadRows />
      {installedRelease && (
        <ActionRow
          icon={trashIcon}
          color="negative"
          title="Delete map"
          onPress={() => void confirmDeletion()}
        />
      )}
    </Card>
  );
}
