import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Set it for a filter; omit it for a chip that starts an action. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function Chip({ label, isSelected, leading, trailing, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leading}
        <Text variant="smallStrong" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips that extends through the screen's gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, cardColor, touchSize, gutter, isCompact }) => ({
  touchTarget: { minHeight: touchSize, justifyContent: 'center', borderRadius: RADIUS.pill },
  chip: {
    minHeight: touchSize - 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: cardColor,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  rowContent: { paddingHorizontal: gutter, gap: isCompact ? SPACING.xs : SPACING.sm },
}));
