import mapPinIcon from '@iconify-icons/lucide/map-pin';
import searchXIcon from '@iconify-icons/lucide/search-x';
import { useEffect, type ReactNode } from 'react';
import { useSingleton } from '../../../services/runtime';
import { useHasStackedLayout } from '../../../ui/adaptiveLayout';
import { EmptyState } from '../../../ui/EmptyState';
import { HighlightedText } from '../../../ui/HighlightedText';
import { Icon } from '../../../ui/Icon';
import { IconPlate } from '../../../ui/IconPlate';
import { ListRow } from '../../../ui/ListRow';
import { ListBody } from '../../../ui/ListBody';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { useTheme } from '../../../ui/theme';
import { createPlaceSearch } from './hotColdPlaces';
import type { Solver } from './useSolver';

/** Marks the player's position by name, which needs no map. */
export function PlaceList({ query, solver }: { query: string; solver: Solver }): ReactNode {
  const { isCompact } = useTheme();
  const isStacked = useHasStackedLayout();
  const searchPlaces = useSingleton(createPlaceSearch);
  useEffect(() => void searchPlaces.warmUp(), [searchPlaces]);
  return (
    <Screen
      header={
        <SearchField
          label="Teleport, ring or spot"
          placeholder={isStacked ? 'Teleport or ring' : 'Teleport, ring or spot'}
          value={query}
          onChangeText={solver.setPlaceQuery}
        />
      }
    >
      <ListBody
        scrollResetKey={query}
        data={searchPlaces(query)}
        ListEmptyComponent={
          <EmptyState
            icon={searchXIcon}
            title="No place matches"
            message="Try the teleport that you used, or a fairy ring code."
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={<HighlightedText text={item.name} query={query} />}
            subtitle={item.description}
            leading={
              !isCompact && (
                <IconPlate>
                  <Icon icon={mapPinIcon} color="accent" />
                </IconPlate>
              )
            }
            lineCount={isCompact ? 1 : 0}
            onPress={() => solver.setPosition(item)}
          />
        )}
      />
    </Screen>
  );
}
