import locateIcon from '@iconify-icons/lucide/locate-fixed';
import type { ReactNode } from 'react';
import { getFloorName } from '../../features/map/mapMarker';
import { describePlace, type MapPlace } from '../../features/map/mapPlaces';
import { useRuntime } from '../../services/runtime';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconPlate } from '../../ui/IconPlate';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PLACE_STYLES } from './placeStyles';

export function PlaceCard({
  place,
  onCenter,
}: {
  place: MapPlace;
  onCenter: () => void;
}): ReactNode {
  const description = describePlace(useRuntime(), place);
  return (
    <Card isPadded={false} aria-live="polite">
      <ListRow
        leading={
          <IconPlate>
            <Icon {...PLACE_STYLES[place.category]} />
          </IconPlate>
        }
        title={place.name}
        subtitle={[getFloorName(place.point), description].filter(Boolean).join(' · ')}
        accessory={<IconButton icon={locateIcon} label="Centre on the pin" onPress={onCenter} />}
      />
    </Card>
  );
}
