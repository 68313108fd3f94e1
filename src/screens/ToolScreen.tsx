import pictureInPictureIcon from '@iconify-icons/lucide/picture-in-picture-2';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import type { ToolRoute } from '../host/toolRoutes';
import { useIsOverlaySupported, useOpenWindows } from '../overlay/useOpenWindows';
import { getTool, isToolId } from '../tools/toolRegistry';
import { ToolView } from '../tools/ToolView';
import { IconButton } from '../ui/IconButton';
import { FullScreenHost } from './host/FullScreenHost';

function OpenAsWindowButton({ route }: { route: ToolRoute }): ReactNode {
  const openWindows = useOpenWindows();
  if (!useIsOverlaySupported()) return null;
  return (
    <IconButton
      icon={pictureInPictureIcon}
      label="Open as floating window"
      onPress={() => void openWindows(route)}
    />
  );
}

/** Keeps the string parameters: a repeated one arrives as an array. Returns null for an unknown tool. */
function parseRoute(searchParamsJson: string): ToolRoute | null {
  const { toolId, ...params } = JSON.parse(searchParamsJson) as Record<string, unknown>;
  if (!isToolId(toolId)) return null;
  const stringEntries = Object.entries(params).filter(([, value]) => typeof value === 'string');
  return { toolId, params: Object.fromEntries(stringEntries) };
}

/** The route `/tools/<toolId>` of every tool. */
export function ToolScreen(): ReactNode {
  // The router returns a new object on every render; its JSON text is a stable dependency.
  const searchParamsJson = JSON.stringify(useLocalSearchParams());
  const route = useMemo(() => parseRoute(searchParamsJson), [searchParamsJson]);
  if (route === null) return <Redirect href="/" />;

  return (
    <FullScreenHost
      title={getTool(route.toolId).title}
      headerControls={<OpenAsWindowButton route={route} />}
    >
      <ToolView route={route} />
    </FullScreenHost>
  );
}
