import filterIcon from '@iconify-icons/lucide/sliders-horizontal';
import type { ReactNode } from 'react';
import { useToolState } from '../../features/storage/toolState';
import { XP_PER_HITPOINT } from '../../game/killXp';
import type { SkillId } from '../../game/skills';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { skillsToolState } from './skillsToolState';

const TAB_OPTIONS = [
  { value: 'actions', label: 'Actions' },
  { value: 'table', label: 'Table' },
] as const;

/** The two tabs, with the selected tab's own switch beside them. */
export function SkillTabs({ skillId }: { skillId: SkillId }): ReactNode {
  const { isCompact } = useTheme();
  const [state, setState] = useToolState(skillsToolState);
  const { tab, areOptionsOpen, areVirtualLevelsShown } = state;
  const hasActionList = XP_PER_HITPOINT[skillId] === undefined;
  const hasActiveOptions =
    state.isFreeOnly ||
    state.isAvailableOnly ||
    Boolean(state.queries[skillId]) ||
    Boolean(state.activeBonusIds[skillId]?.length);

  return (
    <Row>
      <Fill>
        <SegmentedControl
          options={TAB_OPTIONS}
          selectedValue={tab}
          onSelect={(value) => setState({ tab: value })}
        />
      </Fill>
      {tab === 'table' && (
        <Chip
          label="Virtual levels"
          isSelected={areVirtualLevelsShown}
          onPress={() => setState({ areVirtualLevelsShown: !areVirtualLevelsShown })}
        />
      )}
      {tab === 'actions' && isCompact && hasActionList && (
        <IconButton
          icon={filterIcon}
          label="Search, filters and bonuses"
          aria-expanded={areOptionsOpen}
          color={areOptionsOpen || hasActiveOptions ? 'accent' : 'textMuted'}
          onPress={() => setState({ areOptionsOpen: !areOptionsOpen })}
        />
      )}
    </Row>
  );
}
