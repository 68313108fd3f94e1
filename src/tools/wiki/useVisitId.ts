import { useEffect, useState } from 'react';
import { useToolHost } from '../../host/ToolHost';
import type { ToolParams } from '../../host/toolRoutes';
import { useRuntime, useSingleton } from '../../services/runtime';

const FIRST_SCREEN_VISIT_ID = 'first-screen';

/** Keyed by identity: floating a screen passes its `params` object to the window. */
function createFullScreenVisitIds(): WeakMap<object, string> {
  return new WeakMap();
}

/**
 * Each request for a URL is a new visit, whose id follows it between the app and a window. A window
 * writes the id into its route, because a tool switch and "open in app" keep only the
 * route. The result is null until the route has it.
 */
export function useVisitId(params: ToolParams<'wiki'>): string | null {
  const { device } = useRuntime().services;
  const { density, isVisible, navigateToTool } = useToolHost();
  const fullScreenVisitIds = useSingleton(createFullScreenVisitIds);
  const [assignedId] = useState(() => fullScreenVisitIds.get(params) ?? device.createUuid());
  const routeId = params.url === undefined ? FIRST_SCREEN_VISIT_ID : params.visitId;

  useEffect(() => {
    if (routeId !== undefined || !isVisible) return;
    if (density === 'regular') fullScreenVisitIds.set(params, assignedId);
    else navigateToTool({ toolId: 'wiki', params: { ...params, visitId: assignedId } }, 'replace');
  }, [routeId, isVisible, density, fullScreenVisitIds, params, assignedId, navigateToTool]);

  return routeId ?? (density === 'regular' ? assignedId : null);
}
