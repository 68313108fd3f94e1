import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HISCORES_GROUPS } from '../../features/player/hiscoresRows';
import { ModePicker } from '../../features/player/ModePicker';
import type { GameMode } from '../../game/gameModes';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { ComparisonView } from './useComparison';

interface ComparisonFiltersProps {
  view: ComparisonView;
  mode: GameMode;
  onChangeMode: (mode: GameMode) => void;
}

export function ComparisonFilters({ view, mode, onChangeMode }: ComparisonFiltersProps): ReactNode {
  const { group, isDifferencesOnly, setFilter } = view;
  return (
    <>
      <SegmentedControl
        options={HISCORES_GROUPS}
        selectedValue={group}
        onSelect={(nextGroup) => setFilter({ group: nextGroup })}
      />
      <Row style={styles.row}>
        <Chip
          label="Differences only"
          isSelected={isDifferencesOnly}
          onPress={() => setFilter({ isDifferencesOnly: !isDifferencesOnly })}
        />
        <ModePicker mode={mode} onSelect={onChangeMode} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between', flexWrap: 'wrap' } });
