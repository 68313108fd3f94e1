import searchIcon from '@iconify-icons/lucide/search';
import type { ReactNode } from 'react';
import type { ColorName } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Fill } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface PlayerButtonProps {
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  onPress: () => void;
}

/** Stands in for the name field in a window, where the answer needs the field's room. */
export function PlayerButton({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  onPress,
}: PlayerButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}. Change player`}
      onPress={onPress}
      style={useStyles().button}
    >
      <Icon icon={searchIcon} size={16} />
      <Fill>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color={subtitleColor} numberOfLines={1} adjustsFontSizeToFit>
          {subtitle}
        </Text>
      </Fill>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ touchSize, gutter }) => ({
  button: {
    flex: 1,
    minHeight: touchSize,
    paddingLeft: gutter,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
