// SCAFFOLD
import type { Runtime } from '../../services/runtime';

export function startContentRefresh(runtime: Runtime): void {
  void runtime;
}
