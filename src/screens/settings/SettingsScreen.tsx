import archiveIcon from '@iconify-icons/lucide/archive';
import heartIcon from '@iconify-icons/lucide/heart';
import smartphoneIcon from '@iconify-icons/lucide/smartphone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MapSettings } from '../../features/map/MapSettings';
import { useServices } from '../../services/runtime';
import { Card, Divider, SectionHeading } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { JAGEX_NOTICE } from '../credits/credits';
import { FeedbackSettings } from '../feedback/FeedbackSettings';
import { FullScreenHost } from '../host/FullScreenHost';
import { NavigationRow } from '../NavigationRow';
import { AccountSettings } from '../upgrade/AccountSettings';
import { Preferences } from './Preferences';

const DISCLAIMER =
  'Runeside is an unofficial app, and is not connected with the publisher of Old School RuneScape.';

export function SettingsScreen(): ReactNode {
  const { device } = useServices();
  return (
    <FullScreenHost title="Settings">
      <Screen>
        <ScrollBody>
          <Preferences />

          <SectionHeading title="Pro and account" />
          <AccountSettings />

          <SectionHeading title="World map" />
          <MapSettings />

          <SectionHeading title="Your data" />
          <Card isPadded={false}>
            <NavigationRow
              icon={archiveIcon}
              title="Backup"
              subtitle="Export or import everything as one file"
              onPress={() => router.push('/backup')}
            />
          </Card>

          <SectionHeading title="About" />
          <FeedbackSettings />
          <Card isPadded={false}>
            <NavigationRow
              icon={smartphoneIcon}
              title="Open system app settings"
              subtitle="Permissions, notifications and storage"
              onPress={() => void device.openAppSettings()}
            />
            <Divider />
            <NavigationRow
              icon={heartIcon}
              title="Credits and licences"
              subtitle={`Runeside ${device.appVersion}`}
              onPress={() => router.push('/credits')}
            />
          </Card>
          <Text variant="small" color="textMuted">
            {DISCLAIMER}
          </Text>
          <Text variant="small" color="textMuted">
            {JAGEX_NOTICE}
          </Text>
        </ScrollBody>
      </Screen>
    </FullScreenHost>
  );
}
