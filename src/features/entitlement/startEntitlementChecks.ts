// SCAFFOLD
import type { Runtime } from '../../services/runtime';

export function startEntitlementChecks(runtime: Runtime): void {
  void runtime;
}
