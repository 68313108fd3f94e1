import type { Runtime } from '../../services/runtime';
import { getTimerChannel, type TimerChannel } from '../../services/TimerNotifications';
import { settingsDocument } from '../settings/settings';
import { readDocument } from '../storage/document';

/** The notification channel that the sound setting selects. */
export function readTimerChannel(runtime: Runtime): TimerChannel {
  return getTimerChannel(readDocument(runtime, settingsDocument).timerSound);
}
