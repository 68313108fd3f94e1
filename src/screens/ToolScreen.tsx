import pictureInPictureIcon from '@iconify-icons/lucide/picture-in-picture-2';
import { useRoute } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { isRootRoute, type ToolRoute } from '../host/toolRoutes';
import { useIsOverlaySupported, useOpenWindows } from '../overlay/useOpenWindows';
import { popToToolRoot } from '../overlay/windowNavigation';
import { useRuntime } from '../services/runtime';
import { getTool, isToolId } from '../tools/toolRegistry';
import { ToolView } from '../tools/ToolView';
import { IconButton } from '../ui/IconButton';
import { FullScreenHost } from './host/FullScreenHost';
import { NotFoundScreen } from './NotFoundScreen';

function OpenAsWindowButton({ route }: { route: ToolRoute }): ReactNode {
  const openWindows = useOpenWindows();
  const runtime = useRuntime();
  if (!useIsOverlaySupported()) return null;

  function floatScreen(): void {
    // A root route would otherwise resume the window's last screen instead of this one.
    if (isRootRoute(route)) popToToolRoot(runtime, route.toolId, route.toolId);
    void openWindows(route);
  }

  return (
    <IconButton icon={pictureInPictureIcon} label="Open as floating window" onPress={floatScreen} />
  );
}

/** Keeps the string parameters: a repeated one arrives as an array. Returns null for an unknown tool. */
function parseRoute(routerParams: object = {}): ToolRoute | null {
  const { toolId, ...params } = routerParams as Record<string, unknown>;
  if (!isToolId(toolId)) return null;
  const stringEntries = Object.entries(params).filter(([, value]) => typeof value === 'string');
  return { toolId, params: Object.fromEntries(stringEntries) };
}

/** The route `/tools/<toolId>` of every tool. */
export function ToolScreen(): ReactNode {
  // `useLocalSearchParams` decodes each value a second time, which corrupts a URL parameter.
  const { params } = useRoute();
  const route = useMemo(() => parseRoute(params), [params]);
  if (route === null) return <NotFoundScreen />;

  return (
    <FullScreenHost
      title={getTool(route.toolId).title}
      headerControls={<OpenAsWindowButton route={route} />}
    >
      <ToolView route={route} />
    </FullScreenHost>
  );
}
