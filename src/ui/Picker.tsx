import chevronDownIcon from '@iconify-icons/lucide/chevron-down';
import type { ReactNode } from 'react';
import { useToolHost, type ChoiceOption } from '../host/ToolHost';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

interface PickerProps<Value> {
  /** The title of the list of options. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  selectedValue: Value;
  /** False omits the pill, for a bar of unfilled controls. */
  isFilled?: boolean;
  onSelect: (value: Value) => void;
}

/** A pill that shows the selected option and opens the list. No option's value may be null. */
export function Picker<Value>({
  label,
  options,
  selectedValue,
  isFilled = true,
  onSelect,
}: PickerProps<Value>): ReactNode {
  const { requestChoice } = useToolHost();
  const styles = useStyles();
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label ?? label;

  async function openOptions(): Promise<void> {
    const value = await requestChoice({ title: label, options, selectedValue });
    if (value !== null) onSelect(value);
  }

  return (
    <Touchable
      aria-label={`${label}: ${selectedLabel}`}
      onPress={() => void openOptions()}
      style={[styles.pill, isFilled && styles.filled]}
    >
      <Text variant="smallStrong" numberOfLines={1} style={styles.label}>
        {selectedLabel}
      </Text>
      <Icon icon={chevronDownIcon} size={16} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, touchSize, isCompact }) => ({
  pill: {
    minHeight: touchSize,
    flexShrink: 1,
    paddingLeft: isCompact ? SPACING.md : SPACING.lg,
    paddingRight: isCompact ? SPACING.sm : SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  filled: { backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
}));
