import mapPinIcon from '@iconify-icons/lucide/map-pin';
import type { ReactNode } from 'react';
import type { WorldPoint } from '../../game/worldPoint';
import { useToolHost } from '../../host/ToolHost';
import { IconButton } from '../../ui/IconButton';
import { getMapRoute } from '../map/mapRoute';

/** Opens the World map with a pin captioned `label`. It renders nothing without a point. */
export function MapPinButton({ point, label }: { point?: WorldPoint; label: string }): ReactNode {
  const { navigateToTool } = useToolHost();
  if (point === undefined) return null;
  return (
    <IconButton
      icon={mapPinIcon}
      label="Show on map"
      onPress={() => navigateToTool(getMapRoute(point, label))}
    />
  );
}
