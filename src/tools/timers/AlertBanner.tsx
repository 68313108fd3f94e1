import bellOffIcon from '@iconify-icons/lucide/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createAlertStatus, type AlertProblem } from '../../features/timers/alertStatus';
import { reconcileNotifications } from '../../features/timers/notificationReconciler';
import { readTimerChannel } from '../../features/timers/timerChannel';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime, type Runtime } from '../../services/runtime';
import { Banner } from '../../ui/Banner';
import { useTheme } from '../../ui/theme';

const PROBLEM_TEXTS = {
  notificationsDenied: {
    message: 'Notifications are off. Timers run, but won’t alert you.',
    actionLabel: 'Turn on',
  },
  channelBlocked: {
    message: 'Timer notifications are off, so timers won’t alert you.',
    actionLabel: 'Turn on',
  },
  exactAlarmDenied: {
    message: 'Alerts may come late until you allow “Alarms & reminders”.',
    actionLabel: 'Allow',
  },
  schedulingFailed: {
    message: 'Your phone didn’t accept an alert. Timers run, but may not alert you.',
    actionLabel: 'Retry',
  },
};

async function requestPermission(runtime: Runtime, problem: AlertProblem): Promise<void> {
  const { notificationPermission, timerNotifications, device } = runtime.services;
  if (problem === 'channelBlocked')
    await timerNotifications.openChannelSettings(readTimerChannel(runtime));
  if (problem === 'exactAlarmDenied') await timerNotifications.requestExactAlarmPermission();
  if (problem !== 'notificationsDenied') return;
  // After a final refusal the system shows no dialog, and only its settings can grant it.
  if ((await notificationPermission.request()) === 'denied') await device.openAppSettings();
}

/** Explains why a timer would not alert on time, and leads to the fix. */
export function AlertBanner(): ReactNode {
  const runtime = useRuntime();
  const { openApp, showToast } = useToolHost();
  const { isCompact, gutter, gap } = useTheme();
  const problem = useStore(runtime.getSingleton(createAlertStatus));
  if (problem === null) return null;

  const fixProblem = (): void => {
    if (isCompact && problem !== 'schedulingFailed') return openApp({ toolId: 'timers' });
    requestPermission(runtime, problem).then(
      () => reconcileNotifications(runtime),
      () => showToast({ message: 'Couldn’t open your phone’s settings.' }),
    );
  };
  const { message, actionLabel } = PROBLEM_TEXTS[problem];
  return (
    <View style={{ paddingHorizontal: gutter, paddingBottom: gap }}>
      <Banner
        tone="warning"
        icon={bellOffIcon}
        message={message}
        action={{ label: actionLabel, onPress: fixProblem }}
      />
    </View>
  );
}
