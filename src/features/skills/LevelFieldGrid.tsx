import type { ReactNode } from 'react';
import type { SkillId } from '../../game/skills';
import { useScaledContentSize } from '../../ui/adaptiveLayout';
import { Grid } from '../../ui/Grid';
import { useTheme } from '../../ui/theme';
import { SkillIcon } from '../icons/SkillIcon';
import { NumberField } from '../numberEntry/NumberField';
import type { NumberInput } from '../numberEntry/numberInput';

const MIN_FIELD_WIDTH = 96;
const MIN_COLUMN_COUNT = 2;
const COMPACT_COLUMN_COUNT = 4;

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
          compactLabel={skillId === 'hitpoints' ? 'HP' : input.label.slice(0, 3)}
          leading={<SkillIcon skillId={skillId} size={24} />}
        />
      ))}
    </Grid>
  );
}
