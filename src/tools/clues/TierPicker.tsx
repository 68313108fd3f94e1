import type { ReactNode } from 'react';
import { CLUE_TIER_LABELS } from '../../features/clues/clueLabels';
import { useDocument } from '../../features/storage/storageHooks';
import { CLUE_TIERS } from '../../game/clue';
import type { ChoiceOption } from '../../host/ToolHost';
import { Picker } from '../../ui/Picker';
import { clueTierDocument, type TierFilter } from './clueDocuments';

const TIER_OPTIONS: ChoiceOption<TierFilter>[] = [
  { value: 'all', label: 'All tiers' },
  ...CLUE_TIERS.map((tier) => ({ value: tier, label: CLUE_TIER_LABELS[tier] })),
];

export function TierPicker(): ReactNode {
  const [{ tier }, updateTier] = useDocument(clueTierDocument);
  return (
    <Picker
      label="Tier"
      options={TIER_OPTIONS}
      selectedValue={tier}
      onSelect={(selectedTier) => updateTier({ tier: selectedTier })}
    />
  );
}
