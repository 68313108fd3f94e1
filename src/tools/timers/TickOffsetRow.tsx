import chevronRightIcon from '@iconify-icons/lucide/chevron-right';
import type { ReactNode } from 'react';
import { useToolHost } from '../../host/ToolHost';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useTickOffset } from './useTickOffset';

export function TickOffsetRow(): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const [offsetMinutes] = useTickOffset();
  return (
    <Card isPadded={false}>
      <ListRow
        title="Growth tick offset"
        subtitle={!isCompact && 'Matches crop timers to your account'}
        lineCount={0}
        trailing={
          <>
            <Text color="textMuted">{offsetMinutes} min</Text>
            <Icon icon={chevronRightIcon} size={18} />
          </>
        }
        onPress={() => navigateToTool({ toolId: 'timers', params: { view: 'tick-offset' } })}
      />
    </Card>
  );
}
