// SCAFFOLD
import type { TimerNotifications } from '../../src/services/TimerNotifications';

export function createFakeTimerNotifications(): TimerNotifications {
  return {};
}
