// SCAFFOLD
import type { TimerNotifications } from '../../services/TimerNotifications';

export function createTimerNotifications(): TimerNotifications {
  return {};
}
