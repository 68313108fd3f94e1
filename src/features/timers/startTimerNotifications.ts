// SCAFFOLD
import type { Runtime } from '../../services/runtime';

export function startTimerNotifications(runtime: Runtime): void {
  void runtime;
}
