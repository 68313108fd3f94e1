import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING, useTheme } from './theme';

/** Lays out `children` in rows of `columnCount` cells of equal width. */
export function Grid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}): ReactNode {
  const padding = useTheme().isCompact ? SPACING.xs / 2 : SPACING.xs;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -padding }}>
      {Children.map(children, (child) => (
        // Rounding the share down keeps a full row from wrapping.
        <View style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding }}>
          {child}
        </View>
      ))}
    </View>
  );
}
