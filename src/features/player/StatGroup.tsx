import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Stat, ValueRow } from '../../ui/figures';
import { createStylesHook, SPACING } from '../../ui/theme';

/** The headline figures of a padded `Card`: side by side, or one per line with large text. */
export function StatGroup({ stats }: { stats: ComponentProps<typeof ValueRow>[] }): ReactNode {
  const styles = useStyles();
  const isStacked = useHasStackedLayout();
  const Figure = isStacked ? ValueRow : Stat;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {stats.map((stat) => (
        <Figure key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  // A `ValueRow` has a gutter of its own.
  column: { marginHorizontal: -gutter },
}));
