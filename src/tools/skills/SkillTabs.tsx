import type { ReactNode } from 'react';
import { useToolState } from '../../features/storage/toolState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { skillsToolState } from './skillsToolState';

const TAB_OPTIONS = [
  { value: 'actions', label: 'Actions' },
  { value: 'table', label: 'Table' },
] as const;

export function SkillTabs(): ReactNode {
  const [{ tab }, setState] = useToolState(skillsToolState);
  return (
    <SegmentedControl
      options={TAB_OPTIONS}
      selectedValue={tab}
      onSelect={(value) => setState({ tab: value })}
    />
  );
}
