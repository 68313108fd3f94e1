import { createStore, type StoreApi } from 'zustand/vanilla';

export type AlertProblem =
  'notificationsDenied' | 'channelBlocked' | 'schedulingFailed' | 'exactAlarmDenied';

/** The most serious reason why a timer would not alert on time, as of the last reconciliation. */
export function createAlertStatus(): StoreApi<AlertProblem | null> {
  return createStore<AlertProblem | null>(() => null);
}
