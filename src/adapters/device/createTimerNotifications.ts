import Constants from 'expo-constants';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  registerTaskAsync,
  requestExactAlarmPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import { getTimerChannel, type TimerNotifications } from '../../services/TimerNotifications';

const CATEGORY_ID = 'timer';
const RESTART_ACTION_ID = 'restart';
const RESTART_TASK_NAME = 'restart-timer';
/**
 * The library marks content with neither a sound nor a pattern as silent, which overrides the
 * channel: the notification would not vibrate or appear over the game.
 */
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

const CHANNELS = {
  audible: { id: 'timers', options: { name: 'Timers' } },
  silent: { id: 'timers-silent', options: { name: 'Silent timers', sound: null } },
};

export function createTimerNotifications(): TimerNotifications {
  // Without a handler, a notification is discarded while the app is in front.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // The notification's own sound and its channel still apply.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

    async schedule({ id, title, body, deliverAtMs, hasSound }) {
      const channel = CHANNELS[getTimerChannel(hasSound)];
      await setNotificationChannelAsync(channel.id, {
        ...channel.options,
        importance: AndroidImportance.HIGH,
        enableVibrate: true,
      });
      await setNotificationCategoryAsync(CATEGORY_ID, [
        {
          identifier: RESTART_ACTION_ID,
          buttonTitle: 'Restart',
          options: { opensAppToForeground: false },
        },
      ]);
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: hasSound,
          vibrate: VIBRATION_PATTERN_MS,
          // Android 7 has no channels.
          priority: AndroidNotificationPriority.HIGH,
          categoryIdentifier: CATEGORY_ID,
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: deliverAtMs,
          channelId: channel.id,
          // Doze does not defer this kind of alarm.
          delivery: 'alarmClock',
        },
      });
    },

    async remove(notificationId) {
      await cancelScheduledNotificationAsync(notificationId);
      await dismissNotificationAsync(notificationId);
    },

    isExactAlarmGranted: async () => (await getExactAlarmPermissionsAsync()).granted,

    async requestExactAlarmPermission() {
      await requestExactAlarmPermissionsAsync();
    },

    // A channel is null before its first notification is scheduled, and on Android 7.
    isChannelBlocked: async (channel) =>
      (await getNotificationChannelAsync(CHANNELS[channel].id))?.importance ===
      AndroidImportance.NONE,

    openChannelSettings: (channel) =>
      Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
        {
          key: 'android.provider.extra.APP_PACKAGE',
          value: Constants.expoConfig?.android?.package ?? '',
        },
        { key: 'android.provider.extra.CHANNEL_ID', value: CHANNELS[channel].id },
      ]),

    setRestartHandler(handleRestart) {
      async function handlePayload(payload: NotificationTaskPayload): Promise<void> {
        if ('actionIdentifier' in payload && payload.actionIdentifier === RESTART_ACTION_ID) {
          await handleRestart(payload.notification.request.identifier);
        }
      }
      // The listener needs a running process; the task runs only while the app is not in front.
      addNotificationResponseReceivedListener((response) => void handlePayload(response));
      defineTask<NotificationTaskPayload>(RESTART_TASK_NAME, ({ data }) => handlePayload(data));
      void registerTaskAsync(RESTART_TASK_NAME);
    },

    setOpenHandler(handleOpen) {
      function handleResponse(response: NotificationResponse | null): void {
        if (response?.actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) return;
        clearLastNotificationResponse();
        handleOpen();
      }
      addNotificationResponseReceivedListener(handleResponse);
      // The tap that started the process was emitted before any listener existed.
      handleResponse(getLastNotificationResponse());
    },
  };
}
