import { formatDuration } from '../../game/duration';
import type { Runtime } from '../../services/runtime';
import type { TimerNotification } from '../../services/TimerNotifications';
import { settingsDocument } from '../settings/settings';
import { getCollection } from '../storage/collection';
import { readDocument } from '../storage/document';
import { createAlertStatus, type AlertProblem } from './alertStatus';
import { readTimerChannel } from './timerChannel';
import { timersCollection } from './timersCollection';

/** The notifications of the running and the finished timers. */
function readNotifications(runtime: Runtime): TimerNotification[] {
  const hasSound = readDocument(runtime, settingsDocument).timerSound;
  return getCollection(runtime, timersCollection)
    .getRecords()
    .flatMap(({ value: { name, durationSeconds, preset, run } }) => {
      if (run === null) return [];
      const body = preset?.growth
        ? 'Your patch should be ready.'
        : `Your ${formatDuration(durationSeconds)} timer has finished.`;
      return { id: run.notificationId, title: name, body, deliverAtMs: run.endsAtMs, hasSound };
    });
}

function createReconciler(runtime: Runtime): () => Promise<void> {
  const { timerNotifications, notificationPermission } = runtime.services;
  const alertStatus = runtime.getSingleton(createAlertStatus);
  /** The arguments of each `schedule` call of this process; null for an earlier process's. */
  const requestsById = new Map<string, string | null>(
    readNotifications(runtime).map(({ id }) => [id, null]),
  );
  let lastPass = Promise.resolve();

  async function runPass(): Promise<AlertProblem | null> {
    const [scheduledIds, isExact, permission] = await Promise.all([
      timerNotifications.getScheduledIds(),
      timerNotifications.isExactAlarmGranted(),
      notificationPermission.getStatus(),
    ]);
    const notifications = readNotifications(runtime);

    // A finished timer keeps its notification, which an inexact alarm may still deliver.
    for (const id of new Set([...scheduledIds, ...requestsById.keys()])) {
      if (notifications.some((notification) => notification.id === id)) continue;
      await timerNotifications.remove(id);
      requestsById.delete(id);
    }
    for (const notification of notifications) {
      const request = JSON.stringify({ notification, isExact });
      const isCurrent =
        scheduledIds.includes(notification.id) && requestsById.get(notification.id) === request;
      if (isCurrent || notification.deliverAtMs <= Date.now()) continue;
      await timerNotifications.schedule(notification);
      requestsById.set(notification.id, request);
    }

    if (permission !== 'granted') return 'notificationsDenied';
    if (await timerNotifications.isChannelBlocked(readTimerChannel(runtime)))
      return 'channelBlocked';
    return isExact ? null : 'exactAlarmDenied';
  }

  // Passes run one at a time and each reads the current timers, so the last change always wins.
  return () => {
    lastPass = lastPass.then(runPass).then(
      (problem) => alertStatus.setState(problem),
      () => alertStatus.setState('schedulingFailed'),
    );
    return lastPass;
  };
}

/** Makes the system's notifications match the stored timers, and updates the alert status. */
export function reconcileNotifications(runtime: Runtime): Promise<void> {
  return runtime.getSingleton(createReconciler)();
}
