import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HISCORES_GROUPS, type HiscoresGroup } from '../../features/player/hiscoresRows';
import { ModePicker } from '../../features/player/ModePicker';
import type { GameMode } from '../../game/gameModes';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Chip, ChipRow } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING, useTheme } from '../../ui/theme';
import type { ComparisonView } from './useComparison';

interface ComparisonFiltersProps {
  view: ComparisonView;
  mode: GameMode;
  onChangeMode: (mode: GameMode) => void;
}

export function ComparisonFilters({ view, mode, onChangeMode }: ComparisonFiltersProps): ReactNode {
  const { group, isDifferencesOnly, setFilter } = view;
  const hasOneLine = useHasTwoPanes();
  const { isCompact } = useTheme();
  const selectGroup = (nextGroup: HiscoresGroup): void => setFilter({ group: nextGroup });
  const differencesChip = (
    <Chip
      label={isCompact ? 'Differences' : 'Differences only'}
      isSelected={isDifferencesOnly}
      onPress={() => setFilter({ isDifferencesOnly: !isDifferencesOnly })}
    />
  );
  const modePicker = <ModePicker mode={mode} onSelect={onChangeMode} />;

  if (isCompact) {
    return (
      <View style={styles.windowRow}>
        <ChipRow>
          <Picker
            label="Show"
            options={HISCORES_GROUPS}
            selectedValue={group}
            onSelect={selectGroup}
          />
          {differencesChip}
          {modePicker}
        </ChipRow>
      </View>
    );
  }
  return (
    <Row style={styles.row}>
      <View style={hasOneLine ? styles.inlineGroups : styles.groups}>
        <SegmentedControl options={HISCORES_GROUPS} selectedValue={group} onSelect={selectGroup} />
      </View>
      {differencesChip}
      {modePicker}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: SPACING.xs },
  windowRow: { paddingBottom: SPACING.xs },
  groups: { width: '100%' },
  inlineGroups: { flex: 1 },
});
