import type { Runtime } from '../../services/runtime';
import { refreshContent } from './refreshContent';

/** Refreshes content whenever the app is in front and online. It starts no timer. */
export function startContentRefresh(runtime: Runtime): void {
  const { isOnline, isAppActive } = runtime.services;
  let isRefreshing = false;

  async function refreshIfPossible(): Promise<void> {
    if (isRefreshing || !isOnline.get() || !isAppActive.get()) return;
    isRefreshing = true;
    // While the backend is down, the current content stays in use.
    await refreshContent(runtime).catch(() => undefined);
    isRefreshing = false;
  }

  for (const flag of [isOnline, isAppActive]) flag.subscribe(() => void refreshIfPossible());
  void refreshIfPossible();
}
