export interface TimerNotification {
  id: string;
  title: string;
  body: string;
  deliverAtMs: number;
  hasSound: boolean;
}

/** A channel's sound cannot change after its creation, so each sound setting has a channel. */
export type TimerChannel = 'audible' | 'silent';

export function getTimerChannel(hasSound: boolean): TimerChannel {
  return hasSound ? 'audible' : 'silent';
}

/** The system's alarms. They outlive the process and a reboot. */
export interface TimerNotifications {
  /** The notifications that have not been delivered yet. */
  getScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. A time in the past is dropped. */
  schedule(notification: TimerNotification): Promise<void>;
  /** Cancels the notification if it is scheduled, and dismisses it if it was delivered. */
  remove(notificationId: string): Promise<void>;
  /** Without this permission, Android may deliver a notification minutes late. */
  isExactAlarmGranted(): Promise<boolean>;
  /** Needs an Activity. Resolves when the player returns from the system's settings. */
  requestExactAlarmPermission(): Promise<void>;
  /** Whether the player has turned `channel` off. The notification permission does not reflect it. */
  isChannelBlocked(channel: TimerChannel): Promise<boolean>;
  /** Opens the system's page with the switch of `channel`. Resolves when the page opens. */
  openChannelSettings(channel: TimerChannel): Promise<void>;
  /**
   * Handles a notification's Restart button, possibly twice for one tap. Call it while the bundle
   * loads: the button can start the process without an Activity.
   */
  setRestartHandler(handleRestart: (notificationId: string) => Promise<void>): void;
  /** Handles a tap on a notification's body, including the tap that started the process. */
  setOpenHandler(handleOpen: () => void): void;
}
