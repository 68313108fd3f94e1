import type { ReactNode } from 'react';
import type { MapPlace } from '../../features/map/mapPlaces';
import { Icon } from '../../ui/Icon';
import { IconPlate } from '../../ui/IconPlate';
import { PLACE_STYLES } from './placeStyles';

export function PlaceIcon({ place }: { place: MapPlace }): ReactNode {
  return (
    <IconPlate>
      <Icon {...PLACE_STYLES[place.category]} />
    </IconPlate>
  );
}
