import locateIcon from '@iconify-icons/lucide/locate-fixed';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { getFloorName } from '../../features/map/mapMarker';
import { createMapPlaces, describePlace, type MapPlace } from '../../features/map/mapPlaces';
import { formatCount } from '../../game/quantity';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime, useSingleton } from '../../services/runtime';
import { IconButton } from '../../ui/IconButton';
import { Card, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { findNearestRing } from './findNearestRing';
import { PlaceIcon } from './PlaceIcon';

/** On a lower screen, a second row would cover the pin. */
const MIN_HEIGHT_FOR_RING_ROW = 520;

interface PlaceCardProps {
  place: MapPlace;
  onShowPlace: (place: MapPlace) => void;
}

export function PlaceCard({ place, onShowPlace }: PlaceCardProps): ReactNode {
  const { contentSize } = useToolHost();
  const nearestRing = findNearestRing(useSingleton(createMapPlaces), place);
  const hasRoomForRingRow =
    contentSize.height >= MIN_HEIGHT_FOR_RING_ROW * PixelRatio.getFontScale();
  const subtitleParts = [
    getFloorName(place.point),
    describePlace(useRuntime(), place),
    nearestRing && !hasRoomForRingRow && `Fairy ring ${nearestRing.ring.id}`,
  ];
  return (
    <Card isPadded={false} aria-live="polite">
      <ListRow
        leading={<PlaceIcon place={place} />}
        title={place.name}
        lineCount={3}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        accessory={
          <IconButton
            icon={locateIcon}
            label="Centre on the pin"
            onPress={() => onShowPlace(place)}
          />
        }
      />
      {nearestRing && hasRoomForRingRow && (
        <>
          <Divider />
          <ListRow
            leading={<PlaceIcon place={nearestRing.ring} />}
            title={`Nearest fairy ring: ${nearestRing.ring.id}`}
            subtitle={`${formatCount(nearestRing.distance, 'square')} in a straight line`}
            onPress={() => onShowPlace(nearestRing.ring)}
          />
        </>
      )}
    </Card>
  );
}
