import mushroomsIcon from '@iconify-icons/game-icons/mushrooms';
import type { ReactNode } from 'react';
import { useContent } from '../../features/content/content';
import { fairyRingsContent } from '../../features/fairyRings/fairyRings';
import { normalizeRingCode } from '../../features/fairyRings/fairyRingSearch';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { RingDetail } from './RingDetail';
import { RingList } from './RingList';

export function FairyRingsTool({ params }: ToolProps<'fairy-rings'>): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const { records } = useContent(fairyRingsContent);
  if (params.code === undefined) return <RingList />;

  const code = normalizeRingCode(params.code);
  const ring = records.find((record) => record.code === code);
  if (ring) return <RingDetail ring={ring} />;
  return (
    <EmptyState
      icon={mushroomsIcon}
      title="Ring not found"
      message="No fairy ring has that code."
      action={{ label: 'All rings', onPress: navigateToToolRoot }}
    />
  );
}
