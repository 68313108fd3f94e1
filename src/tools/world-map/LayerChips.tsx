import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocument } from '../../features/storage/storageHooks';
import { Chip, ChipRow } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { SPACING, useTheme } from '../../ui/theme';
import { mapPreferencesDocument } from './mapPreferences';
import { MAP_LAYERS, PLACE_STYLES } from './placeStyles';

function WrappingRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.wrappingRow}>{children}</View>;
}

export function LayerChips(): ReactNode {
  const { isCompact } = useTheme();
  const [{ layers }, updatePreferences] = useDocument(mapPreferencesDocument);
  // A window is too narrow to show that the row scrolls.
  const Container = isCompact ? WrappingRow : ChipRow;
  return (
    <Container>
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
    </Container>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
