import type { ReactNode } from 'react';
import { useDocument } from '../../features/storage/storageHooks';
import { Chip, ChipRow } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { mapPreferencesDocument } from './mapPreferences';
import { MAP_LAYERS, PLACE_STYLES } from './placeStyles';

export function LayerChips(): ReactNode {
  const [{ layers }, updatePreferences] = useDocument(mapPreferencesDocument);
  return (
    <ChipRow>
      {MAP_LAYERS.map(({ category, label }) => {
        const isSelected = layers.includes(category);
        const { icon, color } = PLACE_STYLES[category];
        const toggledLayers = isSelected
          ? layers.filter((layer) => layer !== category)
          : [...layers, category];
        return (
          <Chip
            key={category}
            label={label}
            isSelected={isSelected}
            leading={<Icon icon={icon} size={16} color={isSelected ? 'onAccent' : color} />}
            onPress={() => updatePreferences({ layers: toggledLayers })}
          />
        );
      })}
    </ChipRow>
  );
}
