import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

/** The labels share one line; beyond this scale they would shrink to unequal sizes. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'onAccent' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardColor, touchSize }) => ({
  track: { flexDirection: 'row', backgroundColor: cardColor, borderRadius: RADIUS.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchSize,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  pill: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.accent },
}));
