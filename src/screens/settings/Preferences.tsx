import bellIcon from '@iconify-icons/lucide/bell';
import pictureInPictureIcon from '@iconify-icons/lucide/picture-in-picture-2';
import userIcon from '@iconify-icons/lucide/user-round';
import type { ReactNode } from 'react';
import { settingsDocument, type ThemePreference } from '../../features/settings/settings';
import { useDocument } from '../../features/storage/storageHooks';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { useToolHost } from '../../host/ToolHost';
import { useIsOverlaySupported } from '../../overlay/useOpenWindows';
import { Icon } from '../../ui/Icon';
import { Card, Divider, SectionHeading } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/toggles';
import { NavigationRow } from '../NavigationRow';
import { OpacitySetting } from './OpacitySetting';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

/** The sections of Settings that edit the settings document. */
export function Preferences(): ReactNode {
  const { navigateToTool, openApp } = useToolHost();
  const [{ defaultPlayer, defaultMode, timerSound, theme }, updateSettings] =
    useDocument(settingsDocument);
  const isOverlaySupported = useIsOverlaySupported();

  return (
    <>
      <Card isPadded={false}>
        <NavigationRow
          icon={userIcon}
          iconColor="accent"
          title="Default player"
          subtitle={
            defaultPlayer === null
              ? 'Not set'
              : `${defaultPlayer} · ${GAME_MODE_NAMES[defaultMode]}`
          }
          onPress={() => navigateToTool({ toolId: 'hiscores', params: { view: 'default-player' } })}
        />
        <Divider />
        <SwitchRow
          label="Notification sound"
          leading={<Icon icon={bellIcon} />}
          description="Play a sound when a timer ends"
          isChecked={timerSound}
          onChange={(isChecked) => updateSettings({ timerSound: isChecked })}
        />
      </Card>

      <SectionHeading title="Theme" />
      <SegmentedControl
        options={THEME_OPTIONS}
        selectedValue={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />

      {isOverlaySupported && (
        <>
          <SectionHeading title="Floating windows" />
          <Card isPadded={false}>
            <OpacitySetting />
            <Divider />
            <NavigationRow
              icon={pictureInPictureIcon}
              title="Overlay control"
              subtitle="Open, collapse and close windows"
              onPress={() => openApp('overlay')}
            />
          </Card>
        </>
      )}
    </>
  );
}
