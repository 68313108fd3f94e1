import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolHost } from '../../host/ToolHost';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Row } from '../../ui/layout';
import { SPACING, useTheme } from '../../ui/theme';
import { NumberField } from '../numberEntry/NumberField';
import type { XpGoal } from './xpGoal';

const ONE_ROW_MIN_WIDTH = 600;

interface XpGoalFieldsProps {
  goal: XpGoal;
  /** True when the fields have only a part of a wide screen. */
  isInPane?: boolean;
}

/** The four linked fields of a goal. They need a `NumberForm` with the goal's inputs. */
export function XpGoalFields({ goal, isInPane = false }: XpGoalFieldsProps): ReactNode {
  const { isCompact } = useTheme();
  const isWide = useToolHost().contentSize.width >= ONE_ROW_MIN_WIDTH && !isInPane;
  const isOneRow = isWide || isCompact;
  const hasStackedLayout = useHasStackedLayout();
  const gap = isCompact ? SPACING.xs : SPACING.sm;
  const points = [
    { ...goal.current, levelLabel: 'Level', xpLabel: 'XP' },
    { ...goal.target, levelLabel: 'Target', xpLabel: 'Target XP' },
  ];
  if (hasStackedLayout) {
    return goal.inputs.map((input) => (
      <NumberField key={input.label} input={input} placeholder="?" />
    ));
  }
  return (
    <View style={{ flexDirection: isOneRow ? 'row' : 'column', gap }}>
      {points.map(({ levelInput, xpInput, levelLabel, xpLabel }) => (
        <Row key={levelLabel} gap={gap} style={[styles.point, isOneRow && styles.pointInRow]}>
          <NumberField
            input={levelInput}
            compactLabel={levelLabel}
            placeholder="?"
            style={isCompact ? styles.compactLevelField : styles.levelField}
          />
          <NumberField
            input={xpInput}
            compactLabel={xpLabel}
            placeholder="?"
            style={styles.xpField}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  pointInRow: { flex: 1 },
  levelField: { flex: 2 },
  compactLevelField: { width: 44 },
  xpField: { flex: 3 },
});
