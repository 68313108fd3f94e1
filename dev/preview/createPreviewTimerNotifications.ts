// SCAFFOLD
import type { TimerNotifications } from '../../src/services/TimerNotifications';

export function createPreviewTimerNotifications(): TimerNotifications {
  return {};
}
