import type { Runtime } from '../../services/runtime';
import { settingsDocument } from '../settings/settings';
import { getCollection } from '../storage/collection';
import { reconcileNotifications } from './notificationReconciler';
import { restartTimer } from './timerActions';
import { timersCollection } from './timersCollection';

/** Keeps the scheduled notifications in step with the stored timers, whoever changes them. */
export function startTimerNotifications(runtime: Runtime): void {
  const { timerNotifications, isAppActive } = runtime.services;
  const timers = getCollection(runtime, timersCollection);
  const reconcile = (): void => void reconcileNotifications(runtime);

  timers.subscribe(reconcile);
  getCollection(runtime, settingsDocument).subscribe(reconcile);
  // The permissions and the clock change in the system's settings, while the app is not in front.
  isAppActive.subscribe(reconcile);
  reconcile();

  timerNotifications.setRestartHandler(async (notificationId) => {
    // The restart replaces the id synchronously, so a second call for one tap finds no timer.
    const record = timers
      .getRecords()
      .find(({ value }) => value.run?.notificationId === notificationId);
    if (record) restartTimer(runtime, record.id);
    await reconcileNotifications(runtime);
    await timerNotifications.remove(notificationId);
  });
}
