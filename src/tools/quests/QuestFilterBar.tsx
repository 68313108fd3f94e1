import chevronDownIcon from '@iconify-icons/lucide/chevron-down';
import type { ReactNode } from 'react';
import { QUEST_DIFFICULTY_NAMES } from '../../features/quests/quests';
import { useToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import { Chip, ChipRow } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import type { QuestFilters, QuestSort } from './questList';
import { questsToolState } from './questsToolState';

const SORT_NAMES = { main: 'Optimal order', ironman: 'Ironman order', name: 'A to Z' };
const MEMBERSHIP_NAMES = { all: 'All', free: 'Free', members: 'Members' };
const DIFFICULTY_NAMES = { all: 'All', ...QUEST_DIFFICULTY_NAMES };
const PROGRESS_NAMES = {
  all: 'All',
  unfinished: 'Not complete',
  notStarted: 'Not started',
  started: 'In progress',
  finished: 'Complete',
};

interface ChoiceChipProps<Value extends string> {
  title: string;
  names: Record<Value, string>;
  value: Value;
  isHighlighted?: boolean;
  onSelect: (value: Value) => void;
}

/** Shows `title` while the value is `all`, and otherwise the name of the value. */
function ChoiceChip<Value extends string>({
  title,
  names,
  value,
  isHighlighted = value !== 'all',
  onSelect,
}: ChoiceChipProps<Value>): ReactNode {
  const { requestChoice } = useToolHost();

  async function openChoices(): Promise<void> {
    const options = (Object.keys(names) as Value[]).map((key) => ({
      value: key,
      label: names[key],
    }));
    const choice = await requestChoice({ title, options, selectedValue: value });
    if (choice !== null) onSelect(choice);
  }

  return (
    <Chip
      label={value === 'all' ? title : names[value]}
      isSelected={isHighlighted || undefined}
      trailing={
        <Icon icon={chevronDownIcon} size={14} color={isHighlighted ? 'onAccent' : 'textMuted'} />
      }
      onPress={() => void openChoices()}
    />
  );
}

export function QuestFilterBar({ sort }: { sort: QuestSort }): ReactNode {
  const [{ filters }, setState] = useToolState(questsToolState);
  const updateFilters = (changes: Partial<QuestFilters>): void =>
    setState({ filters: { ...filters, ...changes } });
  return (
    <ChipRow>
      <Chip
        label="Can do now"
        isSelected={filters.isDoableOnly}
        onPress={() => updateFilters({ isDoableOnly: !filters.isDoableOnly })}
      />
      <ChoiceChip
        title="Sort"
        names={SORT_NAMES}
        value={sort}
        isHighlighted={false}
        onSelect={(value) => setState({ sort: value })}
      />
      <ChoiceChip
        title="Progress"
        names={PROGRESS_NAMES}
        value={filters.progress}
        onSelect={(progress) => updateFilters({ progress })}
      />
      <ChoiceChip
        title="Free or members"
        names={MEMBERSHIP_NAMES}
        value={filters.membership}
        onSelect={(membership) => updateFilters({ membership })}
      />
      <ChoiceChip
        title="Difficulty"
        names={DIFFICULTY_NAMES}
        value={filters.difficulty}
        onSelect={(difficulty) => updateFilters({ difficulty })}
      />
    </ChipRow>
  );
}
