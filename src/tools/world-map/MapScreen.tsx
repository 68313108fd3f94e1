import { useMemo, useState, type ReactNode } from 'react';
import { findNearest } from '../../features/map/geometry/mapBounds';
import type { MapMarker } from '../../features/map/mapMarker';
import { createMapPlaces, type MapPlace } from '../../features/map/mapPlaces';
import { MapTheme } from '../../features/map/viewer/mapControls';
import { MapViewer } from '../../features/map/viewer/MapViewer';
import { placeAnnotations } from '../../features/map/viewer/placeAnnotations';
import { useDocument } from '../../features/storage/storageHooks';
import type { WorldPoint } from '../../game/worldPoint';
import type { MapRelease } from '../../services/MapApi';
import { useSingleton } from '../../services/runtime';
import { Fill } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { MapBottomBar } from './MapBottomBar';
import { mapPreferencesDocument } from './mapPreferences';
import { MapTopBar } from './MapTopBar';
import { createBadge } from './placeStyles';
import { searchTextState } from './searchTextState';
import { useMapSession } from './useMapSession';

interface MapScreenProps {
  release: MapRelease;
  /** The pin of the route. */
  target: MapPlace | null;
}

/** A window has no room for the place's card, so the pin's caption takes its text. */
function createMarker({ point, name, detail }: MapPlace, isCompact: boolean): MapMarker {
  return { point, label: isCompact ? [name, detail].filter(Boolean).join('\n') : undefined };
}

export function MapScreen({ release, target }: MapScreenProps): ReactNode {
  const { isCompact, touchSize } = useTheme();
  const session = useMapSession(target);
  const { controller, selectedPlace, selectPlace, showPlace } = session;
  const searchText = useSingleton(searchTextState);
  // An unfinished search continues on the tool's first screen, but must not cover a route's pin.
  const [isSearching, setIsSearching] = useState(
    target === null && searchText.getState().query !== '',
  );

  const places = useSingleton(createMapPlaces);
  const [{ layers }] = useDocument(mapPreferencesDocument);
  const layerPlaces = useMemo(
    () => places.filter(({ category }) => layers.includes(category)),
    [places, layers],
  );
  const badges = useMemo(() => layerPlaces.map(createBadge), [layerPlaces]);
  const markers = useMemo(
    () => (selectedPlace ? [createMarker(selectedPlace, isCompact)] : []),
    [selectedPlace, isCompact],
  );

  function selectNearestBadge(point: WorldPoint): void {
    const { region } = controller.store.getState();
    // A badge that was left out for lack of room must not take the tap from a drawn one.
    const drawnBadges = placeAnnotations({ badges, labels: [] }, markers, region).badges;
    const badge = findNearest(drawnBadges, point, touchSize / 2 / controller.getCamera().scale);
    selectPlace(layerPlaces.find(({ id }) => id === badge?.id) ?? null);
  }

  return (
    <Fill>
      <Fill aria-hidden={isSearching}>
        <MapViewer
          release={release}
          controller={controller}
          markers={markers}
          badges={badges}
          isInteractive
          onPressPoint={selectNearestBadge}
        />
        <MapTheme>
          <MapBottomBar session={session} />
        </MapTheme>
      </Fill>
      <MapTopBar
        isSearching={isSearching}
        onSearchingChange={setIsSearching}
        onSelectPlace={showPlace}
      />
    </Fill>
  );
}
