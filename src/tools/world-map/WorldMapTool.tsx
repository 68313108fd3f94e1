import mapPinOffIcon from '@iconify-icons/lucide/map-pin-off';
import { useMemo, type ReactNode } from 'react';
import { useInstalledRelease } from '../../features/map/download/mapDownload';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { DownloadScreen } from './DownloadScreen';
import { MapScreen } from './MapScreen';
import { parseMapTarget } from './parseMapTarget';

export function WorldMapTool({
  params: { x, y, plane, label },
}: ToolProps<'world-map'>): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const release = useInstalledRelease();
  const target = useMemo(() => parseMapTarget({ x, y, plane, label }), [x, y, plane, label]);

  if (target === 'invalid') {
    return (
      <EmptyState
        icon={mapPinOffIcon}
        title="Spot not found"
        message="Those coordinates aren’t on the map."
        action={{ label: 'Open the map', onPress: navigateToToolRoot }}
      />
    );
  }
  if (release === null) return <DownloadScreen target={target} />;
  return <MapScreen key={target?.id} release={release} target={target} />;
}
