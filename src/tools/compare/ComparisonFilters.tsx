import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HISCORES_GROUPS } from '../../features/player/hiscoresRows';
import { ModePicker } from '../../features/player/ModePicker';
import type { GameMode } from '../../game/gameModes';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme';
import type { ComparisonView } from './useComparison';

interface ComparisonFiltersProps {
  view: ComparisonView;
  mode: GameMode;
  onChangeMode: (mode: GameMode) => void;
}

export function ComparisonFilters({ view, mode, onChangeMode }: ComparisonFiltersProps): ReactNode {
  const { group, isDifferencesOnly, setFilter } = view;
  const hasOneLine = useHasTwoPanes();
  return (
    <Row style={styles.row}>
      <View style={hasOneLine ? styles.inlineGroups : styles.groups}>
        <SegmentedControl
          options={HISCORES_GROUPS}
          selectedValue={group}
          onSelect={(nextGroup) => setFilter({ group: nextGroup })}
        />
      </View>
      <Chip
        label="Differences only"
        isSelected={isDifferencesOnly}
        onPress={() => setFilter({ isDifferencesOnly: !isDifferencesOnly })}
      />
      <ModePicker mode={mode} onSelect={onChangeMode} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: SPACING.xs },
  groups: { width: '100%' },
  inlineGroups: { flex: 1 },
});
