import { useCallback } from 'react';
import { useToolHost, type ToolHost } from '../../host/ToolHost';
import { useRuntime, type Runtime } from '../../services/runtime';
import { createAlertStatus } from './alertStatus';
import { reconcileNotifications } from './notificationReconciler';

/** In the cache storage, because a permission belongs to one phone and not to a backup. */
const HAS_PROMPTED_KEY = 'timers.has-prompted-for-permissions';

async function promptOnFirstStart(runtime: Runtime, host: ToolHost): Promise<void> {
  const { cacheStorage, notificationPermission, timerNotifications } = runtime.services;
  if (cacheStorage.getString(HAS_PROMPTED_KEY) !== undefined) return;
  cacheStorage.set(HAS_PROMPTED_KEY, 'true');

  if ((await notificationPermission.request()) !== 'granted') return;
  if (await timerNotifications.isExactAlarmGranted()) return;
  const isConfirmed = await host.requestConfirmation({
    title: 'Get alerts on time',
    message: 'Android can delay an alert by minutes unless you allow “Alarms & reminders”.',
    confirmLabel: 'Allow',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await timerNotifications.requestExactAlarmPermission();
}

/**
 * Returns a function to call after a timer starts. It asks for the permissions at the first start in
 * the app, and resolves to whether notifications are allowed. A window has no Activity to ask from.
 */
export function usePermissionPrompt(): () => Promise<boolean> {
  const runtime = useRuntime();
  const host = useToolHost();
  return useCallback(async () => {
    // The timer runs regardless, and the alert status reports a permission that is still missing.
    if (host.density === 'regular') await promptOnFirstStart(runtime, host).catch(() => undefined);
    await reconcileNotifications(runtime);
    const problem = runtime.getSingleton(createAlertStatus).getState();
    return problem !== 'notificationsDenied' && problem !== 'channelBlocked';
  }, [runtime, host]);
}
