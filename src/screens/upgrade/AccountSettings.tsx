import crownIcon from '@iconify-icons/lucide/crown';
import rotateCcwIcon from '@iconify-icons/lucide/rotate-ccw';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { paymentProgressDocument } from '../../features/entitlement/paymentProgress';
import { proStatusDocument } from '../../features/entitlement/proStatus';
import { useSignedInEmail } from '../../features/entitlement/session';
import { useDocument } from '../../features/storage/storageHooks';
import { useToolHost } from '../../host/ToolHost';
import { FREE_WINDOW_LIMIT } from '../../overlay/openWindows';
import { Card, Divider } from '../../ui/layout';
import { NavigationRow } from '../NavigationRow';
import { SignedInRows } from './SignedInRows';

function describeStatus(isPro: boolean, isPending: boolean): { title: string; subtitle: string } {
  if (isPro) return { title: 'Runeside Pro', subtitle: 'Active · unlimited floating windows' };
  if (isPending) return { title: 'Payment pending', subtitle: 'Pro unlocks once it’s confirmed' };
  return {
    title: 'Upgrade to Pro',
    subtitle: `Free version · ${FREE_WINDOW_LIMIT} floating windows`,
  };
}

/** The Pro and account rows of Settings. */
export function AccountSettings(): ReactNode {
  const { openApp } = useToolHost();
  const [{ isPro }] = useDocument(proStatusDocument);
  const [{ stage }] = useDocument(paymentProgressDocument);
  const email = useSignedInEmail();

  return (
    <Card isPadded={false}>
      <NavigationRow
        icon={crownIcon}
        iconColor="accent"
        {...describeStatus(isPro, stage === 'pending')}
        onPress={() => openApp('upgrade')}
      />
      {(!isPro || email === null) && (
        <>
          <Divider />
          <NavigationRow
            icon={rotateCcwIcon}
            title="Restore purchase"
            subtitle="Sign in with the address you paid with"
            onPress={() => router.push({ pathname: '/upgrade', params: { view: 'restore' } })}
          />
        </>
      )}
      {email !== null && <SignedInRows email={email} isPro={isPro} />}
    </Card>
  );
}
