import layersIcon from '@iconify-icons/lucide/layers';
import searchIcon from '@iconify-icons/lucide/search';
import { useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { MapPlace } from '../../features/map/mapPlaces';
import { createMapPlaceSearch } from '../../features/map/mapPlaceSearch';
import { MapIconButton, MapTheme } from '../../features/map/viewer/mapControls';
import { readDocument, updateDocument } from '../../features/storage/document';
import { useToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { useRuntime } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { Fill, Row } from '../../ui/layout';
import { SearchField } from '../../ui/SearchField';
import { createStylesHook, MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../ui/theme';
import { LayerChips } from './LayerChips';
import { mapPreferencesDocument } from './mapPreferences';
import { PlaceResults } from './PlaceResults';
import { searchTextState } from './searchTextState';

const MAX_CONTROL_WIDTH = 520;
const MAX_RECENT_PLACE_COUNT = 8;
/** A lower screen shows the layer chips only on request. */
const MIN_HEIGHT_FOR_CHIPS = 420;

interface MapTopBarProps {
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
  onSelectPlace: (place: MapPlace) => void;
}

/** The search and the layer switches. While searching, it covers the map with the results. */
export function MapTopBar({
  isSearching,
  onSearchingChange,
  onSelectPlace,
}: MapTopBarProps): ReactNode {
  const runtime = useRuntime();
  const { contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const [{ query }, setSearchText] = useToolState(searchTextState);
  const [areLayersOpen, setAreLayersOpen] = useState(false);
  const fieldRef = useRef<ComponentRef<typeof TextInput>>(null);
  const hasRoomForChips = !isCompact && contentSize.height >= MIN_HEIGHT_FOR_CHIPS;

  const closeSearch = useCallback(() => {
    fieldRef.current?.blur();
    setSearchText({ query: '' });
    onSearchingChange(false);
  }, [setSearchText, onSearchingChange]);
  useToolHeader({ onBack: isSearching ? closeSearch : undefined });

  const selectResult = useCallback(
    (place: MapPlace) => {
      const { recentPlaceIds } = readDocument(runtime, mapPreferencesDocument);
      updateDocument(runtime, mapPreferencesDocument, {
        recentPlaceIds: [...new Set([place.id, ...recentPlaceIds])].slice(
          0,
          MAX_RECENT_PLACE_COUNT,
        ),
      });
      closeSearch();
      onSelectPlace(place);
    },
    [runtime, closeSearch, onSelectPlace],
  );

  function selectBestResult(): void {
    const [bestPlace] = runtime.getSingleton(createMapPlaceSearch)(query);
    if (bestPlace) selectResult(bestPlace);
  }

  return (
    <View style={[styles.layer, isSearching && styles.searchBackdrop]}>
      <View style={[styles.column, isSearching ? styles.searchColumn : styles.controlColumn]}>
        <MapTheme isEnabled={!isSearching}>
          <View style={styles.bar}>
            <Row gap={isCompact ? SPACING.xs : SPACING.sm} style={styles.touchThrough}>
              {isCompact && !isSearching ? (
                <MapIconButton
                  icon={searchIcon}
                  label="Search the map"
                  onPress={() => onSearchingChange(true)}
                />
              ) : (
                <Fill>
                  <SearchField
                    ref={fieldRef}
                    label="Search the map"
                    value={isSearching ? query : ''}
                    onFocus={() => onSearchingChange(true)}
                    onSubmitEditing={selectBestResult}
                    onChangeText={(text) => {
                      setSearchText({ query: text });
                      onSearchingChange(true);
                    }}
                  />
                </Fill>
              )}
              {isSearching && !isCompact && (
                <Button variant="text" label="Cancel" onPress={closeSearch} />
              )}
              {!isSearching && !hasRoomForChips && (
                <MapIconButton
                  icon={layersIcon}
                  label="Layers"
                  aria-expanded={areLayersOpen}
                  color={areLayersOpen ? 'accent' : 'text'}
                  onPress={() => setAreLayersOpen(!areLayersOpen)}
                />
              )}
            </Row>
            {!isSearching && (hasRoomForChips || areLayersOpen) && <LayerChips />}
          </View>
        </MapTheme>
        {isSearching && (
          <Fill>
            <PlaceResults query={query} onSelect={selectResult} />
          </Fill>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter, touchSize, isCompact }) =>
  StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    searchBackdrop: { backgroundColor: colors.background, pointerEvents: 'auto' },
    column: { flex: 1, width: '100%', pointerEvents: 'box-none' },
    bar: {
      paddingHorizontal: gutter,
      paddingVertical: isCompact ? SPACING.xs : SPACING.md,
      pointerEvents: 'box-none',
    },
    searchColumn: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    // In a window, the column ends before the zoom buttons.
    controlColumn: {
      maxWidth: MAX_CONTROL_WIDTH,
      paddingRight: isCompact ? touchSize + SPACING.sm : 0,
    },
    touchThrough: { pointerEvents: 'box-none' },
  }),
);
