import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Side } from './compareRows';

export const SIDE_LABELS: Record<Side, string> = { left: 'First player', right: 'Second player' };

/** The two slots and the win count share one line, which limits the growth of their text. */
export const SLOT_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

interface PlayerSlotProps {
  side: Side;
  name: string | undefined;
  detail: string;
  isActive?: boolean;
  onPress: () => void;
}

/** The heading of one side's column. Pressing it changes that player. */
export function PlayerSlot({
  side,
  name,
  detail,
  isActive = false,
  onPress,
}: PlayerSlotProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${SIDE_LABELS[side]}: ${name ?? 'not chosen'}, ${detail}`}
      accessibilityHint="Changes this player"
      onPress={onPress}
      style={[styles.slot, isActive && styles.activeSlot]}
    >
      <Text
        variant="strong"
        color={name === undefined ? 'textMuted' : 'text'}
        align={side}
        {...SLOT_TEXT_PROPS}
      >
        {name ?? SIDE_LABELS[side]}
      </Text>
      <Text variant="small" color="textMuted" align={side} {...SLOT_TEXT_PROPS}>
        {detail}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, cardColor, isCompact, touchSize }) => ({
  slot: {
    flex: 1,
    minHeight: touchSize,
    justifyContent: 'center',
    ...(isCompact
      ? { paddingHorizontal: SPACING.sm }
      : {
          paddingHorizontal: SPACING.md,
          paddingVertical: SPACING.sm,
          borderRadius: RADIUS.card,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: cardColor,
        }),
  },
  activeSlot: { borderColor: colors.accent },
}));
