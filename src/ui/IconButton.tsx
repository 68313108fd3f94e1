import type { ReactNode } from 'react';
import type { IconData } from '../host/ToolHost';
import type { ColorName } from './colors';
import { Icon } from './Icon';
import { createStylesHook, RADIUS, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconData;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Fills the icon with the accent colour. */
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isActive,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon
        icon={icon}
        size={isCompact ? 18 : 22}
        color={isActive ? 'accent' : color}
        isFilled={isActive}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ touchSize }) => ({
  button: {
    width: touchSize,
    height: touchSize,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
