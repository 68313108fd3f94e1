import type {
  TimerChannel,
  TimerNotification,
  TimerNotifications,
} from '../../src/services/TimerNotifications';

interface FakeAlarm extends TimerNotification {
  /** Whether the exact alarm permission was granted when it was scheduled. */
  isExact: boolean;
}

export interface FakeTimerNotifications extends TimerNotifications {
  scheduled: Map<string, FakeAlarm>;
  /** The notification shade. */
  delivered: Map<string, FakeAlarm & { deliveredAtMs: number }>;
  hasExactAlarmPermission: boolean;
  blockedChannels: Set<TimerChannel>;
  /** The channel of each `openChannelSettings` call. */
  openedChannelSettings: TimerChannel[];
  /** While true, `schedule` rejects. */
  isFailing: boolean;
  /** Moves each notification whose time has come to `delivered`. */
  deliverDueNotifications(): void;
  pressRestart(notificationId: string): Promise<void>;
  pressBody(notificationId: string): void;
}

export function createFakeTimerNotifications(
  onChange: () => void = () => undefined,
): FakeTimerNotifications {
  let handleRestart: ((notificationId: string) => Promise<void>) | undefined;
  let handleOpen: (() => void) | undefined;

  const fake: FakeTimerNotifications = {
    scheduled: new Map(),
    delivered: new Map(),
    hasExactAlarmPermission: true,
    blockedChannels: new Set(),
    openedChannelSettings: [],
    isFailing: false,

    getScheduledIds: () => Promise.resolve([...fake.scheduled.keys()]),
    schedule(notification) {
      if (fake.isFailing) return Promise.reject(new Error(`Cannot schedule ${notification.id}`));
      const alarm = { ...notification, isExact: fake.hasExactAlarmPermission };
      if (alarm.deliverAtMs > Date.now()) fake.scheduled.set(alarm.id, alarm);
      else fake.scheduled.delete(alarm.id);
      return Promise.resolve(onChange());
    },
    remove(notificationId) {
      fake.scheduled.delete(notificationId);
      fake.delivered.delete(notificationId);
      return Promise.resolve(onChange());
    },
    isExactAlarmGranted: () => Promise.resolve(fake.hasExactAlarmPermission),
    requestExactAlarmPermission: () => Promise.resolve(void (fake.hasExactAlarmPermission = true)),
    isChannelBlocked: (channel) => Promise.resolve(fake.blockedChannels.has(channel)),
    openChannelSettings: (channel) =>
      Promise.resolve(void fake.openedChannelSettings.push(channel)),
    setRestartHandler(handler) {
      handleRestart = handler;
    },
    setOpenHandler(handler) {
      handleOpen = handler;
    },

    deliverDueNotifications() {
      for (const alarm of fake.scheduled.values()) {
        if (alarm.deliverAtMs > Date.now()) continue;
        fake.scheduled.delete(alarm.id);
        fake.delivered.set(alarm.id, { ...alarm, deliveredAtMs: Date.now() });
      }
      onChange();
    },
    async pressRestart(notificationId) {
      // On a phone, the response listener and the background task can both receive one tap.
      await Promise.all([handleRestart?.(notificationId), handleRestart?.(notificationId)]);
    },
    pressBody(notificationId) {
      fake.delivered.delete(notificationId);
      onChange();
      handleOpen?.();
    },
  };
  return fake;
}
