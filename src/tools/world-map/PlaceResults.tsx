import searchXIcon from '@iconify-icons/lucide/search-x';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createMapPlaces, describePlace, type MapPlace } from '../../features/map/mapPlaces';
import { createMapPlaceSearch } from '../../features/map/mapPlaceSearch';
import { useDocument } from '../../features/storage/storageHooks';
import { useRuntime, type Runtime } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { HighlightedText } from '../../ui/HighlightedText';
import { SectionHeading } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { mapPreferencesDocument } from './mapPreferences';
import { PlaceIcon } from './PlaceIcon';

const SUGGESTED_PLACE_NAMES = [
  'Grand Exchange',
  'Lumbridge',
  'Falador',
  'Catherby',
  'Prifddinas',
  'Civitas illa Fortis',
];

interface PlaceRowProps {
  place: MapPlace;
  query: string;
  onSelect: (place: MapPlace) => void;
}

const PlaceRow = memo(function PlaceRow({ place, query, onSelect }: PlaceRowProps): ReactNode {
  const runtime = useRuntime();
  const subtitle = useMemo(() => describePlace(runtime, place), [runtime, place]);
  return (
    <ListRow
      leading={<PlaceIcon place={place} />}
      title={<HighlightedText text={place.name} query={query} />}
      subtitle={<HighlightedText text={subtitle} query={query} />}
      onPress={() => onSelect(place)}
    />
  );
});

function listSuggestions(runtime: Runtime, recentPlaceIds: readonly string[]): MapPlace[] {
  const places = runtime.getSingleton(createMapPlaces);
  const recentPlaces = recentPlaceIds.flatMap(
    (id) => places.find((place) => place.id === id) ?? [],
  );
  const towns = SUGGESTED_PLACE_NAMES.flatMap(
    (name) => places.find((place) => place.name === name) ?? [],
  );
  return [...new Set([...recentPlaces, ...towns])];
}

/** The matches of `query`; before any typing, recent places and a few towns. */
export function PlaceResults({ query, onSelect }: Omit<PlaceRowProps, 'place'>): ReactNode {
  const runtime = useRuntime();
  const { gutter, isCompact } = useTheme();
  const [{ recentPlaceIds }] = useDocument(mapPreferencesDocument);
  useEffect(() => void runtime.getSingleton(createMapPlaceSearch).warmUp(), [runtime]);
  const hasQuery = query.trim() !== '';
  const places = useMemo(
    () =>
      hasQuery
        ? runtime.getSingleton(createMapPlaceSearch)(query)
        : listSuggestions(runtime, recentPlaceIds),
    [runtime, hasQuery, query, recentPlaceIds],
  );

  if (places.length === 0) {
    return (
      <EmptyState
        icon={searchXIcon}
        title="No place found"
        message={'Try a town, a dungeon, a teleport, or coordinates like 3222,\u00a03218.'}
      />
    );
  }
  return (
    <ListBody
      data={places}
      scrollResetKey={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PlaceRow place={item} query={query} onSelect={onSelect} />}
      ListHeaderComponent={
        hasQuery || isCompact ? null : (
          <View style={{ paddingHorizontal: gutter }}>
            <SectionHeading
              title={recentPlaceIds.length > 0 ? 'Recent and popular' : 'Popular places'}
            />
          </View>
        )
      }
    />
  );
}
