import type { ReactNode } from 'react';
import type { IconData } from '../../host/ToolHost';
import { Icon } from '../../ui/Icon';
import { IconPlate } from '../../ui/IconPlate';

export function GlyphPlate({ icon }: { icon: IconData }): ReactNode {
  return (
    <IconPlate>
      <Icon icon={icon} color="text" size={22} />
    </IconPlate>
  );
}
