import type { ReactNode } from 'react';
import type { SkillId } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { useTheme } from '../../ui/theme';
import { SkillIcon } from '../icons/SkillIcon';
import { Grid } from '../../ui/Grid';
import { NumberField } from '../numberEntry/NumberField';
import type { NumberInput } from '../numberEntry/numberInput';

const MIN_FIELD_WIDTH = 104;
const COMPACT_COLUMN_COUNT = 4;

export interface LevelField {
  skillId: SkillId;
  input: NumberInput;
}

/** One field per skill. The fields need a `NumberForm` with their inputs. */
export function LevelFieldGrid({ fields }: { fields: readonly LevelField[] }): ReactNode {
  const { isCompact, gutter } = useTheme();
  const { contentSize } = useToolHost();
  const regularColumnCount = Math.floor((contentSize.width - gutter * 2) / MIN_FIELD_WIDTH);
  return (
    <Grid columnCount={isCompact ? COMPACT_COLUMN_COUNT : Math.max(regularColumnCount, 1)}>
      {fields.map(({ skillId, input }) => (
        <NumberField
          key={skillId}
          input={input}
          placeholder="?"
          compactLabel={skillId === 'hitpoints' ? 'HP' : input.label.slice(0, 3)}
          leading={<SkillIcon skillId={skillId} size={isCompact ? 24 : 28} />}
        />
      ))}
    </Grid>
  );
}
