import boostIcon from '@iconify-icons/lucide/chevrons-up';
import checkIcon from '@iconify-icons/lucide/check';
import unknownIcon from '@iconify-icons/lucide/circle-help';
import xIcon from '@iconify-icons/lucide/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RequirementStatus } from '../../game/evaluateRequirement';
import type { IconData } from '../../host/ToolHost';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import type { ColorName } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export const STATUS_APPEARANCES: Record<
  RequirementStatus,
  { label: string; color: ColorName; icon: IconData }
> = {
  met: { label: 'Met', color: 'positive', icon: checkIcon },
  boostable: { label: 'Boostable', color: 'info', icon: boostIcon },
  unknown: { label: 'Unknown', color: 'textMuted', icon: unknownIcon },
  unmet: { label: 'Unmet', color: 'negative', icon: xIcon },
};

export function StatusLabel({ status }: { status: RequirementStatus }): ReactNode {
  const { label, color, icon } = STATUS_APPEARANCES[status];
  if (useHasStackedLayout()) {
    return (
      <View role="img" aria-label={label}>
        <Icon icon={icon} color={color} size={28} />
      </View>
    );
  }
  return (
    <Row gap={SPACING.xs}>
      <Icon icon={icon} color={color} size={16} />
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}
