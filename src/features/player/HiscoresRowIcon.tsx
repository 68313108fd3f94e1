import type { ReactNode } from 'react';
import { ActivityIcon } from '../icons/ActivityIcon';
import { SkillIcon } from '../icons/SkillIcon';
import { getActivityMetric } from './activityMetrics';
import type { HiscoresRow } from './hiscoresRows';

interface HiscoresRowIconProps {
  row: Pick<HiscoresRow, 'id' | 'group'>;
  size?: number;
}

export function HiscoresRowIcon({ row: { id, group }, size }: HiscoresRowIconProps): ReactNode {
  if (group === 'skills') return <SkillIcon skillId={id} size={size} />;
  return <ActivityIcon metric={getActivityMetric(id)} isBoss={group === 'bosses'} size={size} />;
}
