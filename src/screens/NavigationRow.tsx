import chevronRightIcon from '@iconify-icons/lucide/chevron-right';
import type { ReactNode } from 'react';
import type { IconData } from '../host/ToolHost';
import type { ColorName } from '../ui/colors';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface NavigationRowProps {
  icon: IconData;
  iconColor?: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A row of Settings that leads to another screen or app. */
export function NavigationRow({ icon, iconColor, ...props }: NavigationRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      lineCount={0}
      leading={<Icon icon={icon} color={iconColor} />}
      trailing={<Icon icon={chevronRightIcon} />}
    />
  );
}
