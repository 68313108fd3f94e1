import type { ReactNode } from 'react';
import { CLUE_TYPE_LABELS } from '../../../features/clues/clueLabels';
import { useToolState } from '../../../features/storage/toolState';
import { CLUE_TYPES } from '../../../game/clue';
import { useToolHost, type ChoiceOption } from '../../../host/ToolHost';
import { Icon } from '../../../ui/Icon';
import { Picker } from '../../../ui/Picker';
import type { TypeFilter } from '../clueFilters';
import { clueSearchState } from '../clueToolState';
import { CLUE_TYPE_ICONS } from '../clueTypeIcons';
import { useClueNavigation } from '../useClueNavigation';

const TITLE = 'Type';

const TYPE_OPTIONS: ChoiceOption<TypeFilter>[] = [
  { value: 'all', label: 'All types' },
  ...CLUE_TYPES.filter((type) => type !== 'hotColdLocation').map((type) => ({
    value: type,
    label: CLUE_TYPE_LABELS[type],
    description: type === 'faloTheBard' ? "Falo the Bard's lyrics" : undefined,
    leading: <Icon icon={CLUE_TYPE_ICONS[type]} />,
  })),
];

/** Map clues have no text to search, so their type opens the gallery. */
function useTypeFilter(): [TypeFilter, (type: TypeFilter) => void] {
  const [{ type }, setSearch] = useToolState(clueSearchState);
  const { openGallery } = useClueNavigation();
  return [type, (newType) => (newType === 'map' ? openGallery() : setSearch({ type: newType }))];
}

export function TypePicker(): ReactNode {
  const [type, selectType] = useTypeFilter();
  return <Picker label={TITLE} options={TYPE_OPTIONS} selectedValue={type} onSelect={selectType} />;
}

/** Opens the list of types from a control that is smaller than `TypePicker`. */
export function useTypeChoice(): () => Promise<void> {
  const { requestChoice } = useToolHost();
  const [type, selectType] = useTypeFilter();
  return async () => {
    const choice = await requestChoice({
      title: TITLE,
      options: TYPE_OPTIONS,
      selectedValue: type,
    });
    if (choice !== null) selectType(choice);
  };
}
