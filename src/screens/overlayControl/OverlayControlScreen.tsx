import pictureInPictureIcon from '@iconify-icons/lucide/picture-in-picture-2';
import plusIcon from '@iconify-icons/lucide/plus';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { proStatusDocument } from '../../features/entitlement/proStatus';
import { useDocument } from '../../features/storage/storageHooks';
import { formatCount } from '../../game/quantity';
import { useToolHost } from '../../host/ToolHost';
import { FREE_WINDOW_LIMIT } from '../../overlay/openWindows';
import { getOverlayStore } from '../../overlay/overlayStore';
import { overlayLayoutDocument } from '../../overlay/savedLayout';
import {
  PERMISSION_EXPLANATION,
  PERMISSION_TITLE,
  useIsOverlaySupported,
  useOpenWindows,
  WINDOW_LIMIT_MESSAGE,
} from '../../overlay/useOpenWindows';
import { stopOverlay } from '../../overlay/windowActions';
import { useRuntime } from '../../services/runtime';
import { ToolIcon } from '../../tools/ToolIcon';
import { TOOLS } from '../../tools/toolRegistry';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Card, SectionHeading } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { FullScreenHost } from '../host/FullScreenHost';
import { NotFoundScreen } from '../NotFoundScreen';
import { OpacitySetting } from '../settings/OpacitySetting';
import { WindowList } from './WindowList';

const TOOL_OPTIONS = TOOLS.map((tool) => ({
  value: tool.id,
  label: tool.title,
  leading: <ToolIcon tool={tool} size={24} />,
}));

function OverlayControl(): ReactNode {
  const runtime = useRuntime();
  const { overlay, isAppActive } = runtime.services;
  const { requestChoice, openApp } = useToolHost();
  const openWindows = useOpenWindows();
  const windowCount = useStore(getOverlayStore(runtime), ({ windows }) => windows.length);
  const [{ windows: savedWindows }] = useDocument(overlayLayoutDocument);
  const [{ isPro }] = useDocument(proStatusDocument);
  // The permission can only change while another app is in front.
  const permissionStatus = useSyncExternalStore(isAppActive.subscribe, () =>
    overlay.getPermissionStatus(),
  );

  async function addWindow(): Promise<void> {
    const toolId = await requestChoice({ title: 'Float a tool', options: TOOL_OPTIONS });
    if (toolId !== null) await openWindows({ toolId });
  }

  if (permissionStatus !== 'granted') {
    const action = { label: 'Open settings', onPress: () => void overlay.openPermissionSettings() };
    return (
      <ScrollBody>
        <EmptyState
          icon={pictureInPictureIcon}
          title={PERMISSION_TITLE}
          message={PERMISSION_EXPLANATION}
          action={action}
        />
      </ScrollBody>
    );
  }

  if (windowCount === 0) {
    const footer = savedWindows.length > 0 && (
      <Button
        variant="secondary"
        label={`Restore ${formatCount(savedWindows.length, 'window')}`}
        onPress={() => void openWindows('restore')}
      />
    );
    return (
      <Screen footer={footer}>
        <ScrollBody>
          <EmptyState
            icon={pictureInPictureIcon}
            title="No floating windows"
            message="Float a tool over your game. Drag it by its title, resize it by its corner, or collapse it to a bubble."
            action={{ label: 'Open a window', onPress: () => void addWindow() }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScrollBody>
        <SectionHeading
          title={isPro ? `${windowCount} open` : `${windowCount} of ${FREE_WINDOW_LIMIT} open`}
        />
        <WindowList />
        {!isPro && windowCount >= FREE_WINDOW_LIMIT ? (
          <Banner
            message={WINDOW_LIMIT_MESSAGE}
            action={{ label: 'Upgrade', onPress: () => openApp('upgrade') }}
          />
        ) : (
          <Button label="Open a window" icon={plusIcon} onPress={() => void addWindow()} />
        )}
        <Card isPadded={false}>
          <OpacitySetting />
        </Card>
        <Button variant="secondary" label="Stop overlay" onPress={() => stopOverlay(runtime)} />
      </ScrollBody>
    </Screen>
  );
}

export function OverlayControlScreen(): ReactNode {
  if (!useIsOverlaySupported()) return <NotFoundScreen />;
  return (
    <FullScreenHost title="Overlay control">
      <OverlayControl />
    </FullScreenHost>
  );
}
