import type { ReactNode } from 'react';
import type { SkillId } from '../../game/skills';
import { useScaledContentSize } from '../../ui/adaptiveLayout';
import { Grid } from '../../ui/Grid';
import { useTheme } from '../../ui/theme';
import { SkillIcon } from '../icons/SkillIcon';
import { NumberField } from '../numberEntry/NumberField';
import type { NumberInput } from '../numberEntry/numberInput';

const MIN_FIELD_WIDTH = 94;
const MIN_COLUMN_COUNT = 2;
const COMPACT_COLUMN_COUNT = 4;

const SKILL_ABBREVIATIONS: Record<SkillId, string> = {
  attack: 'Att',
  defence: 'Def',
  strength: 'Str',
  hitpoints: 'HP',
  ranged: 'Range',
  prayer: 'Pray',
  magic: 'Mage',
  cooking: 'Cook',
  woodcutting: 'WC',
  fletching: 'Fletch',
  fishing: 'Fish',
  firemaking: 'FM',
  crafting: 'Craft',
  smithing: 'Smith',
  mining: 'Mine',
  herblore: 'Herb',
  agility: 'Agil',
  thieving: 'Thiev',
  slayer: 'Slay',
  farming: 'Farm',
  runecraft: 'RC',
  hunter: 'Hunt',
  construction: 'Con',
  sailing: 'Sail',
};

export interface LevelField {
  skillId: SkillId;
  input: NumberInput;
}

/** One field per skill. The fields need a `NumberForm` with their inputs. */
export function LevelFieldGrid({ fields }: { fields: readonly LevelField[] }): ReactNode {
  const { isCompact, gutter } = useTheme();
  const { width } = useScaledContentSize();
  const regularColumnCount = Math.floor((width - gutter * 2) / MIN_FIELD_WIDTH);
  return (
    <Grid
      columnCount={
        isCompact ? COMPACT_COLUMN_COUNT : Math.max(regularColumnCount, MIN_COLUMN_COUNT)
      }
    >
      {fields.map(({ skillId, input }) => (
        <NumberField
          key={skillId}
          input={input}
          placeholder="?"
          compactLabel={SKILL_ABBREVIATIONS[skillId]}
          leading={<SkillIcon skillId={skillId} size={isCompact ? 20 : 24} />}
        />
      ))}
    </Grid>
  );
}
