import { onlineManager } from '@tanstack/react-query';
import { startContentRefresh } from './features/content/startContentRefresh';
import { startEntitlementChecks } from './features/entitlement/startEntitlementChecks';
import { migrateUserStorage } from './features/player/migrateProgress';
import { createQueryClient } from './features/query/createQueryClient';
import { persistQueryCache } from './features/query/persistQueryCache';
import { startTimerNotifications } from './features/timers/startTimerNotifications';
import { getOverlayStore } from './overlay/overlayStore';
import { startOverlay } from './overlay/startOverlay';
import { createRuntime, type Runtime } from './services/runtime';
import type { Services } from './services/Services';

/** Creates the shared state and starts all work that must outlive the main React root. */
export function startRuntime(services: Services): Runtime {
  const runtime = createRuntime(services, createQueryClient());
  migrateUserStorage(runtime);
  const { isOnline } = services;
  onlineManager.setEventListener((setOnline) => {
    setOnline(isOnline.get());
    return isOnline.subscribe(() => setOnline(isOnline.get()));
  });
  void persistQueryCache(runtime);
  startOverlay(runtime);
  startTimerNotifications(runtime);
  services.timerNotifications.setOpenHandler(() =>
    getOverlayStore(runtime).setState({ pendingDestination: { toolId: 'timers' } }),
  );
  startEntitlementChecks(runtime);
  startContentRefresh(runtime);
  return runtime;
}
