import playIcon from '@iconify-icons/lucide/play';
import searchXIcon from '@iconify-icons/lucide/search-x';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContent } from '../../features/content/content';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { createTimerPresetSearch, timerPresetsContent } from '../../features/timers/timerPresets';
import type { TimerPreset } from '../../features/timers/timersCollection';
import { formatDuration } from '../../game/duration';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { useSingleton } from '../../services/runtime';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { ListBody } from '../../ui/ListBody';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useTheme } from '../../ui/theme';
import { TickOffsetRow } from './TickOffsetRow';
import { TimerIcon } from './TimerIcon';
import { useQuickPresets, useStartPreset } from './usePresets';

type CategoryFilter = TimerPreset['category'] | 'all';

const CATEGORY_OPTIONS: { value: CategoryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'crop', label: 'Crops' },
  { value: 'birdHouse', label: 'Bird houses' },
  { value: 'bossRespawn', label: 'Bosses' },
  { value: 'effect', label: 'Effects' },
];

const presetListState = defineToolState<{ query: string; category: CategoryFilter }>({
  query: '',
  category: 'all',
});

const PresetRow = memo(function PresetRow({ preset }: { preset: TimerPreset }): ReactNode {
  const { navigateToTool } = useToolHost();
  const { plateSize } = useTheme();
  const startPreset = useStartPreset();
  return (
    <ListRow
      title={preset.name}
      subtitle={`${preset.group} · ${formatDuration(preset.durationSeconds)}`}
      leading={<TimerIcon preset={preset} size={plateSize} />}
      accessory={
        <IconButton
          icon={playIcon}
          label={`Start ${preset.name}`}
          color="accent"
          onPress={() => startPreset(preset)}
        />
      }
      onPress={() => navigateToTool({ toolId: 'timers', params: { presetId: preset.id } })}
    />
  );
});

function CropListHeader(): ReactNode {
  const { gutter, gap } = useTheme();
  return (
    <View style={{ paddingHorizontal: gutter, paddingVertical: gap / 2 }}>
      <TickOffsetRow />
    </View>
  );
}

/** A search covers every category. Without one, recent presets come first. */
function useListedPresets(query: string, category: CategoryFilter): TimerPreset[] {
  const searchPresets = useSingleton(createTimerPresetSearch);
  const presets = useContent(timerPresetsContent).records;
  const quickPresets = useQuickPresets();
  useEffect(() => void searchPresets.warmUp(), [searchPresets]);
  return useMemo(() => {
    if (query.trim() !== '') return searchPresets(query);
    return [...new Set([...quickPresets, ...presets])].filter(
      (preset) => category === 'all' || preset.category === category,
    );
  }, [searchPresets, presets, quickPresets, query, category]);
}

export function PresetList(): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const [{ query, category }, setState] = useToolState(presetListState);
  const presets = useListedPresets(query, category);
  useToolHeader({ title: 'Presets' });
  const selectCategory = (value: CategoryFilter): void => setState({ category: value, query: '' });

  const header = (
    <>
      <Row>
        <SearchField
          label="Search presets"
          value={query}
          onChangeText={(text) => setState({ query: text, category: 'all' })}
          containerStyle={{ flex: 1 }}
        />
        {isCompact && (
          <Picker
            label="Category"
            options={CATEGORY_OPTIONS}
            selectedValue={category}
            onSelect={selectCategory}
          />
        )}
      </Row>
      {!isCompact && (
        <ChipRow>
          {CATEGORY_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === category}
              onPress={() => selectCategory(value)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  return (
    <Screen header={header}>
      {presets.length > 0 ? (
        <ListBody
          scrollResetKey={`${category} ${query}`}
          data={presets}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={category === 'crop' ? CropListHeader : undefined}
          renderItem={({ item }) => <PresetRow preset={item} />}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={searchXIcon}
            title="No matching preset"
            message="Check the spelling, or set the time yourself."
            action={{
              label: 'New timer',
              onPress: () =>
                navigateToTool({ toolId: 'timers', params: { view: 'new' } }, 'replace'),
            }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
